import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

/** Omits query parameters and PostgreSQL's row details, which can hold a source's login. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (error instanceof Error) return { message: error.message, stack: error.stack };
  return { message: String(error) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
