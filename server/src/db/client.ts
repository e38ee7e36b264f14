import { DrizzleQueryError } from "drizzle-orm";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { getErrorMessage } from "@/errors";
import { SECOND_MS } from "@/time";

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

const SESSION_OPTIONS = [
  // The planner overestimates the trend query. It would compile it for longer than it runs, and
  // prefer bitmap scans with a sort to index scans.
  "jit=off",
  "random_page_cost=1.1",
  // Releases the advisory locks of a replica whose host is unreachable, within two minutes.
  "tcp_keepalives_idle=30",
  "tcp_keepalives_interval=10",
];

/** A pool, a single connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

type PoolOptions = { maxConnectionCount: number; statementTimeoutMs: number };

export function createPool(databaseUrl: string, logger: Logger, options: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "neritic",
    max: options.maxConnectionCount,
    statement_timeout: options.statementTimeoutMs,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS.map((option) => `-c ${option}`).join(" "),
    // Longer than the app's poll interval, so that a poll does not wait for a new connection.
    idleTimeoutMillis: 120 * SECOND_MS,
    keepAlive: true,
  });
  // An "error" event without a listener terminates the process. The pool listens only to idle
  // clients, so each client also needs its own listener.
  const logError = (err: Error) => logger.warn({ err }, "PostgreSQL connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

/** Runs `task` on a connection of its own. A failure to connect names `DATABASE_URL`. */
export async function runWithClient<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${getErrorMessage(error)}`);
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** For statements that always return one row, such as an aggregate or INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}
