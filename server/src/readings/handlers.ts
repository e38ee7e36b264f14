import { getBuoyRow } from "@/buoys/queries";
import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { listReadings } from "@/readings/queries";
import { listReadingsRoute } from "@/readings/routes";

export function createReadingsRouter({ db }: ServerContext) {
  return createRouter().openapi(listReadingsRoute, async (c) => {
    const buoy = await getBuoyRow(db, c.req.valid("param").id);
    return c.json(await listReadings(db, buoy.id, c.req.valid("query")), 200);
  });
}
