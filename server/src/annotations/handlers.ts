import {
  createAnnotation,
  deleteAnnotation,
  listAnnotations,
  updateAnnotation,
} from "@/annotations/queries";
import {
  createAnnotationRoute,
  deleteAnnotationRoute,
  listAnnotationsRoute,
  updateAnnotationRoute,
} from "@/annotations/routes";
import { getBuoyRow } from "@/buoys/queries";
import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";

export function createAnnotationsRouter({ db }: ServerContext) {
  return createRouter()
    .openapi(listAnnotationsRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      return c.json(await listAnnotations(db, buoy.id), 200);
    })
    .openapi(createAnnotationRoute, async (c) => {
      const buoy = await getBuoyRow(db, c.req.valid("param").id);
      return c.json(await createAnnotation(db, buoy.id, c.req.valid("json")), 201);
    })
    .openapi(updateAnnotationRoute, async (c) => {
      const { id, annotationId } = c.req.valid("param");
      return c.json(await updateAnnotation(db, id, annotationId, c.req.valid("json")), 200);
    })
    .openapi(deleteAnnotationRoute, async (c) => {
      const { id, annotationId } = c.req.valid("param");
      await deleteAnnotation(db, id, annotationId);
      return c.body(null, 204);
    });
}
