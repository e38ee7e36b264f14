import { timestamp } from "drizzle-orm/pg-core";

/** Named after the SQL type, like Drizzle's own column builders. */
export function timestamptz(name: string) {
  return timestamp(name, { withTimezone: true });
}
