import { eq, sql } from "drizzle-orm";
import type { Database } from "@/db/client";
import { sources } from "@/db/schema";

const FULL_SCAN_CHANGES = { lastFullScanAt: null, revision: sql`${sources.revision} + 1` };

const CHANGES_BY_SCOPE = {
  /** Lists the recent date directories. */
  recent: {},
  /** Lists the whole tree. A running sync restarts. */
  full: FULL_SCAN_CHANGES,
  /** Lists the whole tree and reads unchanged files again. A running sync restarts. */
  reread: { ...FULL_SCAN_CHANGES, readGeneration: sql`${sources.readGeneration} + 1` },
};

export type SyncScope = keyof typeof CHANGES_BY_SCOPE;

/**
 * Stores the request on the source row, where it survives a crash and every replica sees it.
 * Without `sourceId` it applies to every source. Returns the number of sources.
 */
export async function requestSync(
  db: Database,
  scope: SyncScope,
  sourceId?: string,
): Promise<number> {
  const requestedSources = await db
    .update(sources)
    .set({ isSyncRequested: true, ...CHANGES_BY_SCOPE[scope] })
    .where(sourceId ? eq(sources.id, sourceId) : undefined)
    .returning({ id: sources.id });
  return requestedSources.length;
}
