import { rateLimiter } from "hono-rate-limiter";
import type { ServerContext } from "@/context";
import { RequestError } from "@/errors";
import { createRouter } from "@/http/router";
import { testConnection } from "@/sources/connectionTest";
import { createSource, deleteSource, listSources, updateSource } from "@/sources/queries";
import {
  createSourceRoute,
  deleteSourceRoute,
  listSourcesRoute,
  testConnectionRoute,
  updateSourceRoute,
} from "@/sources/routes";
import { MINUTE_MS } from "@/time";

const MAX_CONNECTION_TESTS_PER_MINUTE = 30;

/** One quota for all clients, which share one address behind a reverse proxy. */
function limitConnectionTests() {
  return rateLimiter({
    windowMs: MINUTE_MS,
    limit: MAX_CONNECTION_TESTS_PER_MINUTE,
    keyGenerator: () => "all",
    handler: () => {
      throw new RequestError("rate_limited", "Too many connection tests. Try again in a minute.");
    },
  });
}

export function createSourcesRouter(context: ServerContext) {
  const { db, config, wakeSyncScheduler } = context;
  const router = createRouter();
  router.use(testConnectionRoute.path, limitConnectionTests());
  return router
    .openapi(listSourcesRoute, async (c) => c.json(await listSources(db), 200))
    .openapi(createSourceRoute, async (c) => {
      const source = await createSource(db, c.req.valid("json"), config.ENCRYPTION_KEY);
      wakeSyncScheduler();
      return c.json(source, 201);
    })
    .openapi(updateSourceRoute, async (c) => {
      const { id } = c.req.valid("param");
      const source = await updateSource(db, id, c.req.valid("json"), config.ENCRYPTION_KEY);
      wakeSyncScheduler();
      return c.json(source, 200);
    })
    .openapi(deleteSourceRoute, async (c) => {
      await deleteSource(db, c.req.valid("param").id);
      return c.body(null, 204);
    })
    .openapi(testConnectionRoute, async (c) =>
      c.json(await testConnection(context, c.req.valid("json")), 200),
    );
}
