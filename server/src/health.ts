import { createRoute, z } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import type { ServerContext } from "@/context";
import { RequestError } from "@/errors";
import { describeError, describeJson } from "@/http/contracts";
import { createRouter } from "@/http/router";

const getHealthRoute = createRoute({
  method: "get",
  path: "/health",
  summary: "Check that the server and its database answer",
  security: [],
  responses: {
    200: describeJson(z.object({ status: z.literal("ok") }), "The database answers."),
    503: describeError("The database does not answer."),
  },
});

export function createHealthRouter({ db }: ServerContext) {
  return createRouter().openapi(getHealthRoute, async (c) => {
    await db.execute(sql`select 1`).catch(() => {
      throw new RequestError("unavailable", "The database doesn’t answer.");
    });
    return c.json({ status: "ok" as const }, 200);
  });
}
