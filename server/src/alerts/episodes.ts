import type { AlertRow } from "@/db/schema";

export type Episode = Pick<
  AlertRow,
  "startedAt" | "resolvedAt" | "threshold" | "worstValue" | "detail"
>;

/** What one reading, or one evaluation of a buoy or source, means for a rule. */
export type Observation = {
  at: Date;
  /** "marginal" is within the limit but not by the margin: it neither opens nor resolves. */
  state: "violated" | "marginal" | "clear";
  value?: number;
  detail?: string;
};

export type RuleResult = Pick<AlertRow, "kind" | "param" | "threshold"> & {
  /** Oldest first. Without observations, an open episode stays open. */
  observations: Observation[];
  isLowerWorse: boolean;
};

function selectWorseValue(rule: RuleResult, current: number | null, observed?: number) {
  if (current === null || observed === undefined) return observed ?? current;
  return rule.isLowerWorse ? Math.min(current, observed) : Math.max(current, observed);
}

/**
 * Applies the observations of `rule` to its latest stored episode. Returns that episode, if there
 * is one, followed by the new ones. Observations that it already covers have no effect, so
 * evaluating the same readings again repeats nothing.
 */
export function advanceEpisodes(rule: RuleResult, latestEpisode?: Episode): Episode[] {
  const episodes = latestEpisode ? [{ ...latestEpisode }] : [];
  for (const { at, state, value, detail } of rule.observations) {
    const episode = episodes.at(-1);
    if (episode && !episode.resolvedAt) {
      if (at < episode.startedAt) continue;
      if (state === "clear") episode.resolvedAt = at;
      if (state === "violated") {
        episode.worstValue = selectWorseValue(rule, episode.worstValue, value);
        episode.detail = detail ?? null;
        episode.threshold = rule.threshold;
      }
    } else if (state === "violated" && (!episode?.resolvedAt || at > episode.resolvedAt)) {
      episodes.push({
        startedAt: at,
        resolvedAt: null,
        threshold: rule.threshold,
        worstValue: value ?? null,
        detail: detail ?? null,
      });
    }
  }
  return episodes;
}
