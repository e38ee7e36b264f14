import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { readings, systemStartEvents } from "@/db/schema";
import { buildBuoyInput, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

test("a new buoy has the default intervals and no data", ({ buoy }) => {
  expect(buoy).toMatchObject({
    uploadIntervalMin: 20,
    offlineThresholdMin: 40,
    lastRecordAt: null,
    latestReading: null,
  });
});

test.for([
  ["code", ""],
  ["code", "b01"],
  ["code", "B 01"],
  ["code", "A".repeat(17)],
  ["name", " "],
  ["name", "Smith\0Point"],
  ["offlineThresholdMin", 15],
  ["sourceId", randomUUID()],
])("rejects an invalid %s (case %#)", async ([field, value], { server, source }) => {
  const error = await server.postBody("/buoys", buildBuoyInput(source, { [field]: value }));
  expect(Object.keys(error.fieldErrors)).toEqual([field]);
});

test("rejects a code that another buoy has", async ({ server, buoy }) => {
  const response = await server.sendRequest("POST", "/buoys", buoy);
  expect(response).toMatchObject({
    status: 409,
    body: { fieldErrors: { code: expect.any(String) } },
  });
});

test("stores SQL syntax in a name as text", async ({ server, source }) => {
  const name = "'); drop table buoys; --";
  const buoy = await server.postBody("/buoys", buildBuoyInput(source, { name }));
  expect((await server.getBuoy(buoy)).name).toBe(name);
});

test("updates a buoy", async ({ server, buoy }) => {
  await server.sendRequest("PUT", `/buoys/${buoy.id}`, { ...buoy, notes: "New sonde" });
  expect((await server.getBuoy(buoy)).notes).toBe("New sonde");
});

test("deleting a buoy deletes its readings and events", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ event: "START" }]);
  await server.runSync();
  await server.sendRequest("DELETE", `/buoys/${buoy.id}`);

  expect(await server.db.$count(readings)).toBe(0);
  expect(await server.db.$count(systemStartEvents)).toBe(0);
});

test("answers 404 for a deleted buoy", async ({ server, buoy }) => {
  await server.sendRequest("DELETE", `/buoys/${buoy.id}`);
  expect((await server.sendRequest("PUT", `/buoys/${buoy.id}`, buoy)).status).toBe(404);
});

test("answers an unchanged poll with 304", async ({ server }) => {
  const { headers } = await server.sendRequest("GET", "/buoys");
  const condition = { "If-None-Match": headers.get("ETag") };
  expect((await server.sendRequest("GET", "/buoys", undefined, condition)).status).toBe(304);
});

test("answers a poll after a change with the new list", async ({ server, buoy }) => {
  const { headers } = await server.sendRequest("GET", "/buoys");
  await server.sendRequest("DELETE", `/buoys/${buoy.id}`);
  const condition = { "If-None-Match": headers.get("ETag") };
  expect((await server.sendRequest("GET", "/buoys", undefined, condition)).body).toEqual([]);
});

test("lists a buoy without readings as it was created", async ({ server, buoy }) => {
  expect(await server.getBody("/buoys")).toEqual([buoy]);
});

test("lists a buoy with readings as an update returns it", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ health: "}{", event: "START" }]);
  await server.runSync();
  const input = { ...buoy, notes: 'Ends with "}' };
  const { body: updatedBuoy } = await server.sendRequest("PUT", `/buoys/${buoy.id}`, input);
  expect(await server.getBody("/buoys")).toEqual([updatedBuoy]);
});

test("lists a change that another replica made", async ({ server, createServer, buoy }) => {
  await server.getBody("/buoys");
  await createServer().sendRequest("PUT", `/buoys/${buoy.id}`, { ...buoy, name: "Tangier" });
  expect((await server.getBuoy(buoy)).name).toBe("Tangier");
});
