import type { SourceRow } from "@/db/schema";
import { FieldError } from "@/errors";
import type { ConnectionInput } from "@/sources/schemas";

export function hasSameLogin(source: SourceRow, input: ConnectionInput): boolean {
  return (
    source.host === input.host &&
    source.port === input.port &&
    source.username === input.username &&
    source.useTls === input.useTls
  );
}

/** Otherwise any client could have the stored password sent to a host of its choice. */
export function assertPasswordProvided(source: SourceRow, input: ConnectionInput): void {
  if (input.password === "" && !hasSameLogin(source, input)) {
    throw new FieldError(
      "password",
      "Enter the password again after changing the host, port, username or TLS.",
    );
  }
}
