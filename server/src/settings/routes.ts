import { createRoute } from "@hono/zod-openapi";
import { COMMON_ERRORS, describeBody, describeJson } from "@/http/contracts";
import { teamSettingsSchema } from "@/settings/schemas";

const responses = { 200: describeJson(teamSettingsSchema, "The settings."), ...COMMON_ERRORS };

export const getSettingsRoute = createRoute({
  method: "get",
  path: "/settings",
  summary: "Get the team's settings",
  responses,
});

export const updateSettingsRoute = createRoute({
  method: "put",
  path: "/settings",
  summary: "Replace the team's settings",
  request: { body: describeBody(teamSettingsSchema) },
  responses,
});
