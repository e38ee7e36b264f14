import { getAlertRules, listAlerts, saveAlertRules } from "@/alerts/queries";
import { getAlertRulesRoute, listAlertsRoute, updateAlertRulesRoute } from "@/alerts/routes";
import { getBuoyRow } from "@/buoys/queries";
import type { ServerContext } from "@/context";
import { revalidateWithEtag } from "@/http/etag";
import { createRouter } from "@/http/router";

export function createAlertsRouter({ db, wakeAlertScheduler }: ServerContext) {
  const router = createRouter();
  router.get(listAlertsRoute.path, revalidateWithEtag());
  return router
    .openapi(listAlertsRoute, async (c) =>
      c.json(await listAlerts(db, c.req.valid("query").buoyId), 200),
    )
    .openapi(getAlertRulesRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      return c.json(await getAlertRules(db, buoy.id), 200);
    })
    .openapi(updateAlertRulesRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      const rules = c.req.valid("json");
      await saveAlertRules(db, buoy.id, rules);
      wakeAlertScheduler();
      return c.json(rules, 200);
    });
}
