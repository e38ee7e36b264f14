import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { Logger } from "pino";
import { RequestError, type ErrorCode } from "@/errors";

const STATUS_BY_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

function normalizeError(error: Error): RequestError {
  if (error instanceof RequestError) return error;
  // Hono's validator throws this for malformed JSON and for an unsupported media type.
  if (error instanceof HTTPException && error.status < 500) {
    return new RequestError("invalid_request", "The request body must be valid application/json.");
  }
  return new RequestError("internal", "Something went wrong on the server. Try again.");
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { code, message, fieldErrors } = normalizeError(error);
    if (code === "internal") logger.error({ err: error, path: c.req.path }, "Request failed");
    return c.json({ code, message, fieldErrors }, STATUS_BY_CODE[code]);
  };
}
