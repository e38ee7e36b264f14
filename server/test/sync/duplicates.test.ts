import fc from "fast-check";
import { expect } from "vitest";
import { expectUndisturbedResult, recreateBuoys } from "../support/databaseState";
import {
  buildBuoyInput,
  buildCsv,
  buildTimestamps,
  CSV_HEADER,
  HEADER_WITHOUT_EVENT,
  uploadRows,
} from "../support/factories";
import { test } from "../support/fixtures";

const EARLIER_UPLOAD = [[{ temp_c: 1, event: "START" }], { uploadAt: "2026-02-03T10:20:00Z" }];
const LATER_UPLOAD = [[{ temp_c: 2 }], { uploadAt: "2026-02-03T10:25:00Z" }];
const ARRIVAL_ORDERS = [
  ["in order", [EARLIER_UPLOAD, LATER_UPLOAD]],
  ["in reverse order", [LATER_UPLOAD, EARLIER_UPLOAD]],
];

async function syncAfterEachUpload(server, ftp, uploads) {
  for (const [rows, options] of uploads) {
    uploadRows(ftp, rows, options);
    await server.runSync();
  }
}

test("does not download an unchanged file again", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{}], { code: buoy.code });
  await server.runSync();
  await server.runSync();
  expect(ftp.getArguments("RETR")).toHaveLength(1);
});

test("a changed file of the same size updates its rows", async ({ server, ftp, buoy }) => {
  await syncAfterEachUpload(server, ftp, [[[{ temp_c: 1 }]], [[{ temp_c: 2 }]]]);
  expect(await server.getTemperatures(buoy)).toEqual([2]);
});

test("the later line wins within a file", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 1 }, { temp_c: 2 }]);
  await server.runSync();
  expect(await server.getTemperatures(buoy)).toEqual([2]);
});

test.for(ARRIVAL_ORDERS)(
  "the later file name wins %s",
  async ([, uploads], { server, ftp, buoy }) => {
    await syncAfterEachUpload(server, ftp, uploads);
    expect(await server.getTemperatures(buoy)).toEqual([2]);
  },
);

test.for(ARRIVAL_ORDERS)(
  "a superseded row's START survives %s",
  async ([, uploads], { server, ftp, buoy }) => {
    await syncAfterEachUpload(server, ftp, uploads);
    expect(await server.getBody(`/buoys/${buoy.id}/system-starts`)).toMatchObject([
      { ts: "2026-02-03T10:20:00.000Z", kind: "reboot" },
    ]);
  },
);

test("a file that shrinks deletes no readings", async ({ server, ftp, buoy }) => {
  const path = uploadRows(ftp, [{ timestamp: "2026-02-03T10:00:00Z", temp_c: 1 }, { temp_c: 2 }]);
  await server.runSync();
  ftp.writeFile(path, buildCsv([{ temp_c: 2 }]));
  await server.runSync();
  expect(await server.getTemperatures(buoy)).toEqual([1, 2]);
});

test("a file that vanishes deletes no readings", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ temp_c: 1 }]);
  await server.runSync();
  ftp.files.clear();
  await server.runSync({ rescan: true });
  expect(await server.getTemperatures(buoy)).toEqual([1]);
});

test("any arrival order and repetition gives the same data", async ({ server, ftp, source }) => {
  const times = buildTimestamps("2026-02-03T00:00:00Z", 8, 45);
  const row = fc.record({
    timestamp: fc.constantFrom(...times),
    temp_c: fc.constantFrom(1, 2, 99, ""),
    lat: fc.constantFrom(37.8, 37.801, ""),
    event: fc.constantFrom("", "", "START", "DEPLOY"),
  });
  const upload = fc.tuple(
    fc.array(row, { minLength: 1, maxLength: 4 }),
    fc.record({
      uploadAt: fc.constantFrom(...times),
      header: fc.constantFrom(CSV_HEADER, HEADER_WITHOUT_EVENT),
    }),
  );
  const arrivals = fc
    .uniqueArray(upload, { minLength: 2, maxLength: 5, selector: ([, { uploadAt }]) => uploadAt })
    .chain((uploads) => fc.shuffledSubarray([...uploads, ...uploads], { minLength: 3 }));

  await server.postBody("/buoys", buildBuoyInput(source));
  await fc.assert(
    fc.asyncProperty(arrivals, async (uploads) => {
      ftp.files.clear();
      await recreateBuoys(server);
      await syncAfterEachUpload(server, ftp, uploads);
      await expectUndisturbedResult(server, ftp);
    }),
    { seed: 1, numRuns: 25 },
  );
});
