import { expect } from "vitest";
import { buildSourceInput, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

const BAD_ROW = { timestamp: "2026-02-30 10:00" };

test("a finished sync stores its time and clears its progress", async ({ server, source }) => {
  await server.runSync();
  expect(await server.getSource(source)).toMatchObject({
    lastSyncAt: server.now.toISOString(),
    lastSyncStatus: "ok",
    syncProgress: null,
  });
});

test("progress is set from the moment of the request", async ({ server, source }) => {
  await server.runSync();
  expect((await server.sendRequest("POST", "/sync")).status).toBe(202);
  expect((await server.getSource(source)).syncProgress).not.toBeNull();
});

test("a wrong password sets auth_failed after one login attempt", async ({ server, ftp }) => {
  const source = await server.postBody("/sources", buildSourceInput(ftp, { password: "wrong" }));
  await server.syncDueSources();
  expect((await server.getSource(source)).lastSyncStatus).toBe("auth_failed");
  expect(ftp.getArguments("PASS")).toHaveLength(1);
});

test("an unreachable source is retried at the next interval", async ({ server, ftp, source }) => {
  ftp.connectionLimit = 0;
  await server.syncDueSources();
  expect((await server.getSource(source)).lastSyncStatus).toBe("unreachable");

  ftp.connectionLimit = Infinity;
  server.advanceClock(10);
  await server.syncDueSources();
  expect(await server.getSource(source)).toMatchObject({ lastSyncStatus: "ok", lastError: null });
});

test("parse_errors lasts while the file is in the scanned dates", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [BAD_ROW, {}]);
  await server.runSync();
  await server.runSync();
  expect((await server.getSource({ id: buoy.sourceId })).lastSyncStatus).toBe("parse_errors");
});

test("parse_errors ends when the file leaves the scanned dates", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [BAD_ROW, { timestamp: "2025-01-01T10:00:00Z" }]);
  uploadRows(ftp, [{}]);
  await server.syncDueSources();
  await server.runSync();
  expect((await server.getSource({ id: buoy.sourceId })).lastSyncStatus).toBe("ok");
});

test("a rejected cell is not a parse error", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ bga_ugl: -0.1 }]);
  await server.runSync();
  expect((await server.getSource({ id: buoy.sourceId })).lastSyncStatus).toBe("ok");
});

test("a row dated 2049 does not become the last record", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ timestamp: "2049-01-01T00:00:00Z" }, {}]);
  await server.runSync();
  expect((await server.getBuoy(buoy)).lastRecordAt).toBe("2026-02-03T10:20:00.000Z");
});

test("a truncated recent listing does not pass as complete", async ({ server, ftp, source }) => {
  uploadRows(ftp, [{}]);
  ftp.overrides.MLSD = (session) =>
    session.directory === "/2026/02/03" &&
    session.transfer("", "226-Options: -a -l\r\n226 Output truncated to 10000 matches");
  await server.runSync();

  expect((await server.getSource(source)).lastSyncStatus).toBe("unreachable");
  expect(await server.getProblemGroups(source)).toMatchObject([{ kind: "listing_truncated" }]);
});

test("a denied directory is reported and delays no other", async ({
  server,
  ftp,
  source,
  buoy,
}) => {
  uploadRows(ftp, [{ timestamp: "2025-01-01T10:00:00Z", temp_c: 1 }]);
  uploadRows(ftp, [{ temp_c: 2 }]);
  ftp.overrides.CWD = (session, path) => path === "/2025/01" && session.reply("550 Denied");
  await server.runSync();

  expect(await server.getTemperatures(buoy)).toEqual([2]);
  expect(await server.getProblemGroups(source)).toMatchObject([{ kind: "directory_unreadable" }]);
});

test.for([
  ["newest", "1020.csv", "unreachable"],
  ["older", "1000.csv", "parse_errors"],
])(
  "a failed download of a buoy's %s file",
  async ([, suffix, expectedStatus], { server, ftp, buoy }) => {
    uploadRows(ftp, [{ timestamp: "2026-02-03T10:00:00Z" }]);
    uploadRows(ftp, [{}]);
    ftp.overrides.RETR = (session, path) => path.endsWith(suffix) && session.reply("550 Denied");
    await server.runSync();
    expect((await server.getSource({ id: buoy.sourceId })).lastSyncStatus).toBe(expectedStatus);
  },
);

test("a sync request may declare JSON and have no body", async ({ server }) => {
  const response = await server.sendRequest("POST", "/sync", "", {
    "Content-Type": "application/json",
  });
  expect(response.status).toBe(202);
});
