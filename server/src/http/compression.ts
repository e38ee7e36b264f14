import { gzipSync } from "node:zlib";
import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

/** A smaller body fits in one TCP segment. */
const MIN_COMPRESSIBLE_BYTES = 1024;
/** Takes half the time of the default level, for 5–17% more bytes. */
const JSON_GZIP_LEVEL = 4;

export function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/** Blocks the thread for about 10 ms per megabyte. */
export function gzipJson(json: Uint8Array): Uint8Array<ArrayBuffer> {
  return gzipSync(json, { level: JSON_GZIP_LEVEL });
}

/** Hono's `compress` streams every body through the thread pool, which delays each request. */
export function compressJsonResponses(): MiddlewareHandler {
  return async (c, next) => {
    await next();
    c.res.headers.append("Vary", "Accept-Encoding");
    const { status, headers } = c.res;
    const isPlainJson =
      headers.get("Content-Type") === "application/json" && !headers.has("Content-Encoding");
    if (!isPlainJson || !acceptsGzip(c)) return;

    const json = new Uint8Array(await c.res.arrayBuffer());
    const isCompressible = json.length >= MIN_COMPRESSIBLE_BYTES;
    // Without the reset, Hono converts the new body to a stream to merge the previous headers.
    c.res = undefined;
    c.res = new Response(isCompressible ? gzipJson(json) : json, { status, headers });
    if (isCompressible) c.res.headers.set("Content-Encoding", "gzip");
  };
}
