import { clamp } from "es-toolkit";
import { COLUMN_NAMES } from "@/parameters";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/time";
import type { SimulatedBuoy } from "./fleet";

export const CSV_HEADER = ["timestamp", ...COLUMN_NAMES, "event"].join(",");
export const SAMPLE_INTERVAL_MS = 20 * MINUTE_MS;
export const HISTORY_MS = 30 * DAY_MS;

const TIDE_PERIOD_MS = 12.42 * HOUR_MS;

/** Returns the CSV line that `buoy` logs at `timeMs`. Equal arguments give an equal line. */
export function buildSampleLine(buoy: SimulatedBuoy, timeMs: number, startMs: number): string {
  const seed = Number(buoy.code.slice(1));
  const elapsedMs = timeMs - startMs;
  const getWave = (periodMs: number, phase = seed) =>
    Math.sin((2 * Math.PI * timeMs) / periodMs + phase);
  const getNoise = (channel: number) => (Math.sin(timeMs / 1e5 + seed * 78 + channel) * 43_758) % 1;

  // Peaks in the local afternoon.
  const daylight = getWave(DAY_MS, 2.6 + seed / 8);
  const tide = getWave(TIDE_PERIOD_MS);
  const weather = getWave(4.3 * DAY_MS) * 0.6 + getWave(11 * DAY_MS) * 0.4;
  const hypoxia = Math.exp(
    -(((elapsedMs - (buoy.hypoxiaPeakMs ?? Infinity)) / (7 * HOUR_MS)) ** 2),
  );

  const northDeg = 0.016 * tide + 0.06 * getWave(4.1 * DAY_MS) + 0.015 * getWave(17 * DAY_MS);
  const eastDeg =
    0.008 * getWave(TIDE_PERIOD_MS, seed + 1.5) + 0.028 * getWave(3.3 * DAY_MS, seed + 1);
  const batteryV = buoy.drainedBatteryV
    ? buoy.drainedBatteryV + clamp(-elapsedMs / (7 * DAY_MS), 0, 1.6) + 0.03 * daylight
    : 12.9 + 0.3 * daylight + 0.1 * weather;
  const oxygenMgL = 6.6 + 1.3 * daylight + 0.4 * weather;

  const measurements = [
    24.4 + seed / 10 + 0.7 * daylight + 0.9 * weather + 0.15 * tide + 0.04 * getNoise(1),
    buoy.salinityPsu + 0.6 * tide - 0.7 * weather + 0.05 * getNoise(2),
    8 + 0.12 * daylight - 0.5 * hypoxia + 0.01 * getNoise(3),
    oxygenMgL + (1.3 - oxygenMgL) * hypoxia + 0.08 * getNoise(4),
    4.5 + 1.5 * Math.abs(tide) + 9 * Math.max(0, weather) ** 4 + 0.4 * getNoise(5),
    11 + 2.5 * daylight + 3 * weather + 0.5 * getNoise(6),
    1.9 + 0.4 * daylight + 0.6 * weather + 0.1 * getNoise(7),
    batteryV,
  ];
  const isDeployment = elapsedMs === -HISTORY_MS;
  const isReboot = elapsedMs === -(2 + seed) * DAY_MS - 2 * HOUR_MS;

  return [
    new Date(timeMs).toISOString().replace(".000", ""),
    buoy.center ? (buoy.center.lat + northDeg).toFixed(5) : 0,
    buoy.center ? (buoy.center.lon + eastDeg).toFixed(5) : 0,
    ...measurements.map((value) => value.toFixed(2)),
    buoy.warning && elapsedMs >= buoy.warning.fromMs ? buoy.warning.code : "OK",
    isDeployment ? "DEPLOY" : isReboot ? "START" : "",
  ].join(",");
}
