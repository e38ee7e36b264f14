import type { ErrorBody } from "@/api/types";

/** The Neritic server did not answer. */
export class ConnectionError extends Error {
  constructor(message = "The server can’t be reached. Check your connection.") {
    super(message);
  }
}

/** The Neritic server answered with an error. */
export class ApiError extends Error {
  readonly code: ErrorBody["code"];
  readonly fieldErrors: Record<string, string>;

  constructor({ code, message, fieldErrors = {} }: ErrorBody) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: ErrorBody["code"]): boolean {
  return error instanceof ApiError && error.code === code;
}
