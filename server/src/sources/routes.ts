import { createRoute, z } from "@hono/zod-openapi";
import {
  COMMON_ERRORS,
  describeBody,
  describeError,
  describeJson,
  RESOURCE_ERRORS,
} from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";
import {
  connectionTestInputSchema,
  connectionTestResultSchema,
  sourceInputSchema,
  sourceSchema,
} from "@/sources/schemas";

export const listSourcesRoute = createRoute({
  method: "get",
  path: "/sources",
  summary: "List the FTP sources",
  responses: { 200: describeJson(z.array(sourceSchema), "Oldest first."), ...COMMON_ERRORS },
});

export const createSourceRoute = createRoute({
  method: "post",
  path: "/sources",
  summary: "Add a source and start its first sync",
  request: { body: describeBody(sourceInputSchema) },
  responses: { 201: describeJson(sourceSchema, "The new source."), ...COMMON_ERRORS },
});

export const updateSourceRoute = createRoute({
  method: "put",
  path: "/sources/{id}",
  summary: "Replace a source's settings and start a sync",
  request: { params: idParamsSchema, body: describeBody(sourceInputSchema) },
  responses: { 200: describeJson(sourceSchema, "The updated source."), ...RESOURCE_ERRORS },
});

export const deleteSourceRoute = createRoute({
  method: "delete",
  path: "/sources/{id}",
  summary: "Delete a source",
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The source is deleted." },
    409: describeError("Buoys still use the source."),
    ...RESOURCE_ERRORS,
  },
});

export const testConnectionRoute = createRoute({
  method: "post",
  path: "/sources/test",
  summary: "Log in, enter the base path and find buoy codes",
  request: { body: describeBody(connectionTestInputSchema) },
  responses: {
    200: describeJson(connectionTestResultSchema, "Stored only for a saved, unchanged source."),
    429: describeError("Too many connection tests."),
    ...RESOURCE_ERRORS,
  },
});
