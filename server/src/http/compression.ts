import { gzipSync } from "node:zlib";
import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

/** A smaller body fits in one TCP segment. */
const MIN_COMPRESSIBLE_BYTES = 1024;
/** Takes half the time of the default level, for 5–15% more bytes. */
const JSON_GZIP_LEVEL = 4;

export function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/**
 * Compresses a JSON body in one call, which takes less time than serializing it. Hono's `compress`
 * streams every body through the thread pool, which adds about 5 ms to each request.
 */
export function compressJson(): MiddlewareHandler {
  return async (c, next) => {
    await next();
    const { status, headers } = c.res;
    headers.append("Vary", "Accept-Encoding");
    if (headers.get("Content-Type") !== "application/json" || !acceptsGzip(c)) return;

    let body: Uint8Array = new Uint8Array(await c.res.arrayBuffer());
    if (body.length >= MIN_COMPRESSIBLE_BYTES) {
      body = gzipSync(body, { level: JSON_GZIP_LEVEL });
      c.res.headers.set("Content-Encoding", "gzip");
    }
    const response = new Response(body, { status, headers: c.res.headers });
    // Without the reset, Hono converts the new body to a stream to merge the previous headers.
    c.res = undefined;
    c.res = response;
  };
}
