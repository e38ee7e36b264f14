import { gunzipSync } from "node:zlib";
import { describe, expect } from "vitest";
import { insertSeries } from "../support/factories";
import { test } from "../support/fixtures";

function requestWithEncoding(server, path, encoding) {
  return server.app.request(path, { headers: { "Accept-Encoding": encoding } });
}

describe.for(["/buoys", "/buoys/:id/readings"])("GET %s", (route) => {
  async function preparePath(server, buoy) {
    await insertSeries(server, buoy, "healthCode", Array(20).fill("µ"));
    return route.replace(":id", buoy.id);
  }

  test("is compressed when the client accepts gzip", async ({ server, buoy }) => {
    const path = await preparePath(server, buoy);
    const response = await requestWithEncoding(server, path, "br, gzip");
    expect(response.headers.get("Content-Encoding")).toBe("gzip");
    expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual(
      await server.getBody(path),
    );
  });

  test.for(["identity", "gzip;q=0"])("is plain for %s", async (encoding, { server, buoy }) => {
    const path = await preparePath(server, buoy);
    const response = await requestWithEncoding(server, path, encoding);
    expect(await response.json()).toEqual(await server.getBody(path));
  });
});

test("sends a small body uncompressed", async ({ server }) => {
  expect(await (await requestWithEncoding(server, "/sources", "gzip")).json()).toEqual([]);
});

test("keeps the status of an error", async ({ server }) => {
  expect((await requestWithEncoding(server, "/unknown", "gzip")).status).toBe(404);
});
