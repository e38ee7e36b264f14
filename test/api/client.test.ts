import { createApiClient, readBody } from "@/api/client";
import { ConnectionError } from "@/api/errors";
import { SERVER_URL } from "../support/standIns";

const createClient = (fetch) => createApiClient({ serverUrl: SERVER_URL, accessToken: "" }, fetch);

test("an unchanged resource is revalidated instead of downloaded", async () => {
  const fetch = jest
    .fn()
    .mockResolvedValueOnce(
      new Response("[1]", { headers: { "Content-Type": "application/json", ETag: '"v1"' } }),
    )
    .mockResolvedValueOnce(new Response(null, { status: 304 }));
  const api = createClient(fetch);
  await api.GET("/buoys");

  expect(await readBody(api.GET("/buoys"))).toEqual([1]);
  expect(fetch.mock.lastCall[1].headers.get("If-None-Match")).toBe('"v1"');
});

test("a body that was cut off is a connection error", async () => {
  const api = createClient(async () => new Response('[{"id":'));
  await expect(api.GET("/buoys")).rejects.toThrow(ConnectionError);
});

test.each([
  ["a captive portal", 200],
  ["a reverse proxy without its upstream", 502],
])("the HTML of %s is a connection error", async (_name, status) => {
  const api = createClient(
    async () => new Response("<html>", { status, headers: { "Content-Type": "text/html" } }),
  );
  await expect(api.GET("/buoys")).rejects.toThrow(ConnectionError);
});
