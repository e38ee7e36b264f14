import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";
import { buildSourceInput } from "../support/factories";
import { test } from "../support/fixtures";

const API_TOKEN = "token-for-the-guard-tests";

describe("without API_TOKEN", () => {
  test.for([
    { Origin: "https://example.org" },
    { Origin: "null" },
    { "Sec-Fetch-Site": "cross-site" },
  ])("rejects a web page's request with %j", async (headers, { server }) => {
    const response = await server.sendRequest("POST", "/sync", undefined, headers);
    expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
  });

  test("rejects a public host name, as used in DNS rebinding", async ({ server }) => {
    const response = await server.sendRequest("GET", "http://rebind.example.org/buoys");
    expect(response.status).toBe(403);
  });

  test.for(["192.168.1.20", "[::1]", "labserver", "labserver.local"])(
    "accepts the Host header %s",
    async (host, { server }) => {
      expect((await server.sendRequest("GET", `http://${host}:3000/buoys`)).status).toBe(200);
    },
  );

  test("accepts a host name from ALLOWED_HOSTS", async ({ createServer }) => {
    const server = createServer({ ALLOWED_HOSTS: "buoys.example.org" });
    expect((await server.sendRequest("GET", "http://buoys.example.org/buoys")).status).toBe(200);
  });
});

describe("with API_TOKEN", () => {
  test.for([
    [undefined, 401],
    ["Bearer wrong", 401],
    [`Bearer ${API_TOKEN}`, 200],
  ])("answers Authorization: %s with %d", async ([header, expectedStatus], { createServer }) => {
    const headers = header ? { Authorization: header } : {};
    const response = await createServer({ API_TOKEN }).sendRequest(
      "GET",
      "/buoys",
      undefined,
      headers,
    );
    expect(response.status).toBe(expectedStatus);
  });

  test("serves the health check without the token", async ({ createServer }) => {
    expect(await createServer({ API_TOKEN }).getBody("/health")).toEqual({ status: "ok" });
  });

  test("logs neither the token nor a password", async ({ createServer, ftp }) => {
    const server = createServer({ API_TOKEN });
    const input = buildSourceInput(ftp);
    await server.sendRequest("POST", "/sources", input, { Authorization: `Bearer ${API_TOKEN}` });
    await server.syncDueSources();

    expect(server.logLines).not.toHaveLength(0);
    expect(server.logLines.join()).not.toMatch(new RegExp(`${API_TOKEN}|${input.password}`));
  });
});

describe("errors", () => {
  test("names the limit when a body is too large", async ({ server }) => {
    const response = await server.sendRequest("POST", "/buoys", { notes: "x".repeat(70_000) });
    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringMatching("64 KB") },
    });
  });

  test("answers malformed JSON with the error shape", async ({ server }) => {
    const response = await server.sendRequest("POST", "/buoys", "{");
    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });

  test("answers an unknown path with the error shape", async ({ server }) => {
    const response = await server.sendRequest("GET", "/unknown");
    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  test("hides the cause of an unexpected error", async ({ server }) => {
    await server.db.execute(sql`alter table alerts rename to hidden_alerts`);
    const response = await server.sendRequest("GET", "/alerts");
    await server.db.execute(sql`alter table hidden_alerts rename to alerts`);

    expect(response.body).toEqual({
      code: "internal",
      message: "Something went wrong on the server. Try again.",
    });
  });

  test("limits the duration of a statement", async ({ server }) => {
    const { rows } = await server.db.execute(sql`show statement_timeout`);
    expect(rows).toEqual([{ statement_timeout: "15s" }]);
  });
});
