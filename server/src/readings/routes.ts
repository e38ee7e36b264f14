import { createRoute, z } from "@hono/zod-openapi";
import { readingSchema } from "@/buoySummary";
import { describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import {
  columnListSchema,
  flagSchema,
  idParamsSchema,
  instantSchema,
  limitTimeRange,
} from "@/http/schemas";
import { UNBOUNDED_RANGE } from "@/time";

const readingQuerySchema = z
  .object({
    from: instantSchema.prefault(UNBOUNDED_RANGE.from.toISOString()),
    to: instantSchema.prefault(UNBOUNDED_RANGE.to.toISOString()),
    params: columnListSchema,
    omitEmpty: flagSchema.describe("Skip readings without a value in any of `params`."),
    order: z.enum(["asc", "desc"]).default("asc"),
    limit: z.coerce.number().int().min(1).max(5000).default(1000),
    cursor: instantSchema.optional().describe("The `nextCursor` of the previous page."),
  })
  .superRefine(limitTimeRange(Infinity));

const { id, buoyId, ts, sourceFile, ...measurementShape } = readingSchema.shape;

const readingPageSchema = z
  .object({
    readings: z
      .array(z.object(measurementShape).partial().extend({ id, buoyId, ts, sourceFile }))
      .describe("Each has the fields of the requested `params` only."),
    nextCursor: z.string().nullable(),
  })
  .openapi("ReadingPage");

export type ReadingQuery = z.infer<typeof readingQuerySchema>;
export type ReadingPage = z.infer<typeof readingPageSchema>;

export const listReadingsRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/readings",
  summary: "List a buoy's readings",
  request: { params: idParamsSchema, query: readingQuerySchema },
  responses: { 200: describeJson(readingPageSchema, "One page."), ...RESOURCE_ERRORS },
});
