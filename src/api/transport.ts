import { ApiError, ConnectionError } from "@/api/errors";
import type { ErrorBody } from "@/api/types";

export const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** The timeout covers the body too, which can stall on a weak signal. */
async function fetchText(fetch: Fetch, request: Request) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch {
    throw controller.signal.aborted
      ? new ConnectionError("The server didn’t answer within 15 seconds.")
      : new ConnectionError();
  } finally {
    clearTimeout(timer);
  }
}

/** Sends requests with a timeout and ETag revalidation. Throws for every unsuccessful response. */
export function createTransport(fetch: Fetch) {
  const cachedBodiesByUrl = new Map<string, { etag: string; text: string }>();

  return async function sendRequest(request: Request): Promise<Response> {
    const cachedBody = request.method === "GET" ? cachedBodiesByUrl.get(request.url) : undefined;
    if (cachedBody) request.headers.set("If-None-Match", cachedBody.etag);

    const { response, text } = await fetchText(fetch, request);
    if (response.status === 304 && cachedBody) return new Response(cachedBody.text);
    if (response.status === 204) return new Response(null, { status: 204 });
    // HTML comes from a captive portal, or from a reverse proxy whose upstream is down.
    if (!response.headers.get("Content-Type")?.includes("json")) throw new ConnectionError();
    if (!response.ok) throw new ApiError(JSON.parse(text) as ErrorBody);

    const etag = response.headers.get("ETag");
    if (etag) cachedBodiesByUrl.set(request.url, { etag, text });
    return new Response(text);
  };
}
