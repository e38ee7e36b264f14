import { gunzipSync } from "node:zlib";
import { expect } from "vitest";
import { buildBuoyInput } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const test = baseTest.extend({
  /** Makes the body of GET /buoys large enough to compress. */
  buoy: async ({ server, source }, provide) =>
    provide(await server.postBody("/buoys", buildBuoyInput(source, { notes: "µ".repeat(2000) }))),
});

function requestWithEncoding(server, path, encoding) {
  return server.app.request(path, { headers: { "Accept-Encoding": encoding } });
}

test("compresses a large JSON body", async ({ server, buoy }) => {
  const response = await requestWithEncoding(server, "/buoys", "br, gzip");
  expect(response.headers.get("Content-Encoding")).toBe("gzip");
  expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual([buoy]);
});

test.for(["identity", "gzip;q=0"])(
  "sends plain JSON for Accept-Encoding: %s",
  async (encoding, { server, buoy }) => {
    const response = await requestWithEncoding(server, "/buoys", encoding);
    expect(await response.json()).toEqual([buoy]);
  },
);

test("sends a small body uncompressed", async ({ server }) => {
  expect(await (await requestWithEncoding(server, "/buoys", "gzip")).json()).toEqual([]);
});

test("keeps the status of an error", async ({ server }) => {
  expect((await requestWithEncoding(server, "/unknown", "gzip")).status).toBe(404);
});
