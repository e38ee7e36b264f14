import { evaluateAlerts } from "@/alerts/evaluation";
import { deliverAlertEvents } from "@/alerts/webhook";
import type { ServerContext } from "@/context";
import { startPeriodicTask, type PeriodicTask } from "@/periodicTask";
import { MINUTE_MS } from "@/time";

export function startAlertScheduler(context: ServerContext): PeriodicTask {
  return startPeriodicTask(
    MINUTE_MS,
    async () => {
      await evaluateAlerts(context);
      await deliverAlertEvents(context);
    },
    (err) => context.logger.error({ err }, "Alert evaluation or delivery failed"),
  );
}
