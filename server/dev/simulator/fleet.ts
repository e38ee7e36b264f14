import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/time";

/** Times are relative to the start of the simulation; a negative time lies in its history. */
export type SimulatedBuoy = {
  code: string;
  name: string;
  /** The center of the drift. Null for a buoy whose GPS has no fix. */
  center: { lat: number; lon: number } | null;
  salinityPsu: number;
  silentPeriod?: { fromMs: number; toMs: number };
  hypoxiaPeakMs?: number;
  /** The voltage at the start of the simulation, for a battery that no longer charges. */
  drainedBatteryV?: number;
  warning?: { code: string; fromMs: number };
};

/** Open water in Chesapeake Bay. */
export const SIMULATED_FLEET: SimulatedBuoy[] = [
  {
    code: "B01",
    name: "Smith Point",
    center: { lat: 37.86, lon: -76.14 },
    salinityPsu: 16,
    silentPeriod: { fromMs: -5 * DAY_MS, toMs: -5 * DAY_MS + 9 * HOUR_MS },
    hypoxiaPeakMs: -3 * DAY_MS,
  },
  {
    code: "B02",
    name: "Potomac Mouth",
    center: { lat: 38.02, lon: -76.21 },
    salinityPsu: 14,
    drainedBatteryV: 11.35,
  },
  { code: "B03", name: "Windmill Point", center: { lat: 37.6, lon: -76.12 }, salinityPsu: 18 },
  {
    code: "B04",
    name: "Tangier Sound",
    center: { lat: 37.68, lon: -76.0 },
    salinityPsu: 17,
    drainedBatteryV: 10.6,
    silentPeriod: { fromMs: -60 * MINUTE_MS, toMs: Infinity },
  },
  {
    code: "B05",
    name: "Wolf Trap",
    center: { lat: 37.39, lon: -76.12 },
    salinityPsu: 21,
    warning: { code: "WIPER", fromMs: -7 * HOUR_MS },
  },
  { code: "B06", name: "New Point", center: { lat: 37.36, lon: -76.14 }, salinityPsu: 22 },
  { code: "B07", name: "York Spit", center: null, salinityPsu: 23 },
  {
    code: "B08",
    name: "Spare drifter",
    center: null,
    salinityPsu: 0,
    silentPeriod: { fromMs: -Infinity, toMs: Infinity },
  },
];
