import { formatDayDirectory } from "@/ftp/dateTree";
import { addMs, DAY_MS } from "@/time";

const RECENT_DAY_COUNT = 7;

/** The date directories that a sync lists. The bounds are inclusive "YYYY/MM/DD" paths. */
export type ScanScope = { oldestDay: string; newestDay: string; retryDirectories: string[] };

export const FULL_SCOPE: ScanScope = {
  oldestDay: "0000/00/00",
  newestDay: "9999/99/99",
  retryDirectories: [],
};

/** Cuts a file path to its day directory. A directory is returned unchanged. */
function getDateDirectory(path: string): string {
  return path.slice(0, "YYYY/MM/DD".length);
}

/** The last seven days, and tomorrow for loggers east of Greenwich. */
export function buildRecentScope(now: Date): ScanScope {
  return {
    oldestDay: formatDayDirectory(addMs(now, -RECENT_DAY_COUNT * DAY_MS)),
    newestDay: formatDayDirectory(addMs(now, DAY_MS)),
    retryDirectories: [],
  };
}

/** Extends `scope` back to the newest synced file, and to the paths that failed last time. */
export function extendScope(
  scope: ScanScope,
  newestSyncedPath: string,
  failedPaths: string[],
): ScanScope {
  const newestSyncedDay = getDateDirectory(newestSyncedPath);
  return {
    oldestDay: newestSyncedDay < scope.oldestDay ? newestSyncedDay : scope.oldestDay,
    newestDay: scope.newestDay,
    retryDirectories: [...new Set(failedPaths.map(getDateDirectory))],
  };
}

/** A year or month directory is in scope when one of its days is. */
export function isInScope(scope: ScanScope, path: string): boolean {
  const directory = getDateDirectory(path);
  const cutToDepth = (day: string) => day.slice(0, directory.length);
  return (
    (directory >= cutToDepth(scope.oldestDay) && directory <= cutToDepth(scope.newestDay)) ||
    scope.retryDirectories.some(
      (retry) => retry.startsWith(directory) || directory.startsWith(retry),
    )
  );
}
