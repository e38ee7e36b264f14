import { createRoute } from "@hono/zod-openapi";
import { describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";
import {
  healthTimelineSchema,
  seriesQuerySchema,
  trendQuerySchema,
  trendSchema,
} from "@/trends/schemas";

export const getTrendRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/trend",
  summary: "Get one parameter's chart points and its statistics over all values",
  request: { params: idParamsSchema, query: trendQuerySchema },
  responses: { 200: describeJson(trendSchema, "The trend."), ...RESOURCE_ERRORS },
});

export const getHealthTimelineRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/health-timeline",
  summary: "Get the time spans and the count of each health code",
  request: { params: idParamsSchema, query: seriesQuerySchema },
  responses: { 200: describeJson(healthTimelineSchema, "The timeline."), ...RESOURCE_ERRORS },
});
