import { test as baseTest, expect } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { buildStorageState, startSandbox } from "./sandbox";

/** Each test has its own server, database, FTP server and webhook receiver. */
export const test = baseTest.extend({
  webhook: async ({}, provide) => {
    const payloads = [];
    const server = createServer(async (request, response) => {
      payloads.push(await json(request));
      response.end();
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    await provide({ url: `http://127.0.0.1:${server.address().port}`, payloads });
    server.close();
  },

  sandbox: async ({ baseURL, webhook }, provide) => {
    const sandbox = await startSandbox(["--origin", baseURL, "--webhook", webhook.url]);
    await provide(sandbox);
    await sandbox.stop();
  },

  storageState: ({ baseURL, sandbox }, provide) =>
    provide(buildStorageState(baseURL, sandbox.apiUrl)),

  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.message));
    page.on("dialog", (dialog) => dialog.accept());
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
