import { buildBuoy, buildSource, TREND } from "./factories";

const DEFAULT_REPLIES = {
  "GET /buoys": [buildBuoy()],
  "GET /sources": [buildSource()],
  "GET /settings": { syncIntervalMin: 10 },
  "GET /alerts": [],
  "GET /buoys/*/annotations": [],
  "GET /buoys/*/system-starts": [],
  "GET /buoys/*/alert-rules": { limits: [], geofence: null },
  "GET /buoys/*/trajectory": { segments: [] },
  "GET /buoys/*/trend": TREND,
  "GET /sources/*/import-report": {
    fileCount: 1,
    rowsImported: 3,
    rowsRejected: 0,
    problemGroups: [],
  },
  "GET /export/summary": { rowCount: 3, hasExclusions: false },
  "POST /sync": { sourceCount: 1 },
};

function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

export function replyWithError(status, body) {
  return () => createJsonResponse(body, status);
}

export function delayUntilAborted({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

/** Answers each route with canned JSON, or with the result of a function of the request. */
export class FakeApi {
  requests = [];
  isReachable = true;

  constructor(replies) {
    this.replies = { ...DEFAULT_REPLIES, ...replies };
  }

  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  fetch = async (url, { method, headers, body, signal }) => {
    if (!this.isReachable) throw new TypeError("Network request failed");
    const { origin, pathname, searchParams } = new URL(url);
    // Only ids contain digits.
    const route = `${method} ${pathname.replace(/[^/]*\d[^/]*/g, "*")}`;
    const query = Object.fromEntries(searchParams);
    const request = {
      route,
      origin,
      pathname,
      query,
      headers,
      signal,
      body: JSON.parse(body ?? "null"),
    };
    this.requests.push(request);

    const reply = this.replies[route] ?? replyWithError(404, { code: "not_found", message: route });
    const result = typeof reply === "function" ? await reply(request) : reply;
    return result instanceof Response ? result : createJsonResponse(result);
  };
}
