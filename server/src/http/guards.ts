import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { timingSafeEqual } from "hono/utils/buffer";
import ipaddr from "ipaddr.js";
import { RequestError } from "@/errors";

const MAX_BODY_KB = 64;
const LOCAL_DOMAIN_PATTERN = /\.(localhost|local|internal|home\.arpa)$/;

export function limitBodySize(): MiddlewareHandler {
  return bodyLimit({
    maxSize: MAX_BODY_KB * 1024,
    onError: () => {
      throw new RequestError("payload_too_large", `The request is larger than ${MAX_BODY_KB} KB.`);
    },
  });
}

export function requireToken(apiToken: string): MiddlewareHandler {
  return async (c, next) => {
    if (!(await timingSafeEqual(c.req.header("Authorization") ?? "", `Bearer ${apiToken}`))) {
      c.header("WWW-Authenticate", "Bearer");
      throw new RequestError("unauthorized", "This server needs a valid access token.");
    }
    await next();
  };
}

/** Browsers add these headers to requests from a web page. The phone app sends neither. */
export function rejectWebPages(allowedOrigins: string[]): MiddlewareHandler {
  return async (c, next) => {
    const origin = c.req.header("Origin");
    const fetchSite = c.req.header("Sec-Fetch-Site") ?? "none";
    const isAllowed = origin === undefined ? fetchSite === "none" : allowedOrigins.includes(origin);
    if (!isAllowed) throw new RequestError("forbidden", "Web pages can’t use this server.");
    await next();
  };
}

/** True for a host name that public DNS cannot serve. IPv6 literals contain no dot. */
function isLocalHostName(hostName: string): boolean {
  return !hostName.includes(".") || ipaddr.isValid(hostName) || LOCAL_DOMAIN_PATTERN.test(hostName);
}

/** Blocks DNS rebinding, where a page's own host name is made to resolve to this server. */
export function rejectUnknownHosts(allowedHosts: string[]): MiddlewareHandler {
  return async (c, next) => {
    const { hostname } = new URL(c.req.url);
    if (!isLocalHostName(hostname) && !allowedHosts.includes(hostname)) {
      throw new RequestError(
        "forbidden",
        `This server doesn’t answer to ${hostname}. Add that name to ALLOWED_HOSTS, or set API_TOKEN.`,
      );
    }
    await next();
  };
}
