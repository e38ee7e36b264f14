import { eq } from "drizzle-orm";
import { pick } from "es-toolkit";
import { getOnlyRow, getViolatedConstraint, type Database } from "@/db/client";
import { BUOY_SOURCE_CONSTRAINT, buoys, sources, type SourceRow } from "@/db/schema";
import { requestSync } from "@/db/syncRequests";
import { NotFoundError, RequestError } from "@/errors";
import { encryptPassword } from "@/ftp/passwords";
import type { Source, SourceInput } from "@/sources/schemas";
import { assertPasswordProvided } from "@/sources/storedPassword";

const PUBLIC_FIELDS = [
  "id",
  "label",
  "host",
  "port",
  "basePath",
  "username",
  "useTls",
  "utcOffsetMin",
  "lastSyncAt",
  "lastSyncStatus",
  "lastError",
] as const;

async function serializeSources(db: Database, rows: SourceRow[]): Promise<Source[]> {
  const buoyRows = await db.select({ code: buoys.code, sourceId: buoys.sourceId }).from(buoys);
  const assignedCodes = new Set(buoyRows.map((buoy) => buoy.code));
  return rows.map((row) => ({
    ...pick(row, PUBLIC_FIELDS),
    syncProgress:
      row.isSyncRequested || row.isSyncRunning
        ? pick(row, ["importedFileCount", "totalFileCount"])
        : null,
    buoyCount: buoyRows.filter((buoy) => buoy.sourceId === row.id).length,
    unassignedCodes: row.discoveredCodes.filter((code) => !assignedCodes.has(code)),
  }));
}

export async function listSources(db: Database): Promise<Source[]> {
  return serializeSources(db, await db.select().from(sources).orderBy(sources.createdAt));
}

export async function getSourceRow(db: Database, id: string): Promise<SourceRow> {
  const [row] = await db.select().from(sources).where(eq(sources.id, id));
  if (!row) throw new NotFoundError("source");
  return row;
}

export async function createSource(
  db: Database,
  { password, ...input }: SourceInput,
  encryptionKey: string,
): Promise<Source> {
  const rows = await db
    .insert(sources)
    .values({
      ...input,
      label: input.label || input.host,
      passwordRef: encryptPassword(password, encryptionKey),
      isSyncRequested: true,
    })
    .returning();
  return getOnlyRow(await serializeSources(db, rows));
}

export function updateSource(
  db: Database,
  id: string,
  input: SourceInput,
  encryptionKey: string,
): Promise<Source> {
  return db.transaction(async (transaction) => {
    const stored = await getSourceRow(transaction, id);
    assertPasswordProvided(stored, input);
    const { password, utcOffsetMin = stored.utcOffsetMin, ...fields } = input;
    await transaction
      .update(sources)
      .set({
        ...fields,
        utcOffsetMin,
        label: input.label || input.host,
        passwordRef: password ? encryptPassword(password, encryptionKey) : stored.passwordRef,
      })
      .where(eq(sources.id, id));
    await requestSync(transaction, utcOffsetMin === stored.utcOffsetMin ? "full" : "reread", id);
    return getOnlyRow(await serializeSources(transaction, [await getSourceRow(transaction, id)]));
  });
}

export async function deleteSource(db: Database, id: string): Promise<void> {
  try {
    const { rowCount } = await db.delete(sources).where(eq(sources.id, id));
    if (rowCount === 0) throw new NotFoundError("source");
  } catch (error) {
    if (getViolatedConstraint(error) !== BUOY_SOURCE_CONSTRAINT) throw error;
    throw new RequestError(
      "conflict",
      "Buoys still use this source. Move them to another source or delete them first.",
    );
  }
}
