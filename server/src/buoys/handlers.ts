import { createFleetCache } from "@/buoys/fleetCache";
import {
  createBuoy,
  deleteBuoy,
  listSystemStarts,
  setArchiveTime,
  updateBuoy,
} from "@/buoys/queries";
import {
  archiveBuoyRoute,
  createBuoyRoute,
  deleteBuoyRoute,
  listBuoysRoute,
  listSystemStartsRoute,
  updateBuoyRoute,
} from "@/buoys/routes";
import type { ServerContext } from "@/context";
import { acceptsGzip } from "@/http/compression";
import { revalidateWithEtag } from "@/http/etag";
import { createRouter } from "@/http/router";

export function createBuoysRouter(context: ServerContext) {
  const { db, getNow, wakeSyncScheduler, wakeAlertScheduler } = context;
  const getEncodedFleet = createFleetCache(db);
  const router = createRouter();
  router.get(listBuoysRoute.path, revalidateWithEtag());
  return router
    .openapi(listBuoysRoute, async (c) => {
      const { json, gzippedJson, etag } = await getEncodedFleet();
      const headers = { "Content-Type": "application/json", ETag: etag };
      return acceptsGzip(c)
        ? c.body(gzippedJson, 200, { ...headers, "Content-Encoding": "gzip" })
        : c.body(json, 200, headers);
    })
    .openapi(createBuoyRoute, async (c) => {
      const buoy = await createBuoy(db, { ...c.req.valid("json"), createdAt: getNow() });
      wakeSyncScheduler();
      return c.json(buoy, 201);
    })
    .openapi(updateBuoyRoute, async (c) => {
      const buoy = await updateBuoy(db, c.req.valid("param").id, c.req.valid("json"));
      wakeSyncScheduler();
      return c.json(buoy, 200);
    })
    .openapi(deleteBuoyRoute, async (c) => {
      await deleteBuoy(db, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .openapi(archiveBuoyRoute, async (c) => {
      const archivedAt = c.req.valid("json").isArchived ? getNow() : null;
      const buoy = await setArchiveTime(db, c.req.valid("param").id, archivedAt);
      wakeAlertScheduler();
      return c.json(buoy, 200);
    })
    .openapi(listSystemStartsRoute, async (c) =>
      c.json(await listSystemStarts(db, c.req.valid("param").id), 200),
    );
}
