import { Readable } from "node:stream";
import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";

const CONCURRENT_STATEMENT_COUNT = 3;

async function runCopyStatement(pool: Pool, statement: string): Promise<Buffer[]> {
  const client = await pool.connect();
  try {
    const chunks = (await client.query(copyTo(statement)).toArray()) as Buffer[];
    client.release();
    return chunks;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/**
 * Streams the output of `statements` in order, a few statements ahead of the reader. A slow or
 * aborted download holds no connection.
 */
export function openCopyStream(pool: Pool, statements: string[]): Readable {
  const chunks = Readable.from(statements).flatMap(
    (statement: string) => runCopyStatement(pool, statement),
    {
      concurrency: CONCURRENT_STATEMENT_COUNT,
    },
  );
  return Readable.from(chunks, { objectMode: false });
}
