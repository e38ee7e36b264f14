import { createRoute, z } from "@hono/zod-openapi";
import { buoyInputSchema, buoySchema, systemStartSchema } from "@/buoys/schemas";
import {
  COMMON_ERRORS,
  describeBody,
  describeError,
  describeJson,
  RESOURCE_ERRORS,
} from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";

const UPDATED_BUOY = { 200: describeJson(buoySchema, "The updated buoy.") };
const CODE_CONFLICT = { 409: describeError("Another buoy has this code.") };

export const listBuoysRoute = createRoute({
  method: "get",
  path: "/buoys",
  summary: "List the buoys with their status inputs and latest values",
  responses: {
    200: describeJson(z.array(buoySchema), "Ordered by code."),
    304: { description: "If-None-Match equals the current ETag." },
    ...COMMON_ERRORS,
  },
});

export const createBuoyRoute = createRoute({
  method: "post",
  path: "/buoys",
  summary: "Add a buoy and import its existing files",
  request: { body: describeBody(buoyInputSchema) },
  responses: { 201: describeJson(buoySchema, "The new buoy."), ...CODE_CONFLICT, ...COMMON_ERRORS },
});

export const updateBuoyRoute = createRoute({
  method: "put",
  path: "/buoys/{id}",
  summary: "Replace a buoy's settings",
  request: { params: idParamsSchema, body: describeBody(buoyInputSchema) },
  responses: { ...UPDATED_BUOY, ...CODE_CONFLICT, ...RESOURCE_ERRORS },
});

export const deleteBuoyRoute = createRoute({
  method: "delete",
  path: "/buoys/{id}",
  summary: "Delete a buoy with its readings, events, alerts and notes",
  request: { params: idParamsSchema },
  responses: { 204: { description: "The buoy is deleted." }, ...RESOURCE_ERRORS },
});

export const archiveBuoyRoute = createRoute({
  method: "put",
  path: "/buoys/{id}/archive",
  summary: "Archive a recovered buoy, or return it to the fleet",
  request: { params: idParamsSchema, body: describeBody(z.object({ isArchived: z.boolean() })) },
  responses: { ...UPDATED_BUOY, ...RESOURCE_ERRORS },
});

export const listSystemStartsRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/system-starts",
  summary: "List a buoy's reboots and deployments",
  request: { params: idParamsSchema },
  responses: {
    200: describeJson(z.array(systemStartSchema), "The newest 500, newest first."),
    ...RESOURCE_ERRORS,
  },
});
