import { getBuoyRow } from "@/buoys/queries";
import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { getHealthTimeline } from "@/trends/healthTimeline";
import { getHealthTimelineRoute, getTrendRoute } from "@/trends/routes";
import { getTrend } from "@/trends/trend";

export function createTrendsRouter({ db }: ServerContext) {
  return createRouter()
    .openapi(getTrendRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      return c.json(await getTrend(db, buoy, c.req.valid("query")), 200);
    })
    .openapi(getHealthTimelineRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      return c.json(await getHealthTimeline(db, buoy, c.req.valid("query")), 200);
    });
}
