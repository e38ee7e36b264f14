import { expect } from "vitest";
import { test } from "../support/fixtures";

test("the sync interval defaults to 10 minutes", async ({ server }) => {
  expect(await server.getBody("/settings")).toEqual({ syncIntervalMin: 10 });
});

test("stores a new sync interval", async ({ server }) => {
  await server.sendRequest("PUT", "/settings", { syncIntervalMin: 30 });
  expect(await server.getBody("/settings")).toEqual({ syncIntervalMin: 30 });
});

test.for([4, 61])("rejects an interval of %d minutes", async (syncIntervalMin, { server }) => {
  expect((await server.sendRequest("PUT", "/settings", { syncIntervalMin })).status).toBe(400);
});
