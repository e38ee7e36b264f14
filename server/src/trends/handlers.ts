import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { getHealthTimeline } from "@/trends/healthTimeline";
import { getHealthTimelineRoute, getTrendRoute } from "@/trends/routes";
import { getTrend } from "@/trends/trend";

export function createTrendsRouter({ db }: ServerContext) {
  return createRouter()
    .openapi(getTrendRoute, async (c) =>
      c.json(await getTrend(db, c.req.valid("param").id, c.req.valid("query")), 200),
    )
    .openapi(getHealthTimelineRoute, async (c) =>
      c.json(await getHealthTimeline(db, c.req.valid("param").id, c.req.valid("query")), 200),
    );
}
