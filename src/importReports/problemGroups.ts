import type { ProblemGroup } from "@/api/types";

/** Identifies a group within a source's report. */
export function getGroupKey({ kind, buoyCode, column }: ProblemGroup): string {
  return [kind, buoyCode, column].join(".");
}
