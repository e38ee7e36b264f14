import { sql } from "drizzle-orm";
import { test as baseTest } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../dev/database";
import { buildBuoyInput, buildSourceInput } from "./factories";
import { FakeFtpServer } from "./fakeFtpServer";
import { TestServer } from "./testServer";

/** Each test file has its own database, which is emptied after each test. */
export const test = baseTest.extend({
  databaseUrl: [
    async ({}, provide) => {
      const databaseUrl = await createTemporaryDatabase();
      await provide(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: "file" },
  ],

  /** Creates a replica with its own environment variables. */
  createServer: async ({ databaseUrl }, provide) => {
    const servers = [];
    await provide((environment) => {
      servers.push(new TestServer(databaseUrl, environment));
      return servers.at(-1);
    });
    await servers[0]?.db.execute(sql`delete from buoys; delete from sources; delete from settings`);
    await Promise.all(servers.map((server) => server.context.closePools()));
  },

  server: ({ createServer }, provide) => provide(createServer()),

  ftp: async ({}, provide) => {
    const ftp = new FakeFtpServer();
    await ftp.start();
    await provide(ftp);
    ftp.stop();
  },

  source: async ({ server, ftp }, provide) =>
    provide(await server.postBody("/sources", buildSourceInput(ftp))),

  buoy: async ({ server, source }, provide) =>
    provide(await server.postBody("/buoys", buildBuoyInput(source))),
});
