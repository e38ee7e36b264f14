import { createRoute, z } from "@hono/zod-openapi";
import {
  annotationInputSchema,
  annotationSchema,
  newAnnotationSchema,
} from "@/annotations/schemas";
import { describeBody, describeError, describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";

const annotationParamsSchema = idParamsSchema.extend({ annotationId: z.guid() });

export const listAnnotationsRoute = createRoute({
  method: "get",
  path: "/buoys/{id}/annotations",
  summary: "List a buoy's notes",
  request: { params: idParamsSchema },
  responses: { 200: describeJson(z.array(annotationSchema), "Newest first."), ...RESOURCE_ERRORS },
});

export const createAnnotationRoute = createRoute({
  method: "post",
  path: "/buoys/{id}/annotations",
  summary: "Add a note, which can exclude parameters for its period",
  request: { params: idParamsSchema, body: describeBody(newAnnotationSchema) },
  responses: {
    201: describeJson(annotationSchema, "The stored note."),
    409: describeError("A note of another buoy has this id."),
    ...RESOURCE_ERRORS,
  },
});

export const updateAnnotationRoute = createRoute({
  method: "put",
  path: "/buoys/{id}/annotations/{annotationId}",
  summary: "Replace a note",
  request: { params: annotationParamsSchema, body: describeBody(annotationInputSchema) },
  responses: { 200: describeJson(annotationSchema, "The updated note."), ...RESOURCE_ERRORS },
});

export const deleteAnnotationRoute = createRoute({
  method: "delete",
  path: "/buoys/{id}/annotations/{annotationId}",
  summary: "Delete a note",
  request: { params: annotationParamsSchema },
  responses: { 204: { description: "The note does not exist any more." }, ...RESOURCE_ERRORS },
});
