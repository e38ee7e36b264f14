import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { noop } from "es-toolkit";
import { expect, onTestFinished } from "vitest";
import { requestJson, waitUntilSynced } from "../../dev/apiClient";
import { startServerProcess } from "../../dev/processes";
import { expectUndisturbedResult } from "../support/databaseState";
import { buildBuoyInput, buildSourceInput, uploadArchive, uploadRows } from "../support/factories";
import { FakeFtpServer } from "../support/fakeFtpServer";
import { test as baseTest } from "../support/fixtures";

const FILE_COUNT = 300;

// These tests run the production entry point in child processes, with its real scheduler.
const test = baseTest.extend({
  startReplica: async ({ databaseUrl, server }, provide) => {
    server.now = new Date();
    const replicas = [];
    await provide(async () => {
      const replica = await startServerProcess({ DATABASE_URL: databaseUrl });
      replicas.push(replica);
      return replica;
    });
    await Promise.all(replicas.map((replica) => replica.stop("SIGKILL")));
  },

  /** A replica in the middle of an import, which stays slow until `ftp.overrides` is cleared. */
  importingReplica: async ({ startReplica, server, ftp, buoy }, provide) => {
    uploadArchive(ftp, FILE_COUNT);
    ftp.overrides.RETR = () => sleep(500, false);
    const replica = await startReplica();
    while ((await server.getReadings(buoy)).length === 0) await sleep(50);
    await provide(replica);
  },
});

async function finishImport(replica, ftp) {
  ftp.overrides = {};
  await waitUntilSynced(replica.url);
}

test.for(["SIGKILL", "SIGTERM"])(
  "a restart after %s completes the import",
  async (signal, { importingReplica, startReplica, server, ftp }) => {
    await importingReplica.stop(signal);
    await finishImport(await startReplica(), ftp);
    await expectUndisturbedResult(server, ftp);
  },
);

test("a restart does not download committed files again", async ({
  importingReplica,
  startReplica,
  server,
  ftp,
  buoy,
}) => {
  await importingReplica.stop("SIGKILL");
  const [{ sourceFile }] = await server.getReadings(buoy);
  ftp.commands = [];
  await finishImport(await startReplica(), ftp);
  expect(ftp.getArguments("RETR")).not.toContain(`/${sourceFile}`);
});

test("SIGTERM during an import exits with status 0", async ({ importingReplica }) => {
  await importingReplica.stop("SIGTERM");
  expect(importingReplica.child.exitCode).toBe(0);
});

test("the import completes after its database connections drop", async ({
  importingReplica,
  server,
  ftp,
}) => {
  await server.db.execute(sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'neritic'
      and pid <> pg_backend_pid()`);
  await finishImport(importingReplica, ftp);
  await expectUndisturbedResult(server, ftp);
});

test("two replicas import each file once", async ({
  importingReplica,
  startReplica,
  server,
  ftp,
}) => {
  await startReplica();
  await finishImport(importingReplica, ftp);

  expect(ftp.getArguments("RETR")).toHaveLength(FILE_COUNT);
  await expectUndisturbedResult(server, ftp);
});

test("a buoy that is deleted during a sync and added again is complete", async ({
  importingReplica,
  server,
  ftp,
  buoy,
}) => {
  await server.sendRequest("DELETE", `/buoys/${buoy.id}`);
  await server.postBody("/buoys", buoy);
  await finishImport(importingReplica, ftp);
  await expectUndisturbedResult(server, ftp);
});

test("a buoy that is added after its files is complete", async ({ server, ftp, source }) => {
  uploadArchive(ftp, 30);
  await server.runSync();
  await server.postBody("/buoys", buildBuoyInput(source));
  await server.syncDueSources();
  await expectUndisturbedResult(server, ftp);
});

test("a long import shows its progress", async ({ importingReplica }) => {
  const getProgress = async () =>
    (await requestJson(`${importingReplica.url}/sources`))[0].syncProgress;
  await expect.poll(async () => (await getProgress()).importedFileCount).toBeGreaterThan(0);
  expect((await getProgress()).totalFileCount).toBe(FILE_COUNT);
});

test("a fresh upload does not wait for a long import", async ({
  importingReplica,
  server,
  ftp,
  buoy,
}) => {
  const timestamp = server.now.toISOString();
  uploadRows(ftp, [{ timestamp }]);
  await requestJson(`${importingReplica.url}/sync`, {});

  await expect.poll(async () => (await server.getBuoy(buoy)).lastRecordAt).toBe(timestamp);
  expect((await server.getReadings(buoy)).length).toBeLessThan(FILE_COUNT);
});

test("a source that does not answer delays no other", async ({
  startReplica,
  server,
  ftp,
  buoy,
}) => {
  const silentFtp = new FakeFtpServer();
  silentFtp.overrides.USER = noop;
  await silentFtp.start();
  onTestFinished(() => silentFtp.stop());
  const silentSource = await server.postBody("/sources", buildSourceInput(silentFtp));
  uploadRows(ftp, [{}]);
  await startReplica();

  await expect.poll(() => server.getReadings(buoy)).toHaveLength(1);
  expect((await server.getSource(silentSource)).lastSyncStatus).toBeNull();
});

test("a write that keeps failing ends as a source error", async ({
  startReplica,
  server,
  ftp,
  buoy,
}) => {
  await server.db.execute(sql`alter table readings add check (health <> 'UNSTORABLE')`);
  uploadRows(ftp, [{ health: "UNSTORABLE" }]);
  const [source] = await waitUntilSynced((await startReplica()).url);
  expect(source).toMatchObject({ id: buoy.sourceId, lastError: expect.stringMatching(/store/) });
});
