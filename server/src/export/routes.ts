import { createRoute, z } from "@hono/zod-openapi";
import { describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { columnListSchema } from "@/http/schemas";
import { seriesQuerySchema } from "@/trends/schemas";

const exportQuerySchema = seriesQuerySchema.safeExtend({
  buoy: z.union([z.guid(), z.literal("all")], "Use a buoy id or “all”.").default("all"),
  params: columnListSchema,
});

const exportSummarySchema = z
  .object({
    rowCount: z.int(),
    hasExclusions: z.boolean().describe("A note excludes one of `params` within the period."),
  })
  .openapi("ExportSummary");

export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const getExportSummaryRoute = createRoute({
  method: "get",
  path: "/export/summary",
  summary: "Count the rows of an export",
  request: { query: exportQuerySchema },
  responses: { 200: describeJson(exportSummarySchema, "The summary."), ...RESOURCE_ERRORS },
});

export const exportCsvRoute = createRoute({
  method: "get",
  path: "/export.csv",
  summary: "Stream the readings of one buoy or of all as CSV",
  request: { query: exportQuerySchema },
  responses: {
    200: {
      description: "Sorted by time, then code. A failure after the header aborts the connection.",
      content: { "text/csv": { schema: z.string() } },
    },
    ...RESOURCE_ERRORS,
  },
});
