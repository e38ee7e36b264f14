import { finished, type Readable } from "node:stream";
import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { RequestError } from "@/errors";

/** Streams the output of a COPY statement. Destroying the stream releases its connection. */
export async function openCopyStream(pool: Pool, copyStatement: string): Promise<Readable> {
  const client = await pool.connect().catch(() => {
    throw new RequestError("unavailable", "The server is busy with other exports. Try again soon.");
  });
  const stream = client.query(copyTo(copyStatement));
  // A connection in the middle of a COPY cannot be reused, so an error destroys it.
  finished(stream, (error) => client.release(Boolean(error)));
  return stream;
}
