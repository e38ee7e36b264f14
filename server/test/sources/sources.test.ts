import { expect } from "vitest";
import { sources } from "@/db/schema";
import { FTP_LOGIN } from "../../dev/ftpStandIn";
import { buildSourceInput, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

test("a new source has no status and a pending sync", ({ source }) => {
  expect(source).toMatchObject({
    lastSyncAt: null,
    lastSyncStatus: null,
    syncProgress: { importedFileCount: 0, totalFileCount: 0 },
  });
});

test("applies the defaults to omitted fields", async ({ server }) => {
  const source = await server.postBody("/sources", { host: "localhost", username: "lab" });
  expect(source).toMatchObject({ label: "localhost", port: 21, useTls: true, utcOffsetMin: 0 });
});

test("never returns the password", async ({ server, source }) => {
  const responseText = JSON.stringify([source, await server.getBody("/sources")]);
  expect(responseText).not.toMatch(new RegExp(`password|${FTP_LOGIN.password}`, "i"));
});

test("stores the password encrypted", async ({ server, source }) => {
  const [row] = await server.db.select().from(sources);
  expect(row.id).toBe(source.id);
  expect(Buffer.from(row.passwordRef, "base64").includes(FTP_LOGIN.password)).toBe(false);
});

test.for([
  ["host", ""],
  ["host", "ftp://localhost"],
  ["username", " "],
  ["port", 70_000],
  ["username", "lab\r\nDELE file"],
  ["password", "secret\nDELE file"],
  ["basePath", "/buoys\r\nDELE file"],
])("rejects %s = %j", async ([field, value], { server, ftp }) => {
  const error = await server.postBody("/sources", buildSourceInput(ftp, { [field]: value }));
  expect(Object.keys(error.fieldErrors)).toEqual([field]);
});

test("a blank password on edit keeps the stored one", async ({ server, source }) => {
  await server.sendRequest("PUT", `/sources/${source.id}`, { ...source, password: "" });
  await server.syncDueSources();
  expect((await server.getSource(source)).lastSyncStatus).toBe("ok");
});

test.for([{ host: "localhost" }, { port: 2121 }, { username: "other" }, { useTls: true }])(
  "changing %j requires the password",
  async (change, { server, source }) => {
    const { body } = await server.sendRequest("PUT", `/sources/${source.id}`, {
      ...source,
      ...change,
    });
    expect(body.fieldErrors).toHaveProperty("password");
  },
);

test("deletes a source without buoys", async ({ server, source }) => {
  await server.sendRequest("DELETE", `/sources/${source.id}`);
  expect(await server.getBody("/sources")).toEqual([]);
});

test("refuses to delete a source that a buoy uses", async ({ server, buoy }) => {
  expect((await server.sendRequest("DELETE", `/sources/${buoy.sourceId}`)).status).toBe(409);
});

test("lists the codes on the server that no buoy uses", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{}], { code: buoy.code });
  uploadRows(ftp, [{}], { code: "B02" });
  await server.runSync();
  expect(await server.getBody("/sources")).toMatchObject([{ unassignedCodes: ["B02"] }]);
});

test("a wrong ENCRYPTION_KEY is named in the source's error", async ({ createServer, source }) => {
  const server = createServer({ ENCRYPTION_KEY: "00".repeat(32) });
  await server.runSync();
  expect(await server.getSource(source)).toMatchObject({
    lastSyncStatus: "unreachable",
    lastError: expect.stringContaining("ENCRYPTION_KEY"),
  });
});
