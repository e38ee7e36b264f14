import type { z } from "@hono/zod-openapi";
import { errorSchema } from "@/http/schemas";

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { "application/json": { schema } } };
}

export function describeBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeError(description: string) {
  return describeJson(errorSchema, description);
}

/** The responses that middleware can return for any route. */
export const COMMON_ERRORS = {
  400: describeError("The request is invalid."),
  401: describeError("The bearer token is missing or wrong."),
  403: describeError("The Origin or Host header is not allowed."),
  413: describeError("The request body exceeds 64 KB."),
  500: describeError("An unexpected error occurred."),
};

/** The responses of a route that addresses a resource by its id. */
export const RESOURCE_ERRORS = {
  ...COMMON_ERRORS,
  404: describeError("No resource has this id."),
};
