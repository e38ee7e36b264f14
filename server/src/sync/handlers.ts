import type { ServerContext } from "@/context";
import { requestSync } from "@/db/syncRequests";
import { NotFoundError } from "@/errors";
import { createRouter } from "@/http/router";
import { requestSyncRoute } from "@/sync/routes";

export function createSyncRouter({ db, wakeSyncScheduler }: ServerContext) {
  const router = createRouter();
  router.use(requestSyncRoute.path, async (c, next) => {
    // Some clients declare JSON for every request. The validator would reject the empty body.
    if ((await c.req.text()) === "") c.req.raw.headers.delete("Content-Type");
    await next();
  });
  return router.openapi(requestSyncRoute, async (c) => {
    const { sourceId, rescan } = c.req.valid("json");
    const sourceCount = await requestSync(db, rescan ? "reread" : "recent", sourceId);
    if (sourceId && sourceCount === 0) throw new NotFoundError("source");
    wakeSyncScheduler();
    return c.json({ sourceCount }, 202);
  });
}
