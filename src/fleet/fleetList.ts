import type { Buoy } from "@/api/types";
import type { BuoyStatus } from "@/buoys/status";
import { getValueWarning } from "@/parameters/thresholds";

export type FleetEntry = { buoy: Buoy; status: BuoyStatus };

const FILTERS = {
  all: { label: "All", statuses: ["online", "offline", "unconfirmed", "noData"] },
  online: { label: "Online", statuses: ["online"] },
  offline: { label: "Offline", statuses: ["offline", "unconfirmed"] },
  noData: { label: "No data", statuses: ["noData"] },
  archived: { label: "Archived", statuses: ["archived"] },
} satisfies Record<string, { label: string; statuses: BuoyStatus[] }>;

export type FleetFilter = keyof typeof FILTERS;

const nameCollator = new Intl.Collator("en", { numeric: true });

function matchesFilter({ status }: FleetEntry, filter: FleetFilter): boolean {
  return FILTERS[filter].statuses.some((candidate) => candidate === status);
}

/** A lower rank needs attention sooner. */
function getAttentionRank({ buoy, status }: FleetEntry): number {
  const batteryWarning = getValueWarning("batt_v", buoy.latestValues.batt_v?.value);
  if (status === "offline") return 0;
  if (batteryWarning?.color === "danger") return 1;
  if (batteryWarning || getValueWarning("health", buoy.latestValues.health?.value)) return 2;
  return status === "noData" ? 4 : 3;
}

export function selectEntries(entries: FleetEntry[], filter: FleetFilter, searchText: string) {
  const searchTerm = searchText.trim().toLowerCase();
  return entries
    .filter((entry) => matchesFilter(entry, filter))
    .filter(({ buoy }) => `${buoy.name} ${buoy.code}`.toLowerCase().includes(searchTerm))
    .sort(
      (a, b) =>
        getAttentionRank(a) - getAttentionRank(b) || nameCollator.compare(a.buoy.name, b.buoy.name),
    );
}

/** Omits the filters that match no buoy, except "all" and `selectedFilter`. */
export function buildFilterOptions(entries: FleetEntry[], selectedFilter: FleetFilter) {
  return (Object.keys(FILTERS) as FleetFilter[]).flatMap((value) => {
    const count = entries.filter((entry) => matchesFilter(entry, value)).length;
    if (count === 0 && value !== "all" && value !== selectedFilter) return [];
    const color = value === "offline" ? ("danger" as const) : undefined;
    return { value, color, label: `${FILTERS[value].label} ${count}` };
  });
}
