import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** The text of `Date.toISOString`, formatted by PostgreSQL instead of the API's thread. */
export function formatInstant(timestamp: SQLWrapper): SQL<string> {
  return sql`to_char(${timestamp} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function convertToEpochMs(timestamp: SQLWrapper): SQL<number> {
  return sql`round(date_part('epoch', ${timestamp}) * 1000)`;
}

export function bindInterval(durationMs: number): SQL {
  return sql`(${durationMs} * interval '1 ms')`;
}
