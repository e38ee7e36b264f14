import { eq, or } from "drizzle-orm";
import { selectAlerts, serializeAlert } from "@/alerts/queries";
import type { Alert } from "@/alerts/schemas";
import type { ServerContext } from "@/context";
import { runWithAdvisoryLock } from "@/db/advisoryLock";
import { alerts } from "@/db/schema";
import { SECOND_MS } from "@/time";

const WEBHOOK_TIMEOUT_MS = 5 * SECOND_MS;

async function postEvent(url: string, event: "opened" | "resolved", alert: Alert): Promise<void> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ event, alert }),
    // Following a redirect would repeat the request as a GET without its body.
    redirect: "error",
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`ALERT_WEBHOOK_URL responded with status ${response.status}`);
}

/** Posts the pending events in order. Rejects at the first failure; the rest stay pending. */
export async function deliverAlertEvents({ config, lockPool }: ServerContext): Promise<void> {
  const url = config.ALERT_WEBHOOK_URL;
  if (url === undefined) return;

  await runWithAdvisoryLock(lockPool, "alert delivery", async (db) => {
    const pendingRows = await selectAlerts(db)
      .where(or(eq(alerts.isOpeningPending, true), eq(alerts.isResolutionPending, true)))
      .orderBy(alerts.startedAt);

    for (const row of pendingRows) {
      const { id, isOpeningPending, isResolutionPending } = row.alert;
      if (isOpeningPending) {
        await postEvent(url, "opened", serializeAlert(row));
        await db.update(alerts).set({ isOpeningPending: false }).where(eq(alerts.id, id));
      }
      if (isResolutionPending) {
        await postEvent(url, "resolved", serializeAlert(row));
        await db.update(alerts).set({ isResolutionPending: false }).where(eq(alerts.id, id));
      }
    }
  });
}
