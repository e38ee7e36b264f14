import { Readable } from "node:stream";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { formatHeaderLine } from "@/export/cells";
import { buildCopyStatement, type ExportSelection } from "@/export/queries";
import { generateSlices } from "@/export/slices";
import type { TimeRange } from "@/time";

const CONCURRENT_SLICE_COUNT = 3;

async function runCopyStatement(pool: Pool, statement: string): Promise<Buffer> {
  const client = await pool.connect();
  try {
    const chunks = (await client.query(copyTo(statement)).toArray()) as Buffer[];
    client.release();
    return Buffer.concat(chunks);
  } catch (error) {
    client.release(true);
    throw error;
  }
}

async function* generateCsv(pool: Pool, selection: ExportSelection) {
  yield formatHeaderLine(selection.params);
  yield* Readable.from(generateSlices(drizzle(pool), selection)).map(
    (slice: TimeRange) => runCopyStatement(pool, buildCopyStatement(selection, slice)),
    { concurrency: CONCURRENT_SLICE_COUNT },
  );
}

/**
 * Copies one time slice after another, a few slices ahead of the reader. A slice sorts in memory,
 * and a slow or aborted download holds no connection.
 */
export function openCsvStream(pool: Pool, selection: ExportSelection): Readable {
  return Readable.from(generateCsv(pool, selection), { objectMode: false });
}
