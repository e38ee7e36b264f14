import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { groupBy, range } from "es-toolkit";
import { formatDayDirectory } from "@/ftp/dateTree";
import { DAY_MS } from "@/time";
import type { SimulatedBuoy } from "./fleet";
import { buildSampleLine, CSV_HEADER, SAMPLE_INTERVAL_MS } from "./samples";

export function floorToSampleTime(timeMs: number): number {
  return timeMs - (timeMs % SAMPLE_INTERVAL_MS);
}

/** Returns `YYYY/MM/DD/<code>_<YYYYMMDD>_<HHMM>.csv`. */
export function buildUploadPath(code: string, uploadAt: Date): string {
  const digits = uploadAt.toISOString().replace(/\D/g, "");
  return `${formatDayDirectory(uploadAt)}/${code}_${digits.slice(0, 8)}_${digits.slice(8, 12)}.csv`;
}

/** Writes `lines` below the standard header and returns the absolute path of the file. */
export async function writeUpload(
  baseDirectory: string,
  code: string,
  uploadAt: Date,
  lines: string[],
): Promise<string> {
  const path = join(baseDirectory, buildUploadPath(code, uploadAt));
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, [CSV_HEADER, ...lines, ""].join("\n"));
  return path;
}

/** Uploads the samples from `fromMs` to `toMs` inclusive, in one file per UTC day. */
export async function uploadSamples(
  baseDirectory: string,
  buoy: SimulatedBuoy,
  { fromMs, toMs, startMs }: { fromMs: number; toMs: number; startMs: number },
): Promise<void> {
  const { silentPeriod } = buoy;
  const isSilent = (elapsedMs: number) =>
    silentPeriod && elapsedMs > silentPeriod.fromMs && elapsedMs < silentPeriod.toMs;
  const timesMs = range(fromMs, toMs + 1, SAMPLE_INTERVAL_MS).filter(
    (timeMs) => !isSilent(timeMs - startMs),
  );

  for (const dayTimesMs of Object.values(groupBy(timesMs, (time) => Math.floor(time / DAY_MS)))) {
    const lines = dayTimesMs.map((timeMs) => buildSampleLine(buoy, timeMs, startMs));
    await writeUpload(baseDirectory, buoy.code, new Date(Math.max(...dayTimesMs)), lines);
  }
}
