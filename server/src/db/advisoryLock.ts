import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import { getOnlyRow, type Database } from "@/db/client";

/**
 * Runs `task` unless another session holds the lock `lockName`. `task` receives the connection
 * that holds the lock, so a task that loses the lock can no longer write.
 */
export async function runWithAdvisoryLock(
  pool: Pool,
  lockName: string,
  task: (db: Database) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  const db = drizzle(client);
  const lockKey = sql`hashtextextended(${lockName}, 0)`;
  try {
    const { rows } = await db.execute<{ isAcquired: boolean }>(
      sql`select pg_try_advisory_lock(${lockKey}) as "isAcquired"`,
    );
    if (getOnlyRow(rows).isAcquired) {
      await task(db);
      await db.execute(sql`select pg_advisory_unlock(${lockKey})`);
    }
    client.release();
  } catch (error) {
    // Destroying the connection releases the lock.
    client.release(true);
    throw error;
  }
}
