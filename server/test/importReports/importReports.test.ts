import { expect } from "vitest";
import { buildBuoyInput, buildTimestamps, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

const listProblems = (server, buoy, query) =>
  server.getBody(`/sources/${buoy.sourceId}/import-problems`, query);
const getReport = (server, buoy, query) =>
  server.getBody(`/sources/${buoy.sourceId}/import-report`, query);

test("counts the imported files and rows", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ timestamp: "2026-02-03T10:00:00Z" }]);
  uploadRows(ftp, [{ timestamp: "2026-02-31 10:00" }, {}]);
  await server.runSync();
  expect(await getReport(server, buoy)).toMatchObject({
    fileCount: 2,
    rowsImported: 2,
    rowsRejected: 1,
  });
});

test("groups a repeated problem with its count and reason", async ({ server, ftp, buoy }) => {
  const timestamps = buildTimestamps("2026-02-01T00:00:00Z", 1700, 1);
  uploadRows(
    ftp,
    timestamps.map((timestamp) => ({ timestamp, bga_ugl: -0.02 })),
  );
  await server.runSync();
  expect((await getReport(server, buoy)).problemGroups).toMatchObject([
    {
      column: "bga_ugl",
      count: 1700,
      reason: "The value was left out. Valid values are 0 to 400.",
    },
  ]);
});

test("gives a problem's file, line and raw text", async ({ server, ftp, buoy }) => {
  const path = uploadRows(ftp, [{ ph: "8.0x" }]);
  await server.runSync();
  expect(await listProblems(server, buoy, { kind: "not_a_number", column: "ph" })).toMatchObject([
    { path, line: 2, rawText: "8.0x" },
  ]);
});

test("stores the raw text of a row that contains NUL", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ health: "O\0K" }]);
  await server.runSync();
  const problems = await listProblems(server, buoy, { kind: "invalid_health_code" });
  expect(problems).toMatchObject([{ rawText: "O\uFFFDK" }]);
});

test("lists a conflicting duplicate with both values", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 12.5 }, { temp_c: 13.5 }]);
  await server.runSync();
  expect(await listProblems(server, buoy, { kind: "conflicting_duplicate" })).toMatchObject([
    { line: 2, rawText: "temp_c 12.5 → 13.5" },
  ]);
});

test("does not list an identical duplicate", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{}, {}]);
  await server.runSync();
  expect((await getReport(server, buoy)).problemGroups).toEqual([]);
});

test("removes a problem when its file is corrected", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ ph: 99 }]);
  await server.runSync();
  uploadRows(ftp, [{ ph: 8 }]);
  await server.runSync();
  expect((await getReport(server, buoy)).problemGroups).toEqual([]);
});

test("refuses a file over 50 MB without downloading it", async ({ server, ftp, buoy }) => {
  ftp.files.get(`/${uploadRows(ftp, [{}])}`).size = 51 * 1024 * 1024;
  await server.runSync();

  expect(ftp.getArguments("RETR")).toEqual([]);
  expect((await getReport(server, buoy)).problemGroups[0].reason).toContain("50 MB");
});

test("reports a misnamed CSV file once, however often it is listed", async ({
  server,
  ftp,
  buoy,
}) => {
  ftp.writeFile("2026/02/03/B01 copy.csv", "");
  await server.runSync();
  await server.runSync();
  expect((await getReport(server, buoy)).problemGroups).toMatchObject([
    { kind: "unrecognized_file_name", count: 1 },
  ]);
});

test("a buoy's report omits the other buoys", async ({ server, ftp, source, buoy }) => {
  await server.postBody("/buoys", buildBuoyInput(source, { code: "B02" }));
  uploadRows(ftp, [{ ph: 99 }], { code: "B02" });
  await server.runSync();
  expect(await getReport(server, buoy, { buoyId: buoy.id })).toMatchObject({
    fileCount: 0,
    problemGroups: [],
  });
});
