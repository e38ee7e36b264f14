import { createRoute, z } from "@hono/zod-openapi";
import { alertRulesSchema, alertSchema } from "@/alerts/schemas";
import { COMMON_ERRORS, describeBody, describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";

const RULES_RESPONSES = { 200: describeJson(alertRulesSchema, "The rules."), ...RESOURCE_ERRORS };

export const listAlertsRoute = createRoute({
  method: "get",
  path: "/alerts",
  summary: "List the alerts of the fleet or of one buoy",
  request: { query: z.object({ buoyId: z.guid().optional() }) },
  responses: {
    200: describeJson(z.array(alertSchema), "Every open alert, then the last 100 resolved."),
    304: { description: "If-None-Match equals the current ETag." },
    ...COMMON_ERRORS,
  },
});

export const getAlertRulesRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/alert-rules",
  summary: "Get a buoy's optional limits",
  request: { params: idParamsSchema },
  responses: RULES_RESPONSES,
});

export const updateAlertRulesRoute = createRoute({
  method: "put",
  path: "/buoys/{id}/alert-rules",
  summary: "Replace a buoy's optional limits",
  request: { params: idParamsSchema, body: describeBody(alertRulesSchema) },
  responses: RULES_RESPONSES,
});
