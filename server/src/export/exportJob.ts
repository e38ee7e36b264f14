import { pipeline, Readable } from "node:stream";
import { constants, createGzip } from "node:zlib";
import { drizzle } from "drizzle-orm/node-postgres";
import { noop } from "es-toolkit";
import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";
import type { ServerContext } from "@/context";
import { formatHeaderLine } from "@/export/cells";
import { buildCopyStatement, type ExportSelection } from "@/export/queries";
import { generateSlices } from "@/export/slices";
import type { TimeRange } from "@/time";

const CONCURRENT_SLICE_COUNT = 3;
/** The default level is slower than COPY. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 };

export type ExportJob = {
  selection: ExportSelection;
  shouldCompress: boolean;
  destination: WritableStream<Uint8Array>;
};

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

/**
 * Copies one time slice after another, a few slices ahead of the reader. A slice sorts in memory,
 * and a slow or aborted download holds no connection.
 */
async function* generateCsv(pool: Pool, selection: ExportSelection) {
  yield formatHeaderLine(selection.params);
  yield* Readable.from(generateSlices(drizzle(pool), selection)).map(
    (slice: TimeRange) => runCopyStatement(pool, buildCopyStatement(selection, slice)),
    { concurrency: CONCURRENT_SLICE_COUNT },
  );
}

/** Never rejects. A failure aborts `job.destination`, so that the download fails too. */
export async function runExportJob({ exportPool, logger }: ServerContext, job: ExportJob) {
  const csv = Readable.from(generateCsv(exportPool, job.selection), { objectMode: false });
  // The callback can ignore an error, because the gzip stream emits it too.
  const body = job.shouldCompress ? pipeline(csv, createGzip(GZIP_OPTIONS), noop) : csv;
  await ReadableStream.from<Uint8Array>(body)
    .pipeTo(job.destination)
    .catch((err: unknown) => logger.warn({ err }, "Export failed or was canceled"));
}
