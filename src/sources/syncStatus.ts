import type { Source } from "@/api/types";
import { formatAge } from "@/time/formatting";
import type { IconName } from "@/ui/icons";
import { formatCount, formatInteger } from "@/ui/numbers";
import type { ColorRole } from "@/ui/theme";

export type SyncAppearance = { text: string; icon: IconName; color: ColorRole };

export const FAILURE_APPEARANCES = {
  auth_failed: { text: "Check credentials", icon: "key", color: "danger" },
  unreachable: { text: "Server unreachable", icon: "disconnected", color: "danger" },
} satisfies Record<string, SyncAppearance>;

export function isSyncing(source: Source): boolean {
  return source.syncProgress !== null;
}

export function getSourceFailure({ lastSyncStatus }: Source): SyncAppearance | undefined {
  const isFailing = lastSyncStatus === "auth_failed" || lastSyncStatus === "unreachable";
  return isFailing ? FAILURE_APPEARANCES[lastSyncStatus] : undefined;
}

export function getSyncAppearance(source: Source, nowMs: number): SyncAppearance {
  const { syncProgress, lastSyncAt, lastSyncStatus } = source;
  if (syncProgress) {
    const { importedFileCount, totalFileCount } = syncProgress;
    const text = `Importing ${formatInteger(importedFileCount)} of ${formatCount(totalFileCount, "file")}`;
    return {
      text: totalFileCount > 0 ? text : "Looking for new files…",
      icon: "sync",
      color: "accent",
    };
  }

  const failure = getSourceFailure(source);
  if (failure) return failure;
  if (!lastSyncAt) return { text: "Not synced yet", icon: "clock", color: "secondaryText" };

  const text = `Synced ${formatAge(lastSyncAt, nowMs)}`;
  return lastSyncStatus === "parse_errors"
    ? { text: `${text} · some data skipped`, icon: "warning", color: "warning" }
    : {
        text: `${text} · ${formatCount(source.buoyCount, "buoy")}`,
        icon: "check",
        color: "success",
      };
}
