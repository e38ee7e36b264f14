import { ApiError, ConnectionError } from "@/api/errors";
import type { ErrorBody } from "@/api/types";

const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** The timeout covers the body too, which can stall on a weak signal. */
async function fetchJsonText(fetch: Fetch, request: Request) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    const text = await response.text();
    // Rejects the HTML of a captive portal or a reverse proxy, and a body that was cut off, which
    // Android reports as complete.
    if (response.status !== 204 && response.status !== 304) JSON.parse(text);
    return { response, text };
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

    const { response, text } = await fetchJsonText(fetch, request);
    if (response.status === 304 && cachedBody) return new Response(cachedBody.text);
    if (response.status === 204) return new Response(null, { status: 204 });
    if (!response.ok) throw new ApiError(JSON.parse(text) as ErrorBody);

    const etag = response.headers.get("ETag");
    if (etag) cachedBodiesByUrl.set(request.url, { etag, text });
    return new Response(text);
  };
}
