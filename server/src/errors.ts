export const ERROR_CODES = [
  "invalid_request",
  "unauthorized",
  "forbidden",
  "not_found",
  "conflict",
  "payload_too_large",
  "rate_limited",
  "internal",
  "unavailable",
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. The app displays `message` and `fieldErrors` to its user. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export class NotFoundError extends RequestError {
  constructor(resourceName: string) {
    super("not_found", `This ${resourceName} no longer exists.`);
  }
}

export class FieldError extends RequestError {
  constructor(field: string, message: string, code: ErrorCode = "invalid_request") {
    super(code, message, { [field]: message });
  }
}

/** Returns the message of the innermost cause. Drizzle and `fetch` wrap the original error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getErrorMessage(error.cause) : error.message;
}
