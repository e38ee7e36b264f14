import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { Buoy, BuoyInput } from "@/buoys/schemas";
import { getOnlyRow, getViolatedConstraint, type Database } from "@/db/client";
import {
  BUOY_CODE_CONSTRAINT,
  BUOY_SOURCE_CONSTRAINT,
  buoys,
  importProblems,
  syncedFiles,
  systemStartEvents,
  type BuoyRow,
} from "@/db/schema";
import { requestSync } from "@/db/syncRequests";
import { FieldError, NotFoundError } from "@/errors";
import { refreshBuoyState } from "@/summaries/refresh";
import { EMPTY_SUMMARY } from "@/summaries/summary";
import { UNBOUNDED_RANGE } from "@/time";

const MAX_SYSTEM_START_COUNT = 500;

function serializeBuoy({ summary, ...row }: BuoyRow): Buoy {
  return { ...row, ...(summary ?? EMPTY_SUMMARY) };
}

function requireBuoy([row]: BuoyRow[]): BuoyRow {
  if (!row) throw new NotFoundError("buoy");
  return row;
}

function rethrowAsFieldError(error: unknown): never {
  switch (getViolatedConstraint(error)) {
    case BUOY_CODE_CONSTRAINT:
      throw new FieldError("code", "Another buoy already uses this code.", "conflict");
    case BUOY_SOURCE_CONSTRAINT:
      throw new FieldError("sourceId", "This FTP source no longer exists.");
    default:
      throw error;
  }
}

export async function getBuoyRow(db: Database, id: string): Promise<BuoyRow> {
  return requireBuoy(await db.select().from(buoys).where(eq(buoys.id, id)));
}

export function createBuoy(db: Database, input: BuoyInput & { createdAt: Date }): Promise<Buoy> {
  return db
    .transaction(async (transaction) => {
      const row = getOnlyRow(await transaction.insert(buoys).values(input).returning());
      await requestSync(transaction, "full", row.sourceId);
      return serializeBuoy(row);
    })
    .catch(rethrowAsFieldError);
}

export function updateBuoy(db: Database, id: string, input: BuoyInput): Promise<Buoy> {
  return db
    .transaction(async (transaction) => {
      const previous = await getBuoyRow(transaction, id);
      const row = requireBuoy(
        await transaction.update(buoys).set(input).where(eq(buoys.id, id)).returning(),
      );
      if (row.uploadIntervalMin !== previous.uploadIntervalMin) {
        // The interval defines a data gap, so inferred starts and track breaks change with it.
        await refreshBuoyState(transaction, row, { range: UNBOUNDED_RANGE, hasNewFix: false });
      }
      if (row.sourceId !== previous.sourceId || row.code !== previous.code) {
        await transaction.delete(syncedFiles).where(eq(syncedFiles.buoyId, id));
        await transaction.delete(importProblems).where(eq(importProblems.buoyId, id));
        await requestSync(transaction, "full", row.sourceId);
      }
      return serializeBuoy(await getBuoyRow(transaction, id));
    })
    .catch(rethrowAsFieldError);
}

export async function setArchiveTime(db: Database, id: string, archivedAt: Date | null) {
  const rows = await db.update(buoys).set({ archivedAt }).where(eq(buoys.id, id)).returning();
  return serializeBuoy(requireBuoy(rows));
}

export async function deleteBuoy(db: Database, id: string): Promise<void> {
  await db.transaction(async (transaction) => {
    // The cascade over years of readings can exceed the statement timeout of a request.
    await transaction.execute(sql`set local statement_timeout = '5min'`);
    requireBuoy(await transaction.delete(buoys).where(eq(buoys.id, id)).returning());
  });
}

export async function listSystemStarts(db: Database, buoyId: string) {
  await getBuoyRow(db, buoyId);
  const { utcOffsetMin, ...columns } = getTableColumns(systemStartEvents);
  return db
    .select(columns)
    .from(systemStartEvents)
    .where(eq(systemStartEvents.buoyId, buoyId))
    .orderBy(desc(systemStartEvents.ts))
    .limit(MAX_SYSTEM_START_COUNT);
}
