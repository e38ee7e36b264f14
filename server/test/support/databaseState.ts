import { sql } from "drizzle-orm";
import { expect } from "vitest";

/** Everything that an import stores, without generated ids. */
export async function dumpImportedData({ db }) {
  const selectRows = async (table, columns, condition = "true") => {
    const { rows } = await db.execute(
      sql.raw(`
        select distinct row(code, ${columns})::text
        from buoys ${table ? `join ${table} on buoy_id = buoys.id` : ""}
        where ${condition} order by 1`),
    );
    return rows.map(({ row }) => row);
  };
  return {
    buoys: await selectRows(
      null,
      `last_record_at, last_lat, last_lon, last_fix_at, system_start_at,
        summary::jsonb - 'latestReading'`,
    ),
    readings: await selectRows("readings", "to_jsonb(readings) - 'buoy_id'"),
    events: await selectRows("system_start_events", "ts, kind, is_inferred"),
    files: await selectRows(
      "synced_files",
      "path, size, modified_at, rows_imported, rows_rejected",
    ),
    problems: await selectRows(
      "import_problems",
      "kind, path, line, column_name, raw_text",
      "kind <> 'conflicting_duplicate'",
    ),
    // With three or more versions of a row, the pairs that are compared depend on arrival order.
    conflictTimes: await selectRows("import_problems", "ts", "kind = 'conflicting_duplicate'"),
  };
}

export async function recreateBuoys(server) {
  for (const buoy of await server.getBody("/buoys")) {
    await server.sendRequest("DELETE", `/buoys/${buoy.id}`);
    await server.postBody("/buoys", buoy);
  }
}

/** Compares the database with the result of adding every buoy anew and syncing without faults. */
export async function expectUndisturbedResult(server, ftp) {
  const actualData = await dumpImportedData(server);

  ftp.overrides = {};
  await recreateBuoys(server);
  await server.syncDueSources();

  expect(actualData.readings).not.toHaveLength(0);
  expect(actualData).toEqual(await dumpImportedData(server));
}
