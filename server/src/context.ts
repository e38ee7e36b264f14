import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Config } from "@/config";
import { createPool, type Database } from "@/db/client";
import type { ExportJob } from "@/export/exportJob";
import { MINUTE_MS, SECOND_MS } from "@/time";

export const MAX_CONCURRENT_SYNC_COUNT = 16;

export type ContextOptions = {
  config: Config;
  logger: Logger;
  getNow: () => Date;
  /** Makes this replica look for due sources before its next scheduled poll. */
  wakeSyncScheduler: () => void;
  /** Makes this replica evaluate the alerts before its next scheduled evaluation. */
  wakeAlertScheduler: () => void;
  /** Starts writing an export to `job.destination`. */
  startExport: (job: ExportJob) => void;
};

/** The dependencies of every operation. */
export type ServerContext = ContextOptions & {
  db: Database;
  /** The COPY statements of exports, kept apart so that they cannot exhaust the pool of `db`. */
  exportPool: Pool;
  /** Connections that hold a session advisory lock: one per sync, and one for the webhook. */
  lockPool: Pool;
  closePools: () => Promise<void>;
};

/** The pools connect on first use. */
export function createContext(options: ContextOptions): ServerContext {
  const openPool = (maxConnectionCount: number, statementTimeoutMs: number) =>
    createPool(options.config.DATABASE_URL, options.logger, {
      maxConnectionCount,
      statementTimeoutMs,
    });
  const requestPool = openPool(12, 15 * SECOND_MS);
  const exportPool = openPool(4, MINUTE_MS);
  const lockPool = openPool(MAX_CONCURRENT_SYNC_COUNT + 1, 5 * MINUTE_MS);

  return {
    ...options,
    db: drizzle(requestPool),
    exportPool,
    lockPool,
    async closePools() {
      await Promise.all([requestPool.end(), exportPool.end(), lockPool.end()]);
    },
  };
}
