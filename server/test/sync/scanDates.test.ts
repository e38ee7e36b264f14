import { expect } from "vitest";
import {
  buildBuoyInput,
  buildCsv,
  buildSourceInput,
  uploadArchive,
  uploadRows,
} from "../support/factories";
import { test } from "../support/fixtures";

const OLD_ROW = { timestamp: "2024-05-01T10:00:00Z", temp_c: 1 };

test("the first sync imports the whole tree", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [OLD_ROW]);
  uploadRows(ftp, [{ temp_c: 2 }]);
  await server.syncDueSources();
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("the first sync downloads the newest date first", async ({ createServer, ftp, buoy }) => {
  const paths = uploadArchive(ftp, 20, { code: buoy.code });
  await createServer({ FTP_MAX_CONNECTIONS: "1" }).syncDueSources();
  expect(ftp.getArguments("RETR")).toEqual(paths.reverse().map((path) => `/${path}`));
});

test.for([
  ["seven days ago", "2026-01-27T00:00:00Z", [1, 2]],
  ["tomorrow", "2026-02-04T00:00:00Z", [1, 2]],
  ["eight days ago", "2026-01-26T23:59:00Z", [2]],
])(
  "a routine sync of a new file dated %s",
  async ([, uploadAt, expected], { server, ftp, buoy }) => {
    uploadRows(ftp, [{ temp_c: 2 }]);
    await server.runSync();
    uploadRows(ftp, [OLD_ROW], { uploadAt });
    await server.runSync();
    expect(await server.getTemperatures(buoy)).toEqual(expected);
  },
);

test("a routine sync scans back to the newest synced date", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [OLD_ROW]);
  await server.runSync();
  uploadRows(ftp, [{ timestamp: "2025-03-01T10:00:00Z", temp_c: 2 }]);
  await server.runSync();
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("the daily listing imports an old backlog", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 2 }]);
  await server.runSync();
  uploadRows(ftp, [OLD_ROW]);
  server.advanceClock(24 * 60);
  await server.syncDueSources();
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("a rescan imports an old backlog at once", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 2 }]);
  await server.runSync();
  uploadRows(ftp, [OLD_ROW]);
  await server.runSync({ sourceId: buoy.sourceId, rescan: true });
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("a rescan reads a row that was ahead of the clock", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ timestamp: "2026-02-03T13:00:00Z", temp_c: 3 }]);
  await server.runSync();
  server.advanceClock(180);
  await server.runSync({ rescan: true });
  expect(await server.getTemperatures(buoy)).toEqual([3]);
});

test.for([
  [9, []],
  [10, [12.5]],
])(
  "%d minutes after a sync, auto-sync imports %j",
  async ([minutes, expected], { server, ftp, buoy }) => {
    await server.syncDueSources();
    uploadRows(ftp, [{}]);
    server.advanceClock(minutes);
    await server.syncDueSources();
    expect(await server.getTemperatures(buoy)).toEqual(expected);
  },
);

test("changing a buoy's code imports that code's files", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [OLD_ROW], { code: "B02" });
  await server.runSync();
  await server.sendRequest("PUT", `/buoys/${buoy.id}`, { ...buoy, code: "B02" });
  await server.syncDueSources();
  expect(await server.getTemperatures(buoy)).toEqual([1]);
});

test("the new code's rows replace the previous code's at the same time", async ({
  server,
  ftp,
  buoy,
}) => {
  uploadRows(ftp, [{ temp_c: 1 }], { code: "A01" });
  uploadRows(ftp, [{ temp_c: 2 }]);
  await server.runSync();
  await server.sendRequest("PUT", `/buoys/${buoy.id}`, { ...buoy, code: "A01" });
  await server.syncDueSources();
  expect(await server.getTemperatures(buoy)).toEqual([1]);
});

test("changing a buoy's source adds that source's files", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 2 }]);
  ftp.writeFile("archive/2024/05/01/B01_20240501_1000.csv", buildCsv([OLD_ROW]));
  const archive = await server.postBody("/sources", buildSourceInput(ftp, { basePath: "archive" }));
  await server.runSync();
  await server.sendRequest("PUT", `/buoys/${buoy.id}`, buildBuoyInput(archive));
  await server.syncDueSources();
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("matches the whole code, in any case", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ timestamp: "2026-02-03T10:00:00Z", temp_c: 1 }], { code: "b01" });
  uploadRows(ftp, [{ timestamp: "2026-02-03T10:10:00Z", temp_c: 2 }], { code: "B01_A" });
  uploadRows(ftp, [{ timestamp: "2026-02-03T10:20:00Z", temp_c: 3 }], { code: "B010" });
  await server.runSync();
  expect(await server.getTemperatures(buoy)).toEqual([1]);
});
