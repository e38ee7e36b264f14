import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

test("a file's readings roll back when its sync record cannot be stored", async ({
  server,
  ftp,
  buoy,
}) => {
  await server.db.execute(sql`alter table synced_files add check (false)`);
  uploadRows(ftp, [{}]);
  await expect(server.runSync()).rejects.toThrow(/synced_files/);
  expect(await server.getReadings(buoy)).toEqual([]);
});
