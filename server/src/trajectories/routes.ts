import { createRoute, z } from "@hono/zod-openapi";
import { fixSchema } from "@/buoySummary";
import { describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { idParamsSchema, limitTimeRange, timeRangeSchema } from "@/http/schemas";

const MAX_DAY_COUNT = 31;

const trajectorySchema = z
  .object({
    segments: z
      .array(z.array(fixSchema))
      .describe("Split at data gaps and deployments. At most 1,000 fixes in total."),
  })
  .openapi("Trajectory");

export const getTrajectoryRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/trajectory",
  summary: "Get a buoy's drift track of up to 31 days, without GPS jumps",
  request: {
    params: idParamsSchema,
    query: timeRangeSchema.superRefine(limitTimeRange(MAX_DAY_COUNT)),
  },
  responses: { 200: describeJson(trajectorySchema, "The track."), ...RESOURCE_ERRORS },
});
