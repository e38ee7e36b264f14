import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { startServerProcess } from "../../dev/processes";
import { YEAR_2026 } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const ROW_COUNT = 200_000;

const test = baseTest.extend({
  /** Serves an export of many slices that exceeds the socket buffers, so an unread one stays open. */
  replica: async ({ databaseUrl, server, buoy }, provide) => {
    await server.db.execute(sql`
      insert into readings (buoy_id, ts, health, source_file, source_line, has_event_column)
      select ${buoy.id}, ${YEAR_2026.from}::timestamptz + index * interval '2 minutes',
        (select string_agg(md5(part || ' ' || index), '') from generate_series(1, 6) as part),
        'factory.csv', 2, true
      from generate_series(1, ${ROW_COUNT}::int) as index`);
    const replica = await startServerProcess({ DATABASE_URL: databaseUrl });
    await provide(replica);
    await replica.stop("SIGKILL");
  },
});

function startExport(replica, encoding = "identity") {
  return fetch(`${replica.url}/export.csv?${new URLSearchParams(YEAR_2026)}`, {
    headers: { "Accept-Encoding": encoding },
  });
}

async function countCopyStatements({ db }) {
  const { rowCount } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and state <> 'idle' and query ~ '^\\s*copy'`);
  return rowCount;
}

test("an aborted download leaves no statement running", async ({ replica, server }) => {
  for await (const chunk of (await startExport(replica)).body) {
    if (Buffer.from(chunk).includes("B01")) break;
  }
  await expect.poll(() => countCopyStatements(server)).toBe(0);
});

test("an export is complete while other downloads are stalled", async ({ replica }) => {
  const stalledExports = await Promise.all(Array.from({ length: 5 }, () => startExport(replica)));
  const csv = await (await startExport(replica)).text();
  await Promise.all(stalledExports.map((response) => response.body.cancel()));
  expect(csv.trimEnd().split("\n")).toHaveLength(1 + ROW_COUNT);
});

test("an open export completes during a shutdown", async ({ replica }) => {
  const tenDays = { from: YEAR_2026.from, to: "2026-01-11T00:00:00Z" };
  const response = await fetch(`${replica.url}/export.csv?${new URLSearchParams(tenDays)}`);
  const [csv] = await Promise.all([response.text(), replica.stop("SIGTERM")]);
  expect(csv.trimEnd().split("\n")).toHaveLength(1 + 7200);
});

test.for(["identity", "gzip"])(
  "a database failure aborts the %s download instead of ending it early",
  async (encoding, { replica, server }) => {
    const response = await startExport(replica, encoding);
    await server.db.execute(sql`alter table readings rename to hidden_readings`);
    const [outcome] = await Promise.allSettled([response.text()]);
    await server.db.execute(sql`alter table hidden_readings rename to readings`);
    expect(outcome.status).toBe("rejected");
  },
);
