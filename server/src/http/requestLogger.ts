import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

/** Logs no header, query string or body. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    logger.info(
      { method: c.req.method, path: c.req.path, status: c.res.status, durationMs },
      "Request completed",
    );
  };
}
