import type { ServerContext } from "@/context";
import { requestSync } from "@/db/syncRequests";
import { NotFoundError } from "@/errors";
import { createRouter } from "@/http/router";
import { requestSyncRoute } from "@/sync/routes";

export function createSyncRouter({ db, wakeSyncScheduler }: ServerContext) {
  return createRouter().openapi(requestSyncRoute, async (c) => {
    const { sourceId, rescan } = c.req.valid("json");
    const sourceCount = await requestSync(db, rescan ? "reread" : "recent", sourceId);
    if (sourceId && sourceCount === 0) throw new NotFoundError("source");
    wakeSyncScheduler();
    return c.json({ sourceCount }, 202);
  });
}
