import { and, desc, eq } from "drizzle-orm";
import type { AnnotationInput, NewAnnotation } from "@/annotations/schemas";
import type { Database } from "@/db/client";
import { annotations } from "@/db/schema";
import { NotFoundError, RequestError } from "@/errors";

function matchAnnotation(buoyId: string, id: string) {
  return and(eq(annotations.buoyId, buoyId), eq(annotations.id, id));
}

export function listAnnotations(db: Database, buoyId: string) {
  return db
    .select()
    .from(annotations)
    .where(eq(annotations.buoyId, buoyId))
    .orderBy(desc(annotations.startAt), annotations.id);
}

/** A repeated request returns the stored note and does not revert a later edit. */
export async function createAnnotation(db: Database, buoyId: string, input: NewAnnotation) {
  await db
    .insert(annotations)
    .values({ ...input, buoyId })
    .onConflictDoNothing();
  const [row] = await db.select().from(annotations).where(matchAnnotation(buoyId, input.id));
  if (!row) throw new RequestError("conflict", "Another buoy has a note with this id.");
  return row;
}

export async function updateAnnotation(
  db: Database,
  buoyId: string,
  id: string,
  input: AnnotationInput,
) {
  const [row] = await db
    .update(annotations)
    .set(input)
    .where(matchAnnotation(buoyId, id))
    .returning();
  if (!row) throw new NotFoundError("note");
  return row;
}

export async function deleteAnnotation(db: Database, buoyId: string, id: string): Promise<void> {
  await db.delete(annotations).where(matchAnnotation(buoyId, id));
}
