import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { startServerProcess } from "../../dev/processes";
import { YEAR_2026 } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const IS_COPYING = sql`datname = current_database() and state = 'active' and query ~ '^\\s*copy'`;

const test = baseTest.extend({
  /** Serves an export that is too large for the socket buffers, so an unread one stays open. */
  apiUrl: async ({ databaseUrl, server, buoy }, provide) => {
    await server.db.execute(sql`
      insert into readings (buoy_id, ts, health, source_file, source_line, has_event_column)
      select ${buoy.id}, ${YEAR_2026.from}::timestamptz + index * interval '1 minute',
        (select string_agg(md5(part || ' ' || index), '') from generate_series(1, 30) as part),
        'factory.csv', 2, true
      from generate_series(1, 30000) as index`);
    const replica = await startServerProcess({ DATABASE_URL: databaseUrl });
    await provide(replica.url);
    await replica.stop("SIGKILL");
  },
});

function startExport(apiUrl, encoding = "identity") {
  return fetch(`${apiUrl}/export.csv?${new URLSearchParams(YEAR_2026)}`, {
    headers: { "Accept-Encoding": encoding },
  });
}

async function countCopyStatements({ db }) {
  return (await db.execute(sql`select from pg_stat_activity where ${IS_COPYING}`)).rowCount;
}

test.for(["identity", "gzip"])(
  "an aborted %s download releases its connection",
  async (encoding, { apiUrl, server }) => {
    const response = await startExport(apiUrl, encoding);
    await expect.poll(() => countCopyStatements(server)).toBe(1);
    await response.body.cancel();
    await expect.poll(() => countCopyStatements(server)).toBe(0);
  },
);

test.for(["identity", "gzip"])(
  "a database failure aborts the %s download instead of ending it early",
  async (encoding, { apiUrl, server }) => {
    const response = await startExport(apiUrl, encoding);
    await expect.poll(() => countCopyStatements(server)).toBe(1);
    await server.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where ${IS_COPYING}`,
    );
    await expect(response.text()).rejects.toThrow();
  },
);

test("other requests succeed while every export connection is in use", async ({
  apiUrl,
  server,
}) => {
  const exports = await Promise.all(Array.from({ length: 4 }, () => startExport(apiUrl)));
  await expect.poll(() => countCopyStatements(server)).toBe(4);

  expect((await fetch(`${apiUrl}/buoys`)).status).toBe(200);
  await Promise.all(exports.map((response) => response.body.cancel()));
});
