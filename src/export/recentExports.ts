import { z } from "zod";
import type { FileService } from "@/services/types";
import { createStoredState } from "@/storage/storedState";

const MAX_EXPORT_COUNT = 5;

const recentExportSchema = z.object({
  path: z.string(),
  buoyName: z.string(),
  range: z.object({ fromMs: z.number(), toMs: z.number() }),
  rowCount: z.number(),
  createdAtMs: z.number(),
});

const recentExports = createStoredState(
  "recent-exports",
  z.object({ entries: z.array(recentExportSchema).default([]) }),
);

export const { state: recentExportsState, load: loadRecentExports } = recentExports;

/** Adds `entry` as the newest export, and deletes the files beyond the limit. */
export function recordExport(
  entry: z.infer<typeof recentExportSchema>,
  files: FileService,
): Promise<void> {
  const entries = [entry, ...recentExportsState.entries];
  for (const { path } of entries.slice(MAX_EXPORT_COUNT)) files.deleteFile(path);
  return recentExports.update({ entries: entries.slice(0, MAX_EXPORT_COUNT) });
}
