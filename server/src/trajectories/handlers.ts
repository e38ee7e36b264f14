import { getBuoyRow } from "@/buoys/queries";
import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { getTrajectory } from "@/trajectories/queries";
import { getTrajectoryRoute } from "@/trajectories/routes";

export function createTrajectoriesRouter({ db }: ServerContext) {
  return createRouter().openapi(getTrajectoryRoute, async (c) => {
    const buoy = await getBuoyRow(db, c.req.valid("param").id);
    return c.json(await getTrajectory(db, buoy, c.req.valid("query")), 200);
  });
}
