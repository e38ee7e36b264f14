import { describe, expect } from "vitest";
import { expectUndisturbedResult } from "../support/databaseState";
import {
  buildBuoyInput,
  buildCsv,
  buildTimestamps,
  uploadArchive,
  uploadRows,
} from "../support/factories";
import { handleOnce } from "../support/fakeFtpServer";
import { test } from "../support/fixtures";

const PARTIAL_CONTENT = buildCsv([{}]).slice(0, 120);

const TRANSFER_FAULTS = {
  "a connection dropped between files": (session) => session.socket.destroy(),
  "a connection dropped inside a file": async (session) => {
    (await session.startTransfer()).end(PARTIAL_CONTENT);
    session.socket.destroy();
  },
  "a short transfer confirmed with 226": (session) => session.transfer(PARTIAL_CONTENT),
  "a stalled transfer": async (session) => (await session.startTransfer()).write(PARTIAL_CONTENT),
  "a trickling transfer": async (session) => {
    const dataSocket = await session.startTransfer();
    const timer = setInterval(() => dataSocket.write(" "), 100);
    session.socket.on("close", () => clearInterval(timer));
  },
};

test.for(Object.entries(TRANSFER_FAULTS))(
  "one sync recovers from %s",
  async ([, injectFault], { createServer, server, ftp, buoy }) => {
    const paths = uploadArchive(ftp, 10, { code: buoy.code });
    ftp.overrides.RETR = handleOnce(injectFault, (path) => path.endsWith(paths[5]));
    await createServer({ FTP_TIMEOUT_MS: "1000" }).runSync();
    await expectUndisturbedResult(server, ftp);
  },
);

test("the next sync retries a failed file outside the recent dates", async ({
  server,
  ftp,
  buoy,
}) => {
  const [oldestPath] = uploadArchive(ftp, 20, { code: buoy.code });
  ftp.overrides.RETR = (session, path) => path.endsWith(oldestPath) && session.reply("550 Denied");
  await server.runSync();
  ftp.overrides = {};
  await server.runSync();
  await expectUndisturbedResult(server, ftp);
});

test("a stalled file delays no other", async ({ server, ftp, buoy }) => {
  uploadArchive(ftp, 10);
  let stalledSession;
  ftp.overrides.RETR = handleOnce((session) => (stalledSession = session));
  const sync = server.runSync();

  await expect.poll(() => server.getReadings(buoy)).toHaveLength(9);
  stalledSession.socket.destroy();
  await sync;
});

test("a file that is read while it grows ends complete", async ({ server, ftp, buoy }) => {
  const content = buildCsv([{ timestamp: "2026-02-03T10:00:00Z" }, { event: "START" }]);
  for (const missingLength of [content.length, 200, 14, 3, 0]) {
    const uploadedContent = content.slice(0, content.length - missingLength);
    ftp.writeFile(`2026/02/03/${buoy.code}_20260203_1020.csv`, uploadedContent);
    await server.runSync();
  }
  await expectUndisturbedResult(server, ftp);
});

describe("a five-day backlog, while another buoy keeps uploading", () => {
  const BACKLOG_DAYS = buildTimestamps("2026-01-29T12:00:00Z", 5, 24 * 60);

  test.for([
    ["oldest first", BACKLOG_DAYS],
    ["newest first", BACKLOG_DAYS.toReversed()],
  ])("is imported %s", async ([, timestamps], { server, ftp, source, buoy }) => {
    await server.postBody("/buoys", buildBuoyInput(source, { code: "B02" }));
    await server.runSync();
    for (const timestamp of timestamps) {
      server.advanceClock(20);
      uploadRows(ftp, [{ timestamp: server.now.toISOString() }], { code: "B02" });
      uploadRows(ftp, [{ timestamp }], { code: buoy.code });
      await server.syncDueSources();
    }
    await expectUndisturbedResult(server, ftp);
  });
});

describe("connections", () => {
  test.for([
    [10, 2],
    [300, 12],
  ])("%d files use %d connections", async ([fileCount, expectedCount], { server, ftp, buoy }) => {
    uploadArchive(ftp, fileCount, { code: buoy.code });
    await server.runSync();
    expect(ftp.peakConnectionCount).toBe(expectedCount);
  });

  test("half of a limited server's slots stay free for uploads", async ({ server, ftp, buoy }) => {
    const paths = uploadArchive(ftp, 300);
    ftp.connectionLimit = 6;
    let connectionCount;
    ftp.overrides.RETR = (_session, path) => {
      if (path.endsWith(paths[100])) connectionCount = ftp.sockets.size;
      return false;
    };
    await server.runSync();

    expect(connectionCount).toBe(3);
    expect(await server.getReadings(buoy)).toHaveLength(300);
  });
});
