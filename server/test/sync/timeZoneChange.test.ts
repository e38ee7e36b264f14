import { expect } from "vitest";
import { expectUndisturbedResult } from "../support/databaseState";
import { buildCsv, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

function uploadLocalHour(ftp, hour, cells) {
  const row = { timestamp: `2026-02-03 ${hour}:00:00`, temp_c: Number(hour), ...cells };
  return uploadRows(ftp, [row], { uploadAt: `2026-02-03T${hour}:00:00Z` });
}

async function changeOffset(server, source, utcOffsetMin) {
  await server.sendRequest("PUT", `/sources/${source.id}`, { ...source, utcOffsetMin });
  await server.syncDueSources();
}

async function getUtcHours(server, buoy) {
  return (await server.getReadings(buoy)).map(({ ts }) => new Date(ts).getUTCHours());
}

test.for([
  [-60, [4, 5, 6]],
  [60, [2, 3, 4]],
])(
  "an offset of %d moves rows onto each other's times without loss",
  async ([offset, expectedHours], { server, ftp, source, buoy }) => {
    for (const hour of ["03", "04", "05"]) uploadLocalHour(ftp, hour);
    await server.runSync();
    await changeOffset(server, source, offset);

    expect(await getUtcHours(server, buoy)).toEqual(expectedHours);
    expect(await server.getTemperatures(buoy)).toEqual([3, 4, 5]);
  },
);

test("moves system starts with their rows", async ({ server, ftp, source, buoy }) => {
  uploadLocalHour(ftp, "05", { event: "START" });
  await server.runSync();
  await changeOffset(server, source, 120);
  expect((await server.getBuoy(buoy)).systemStartAt).toBe("2026-02-03T03:00:00.000Z");
});

test("keeps a file's rows while its download fails", async ({ server, ftp, source, buoy }) => {
  uploadLocalHour(ftp, "05");
  await server.runSync();
  ftp.overrides.RETR = (session) => session.reply("550 Permission denied");
  await changeOffset(server, source, 120);
  expect(await getUtcHours(server, buoy)).toEqual([5]);
});

test("keeps the rows that a shrunken file no longer holds", async ({
  server,
  ftp,
  source,
  buoy,
}) => {
  const path = uploadLocalHour(ftp, "05");
  await server.runSync();
  ftp.writeFile(path, buildCsv([]));
  await changeOffset(server, source, 120);
  expect(await getUtcHours(server, buoy)).toEqual([5]);
});

test("keeps and reports the rows of a file that is gone", async ({ server, ftp, source, buoy }) => {
  uploadLocalHour(ftp, "05");
  await server.runSync();
  ftp.files.clear();
  await changeOffset(server, source, 120);

  expect(await getUtcHours(server, buoy)).toEqual([5]);
  expect(await server.getProblemGroups(source)).toMatchObject([{ kind: "outdated_time_zone" }]);
});

test("moved rows do not overwrite the rows of a file that is gone", async ({
  server,
  ftp,
  source,
  buoy,
}) => {
  const [oldestPath] = ["03", "04", "05"].map((hour) => uploadLocalHour(ftp, hour));
  await server.runSync();
  ftp.files.delete(`/${oldestPath}`);
  await changeOffset(server, source, 60);
  expect(await server.getTemperatures(buoy)).toEqual([3, 4, 5]);
});

test("correcting an offset that put rows in the future leaves no duplicates", async ({
  server,
  ftp,
  source,
  buoy,
}) => {
  for (const hour of ["04", "09", "10"]) uploadLocalHour(ftp, hour, { event: "START" });
  await server.runSync();
  await changeOffset(server, source, -300);
  await changeOffset(server, source, 120);

  expect(await getUtcHours(server, buoy)).toEqual([2, 7, 8]);
  await expectUndisturbedResult(server, ftp);
});
