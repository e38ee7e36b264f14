import { expect } from "vitest";
import { buildSourceInput, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

const testConnection = (server, ftp, overrides) =>
  server.postBody("/sources/test", buildSourceInput(ftp, overrides));

test("reports the buoy codes that it finds", async ({ server, ftp }) => {
  uploadRows(ftp, [{}], { code: "B02" });
  uploadRows(ftp, [{ timestamp: "2026-02-01T10:00:00Z" }], { code: "b01" });
  expect(await testConnection(server, ftp)).toMatchObject({ status: "ok", codes: ["B01", "B02"] });
});

test("a wrong password is auth_failed", async ({ server, ftp }) => {
  expect((await testConnection(server, ftp, { password: "wrong" })).status).toBe("auth_failed");
});

test.for([
  [{ basePath: "/missing" }, /base path/],
  [{ useTls: true }, /doesn’t offer TLS/],
])("%j is unreachable, with its own message", async ([input, expectedMessage], { server, ftp }) => {
  expect(await testConnection(server, ftp, input)).toMatchObject({
    status: "unreachable",
    message: expect.stringMatching(expectedMessage),
  });
});

test("a denied date directory does not fail the test", async ({ server, ftp }) => {
  uploadRows(ftp, [{}]);
  ftp.overrides.CWD = (session, path) => path === "/2026" && session.reply("550 Denied");
  expect((await testConnection(server, ftp)).status).toBe("ok");
});

test("a stopped server is unreachable", async ({ server, ftp }) => {
  ftp.stop();
  expect((await testConnection(server, ftp)).status).toBe("unreachable");
});

test("does not echo the reply of another protocol", async ({ createServer, ftp }) => {
  ftp.greeting = "554 internal-mail-host ESMTP";
  const { message } = await testConnection(createServer(), ftp);
  expect(message).toBe("The server at this host and port didn’t answer as an FTP server.");
});

test("stores the result for a saved, unchanged source", async ({ server, ftp }) => {
  const source = await server.postBody("/sources", buildSourceInput(ftp, { password: "wrong" }));
  await testConnection(server, ftp, { sourceId: source.id, password: undefined });
  expect((await server.getSource(source)).lastSyncStatus).toBe("auth_failed");
});

test("stores nothing for an edited source", async ({ server, ftp, source }) => {
  await testConnection(server, ftp, { sourceId: source.id, password: "wrong" });
  expect((await server.getSource(source)).lastSyncStatus).toBeNull();
});

test("does not send the stored password to another host", async ({ server, ftp, source }) => {
  await testConnection(server, ftp, { sourceId: source.id, host: "localhost", password: "" });
  expect(ftp.commands).toEqual([]);
});

test("allows 30 tests a minute", async ({ server, ftp }) => {
  for (let count = 0; count < 30; count++) await testConnection(server, ftp);
  expect((await testConnection(server, ftp)).code).toBe("rate_limited");
});
