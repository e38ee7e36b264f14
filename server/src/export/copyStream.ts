import { finished, Readable } from "node:stream";
import type { Pool, PoolClient } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { RequestError } from "@/errors";

async function* runCopyStatements(client: PoolClient, copyStatements: string[]) {
  await client.query("begin isolation level repeatable read read only");
  for (const statement of copyStatements) yield* client.query(copyTo(statement));
  await client.query("commit");
}

/** Streams the statements' output from one snapshot. Destroying the stream releases its connection. */
export async function openCopyStream(pool: Pool, copyStatements: string[]): Promise<Readable> {
  const client = await pool.connect().catch(() => {
    throw new RequestError("unavailable", "The server is busy with other exports. Try again soon.");
  });
  const stream = Readable.from(runCopyStatements(client, copyStatements), { objectMode: false });
  // A connection in the middle of a COPY cannot be reused, so an error destroys it.
  finished(stream, (error) => client.release(Boolean(error)));
  return stream;
}
