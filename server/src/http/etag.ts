import { hash } from "node:crypto";
import type { MiddlewareHandler } from "hono";
import { etag, RETAINED_304_HEADERS } from "hono/etag";

/** Without these, a browser rejects the 304 response. */
const CORS_HEADERS = ["access-control-allow-origin", "access-control-expose-headers"];

export function computeEtag(body: Uint8Array): string {
  return `W/"${hash("sha1", body)}"`;
}

/**
 * Answers 304 when If-None-Match equals the handler's ETag, or else the hash of the body. The tags
 * are weak, because the compressed and the uncompressed body share them.
 */
export function revalidateWithEtag(): MiddlewareHandler {
  return etag({ weak: true, retainedHeaders: [...RETAINED_304_HEADERS, ...CORS_HEADERS] });
}
