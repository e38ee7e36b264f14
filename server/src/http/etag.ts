import { hash } from "node:crypto";
import type { MiddlewareHandler } from "hono";
import { etag, RETAINED_304_HEADERS } from "hono/etag";

/** Without these, a browser rejects the 304 response. */
const CORS_HEADERS = ["access-control-allow-origin", "access-control-expose-headers"];

/** Answers 304 when If-None-Match equals the hash of the response body. */
export function revalidateWithEtag(): MiddlewareHandler {
  return etag({
    // The compressed and the uncompressed body share the tag.
    weak: true,
    retainedHeaders: [...RETAINED_304_HEADERS, ...CORS_HEADERS],
    // The default digest waits for the thread pool once per 256 KB.
    generateDigest: (body) => new Uint8Array(hash("sha1", body, "buffer")).buffer,
  });
}
