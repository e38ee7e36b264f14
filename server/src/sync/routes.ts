import { createRoute, z } from "@hono/zod-openapi";
import { describeBody, describeJson, RESOURCE_ERRORS } from "@/http/contracts";

const syncRequestSchema = z
  .object({
    sourceId: z.guid().optional().describe("Defaults to every source."),
    rescan: z.boolean().optional().describe("List the whole tree and read every file again."),
  })
  .openapi("SyncRequest");

export const requestSyncRoute = createRoute({
  method: "post",
  path: "/sync",
  summary: "Start a sync",
  request: { body: { ...describeBody(syncRequestSchema), required: false } },
  responses: {
    202: describeJson(
      z.object({ sourceCount: z.int() }),
      "The sync is requested. Each source's `syncProgress` is null when it has ended.",
    ),
    ...RESOURCE_ERRORS,
  },
});
