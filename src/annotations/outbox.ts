import { Mutex } from "es-toolkit/promise";
import { z } from "zod";
import type { ApiClient } from "@/api/client";
import type { BuoyAnnotation } from "@/api/types";
import { PARAMETER_NAMES } from "@/parameters/definitions";
import { createStoredState } from "@/storage/storedState";

const outboxEntrySchema = z.object({
  action: z.enum(["create", "update", "delete"]),
  annotation: z.object({
    id: z.string(),
    buoyId: z.string(),
    startAt: z.string(),
    endAt: z.string().nullable(),
    text: z.string(),
    excludedParams: z.array(z.enum(PARAMETER_NAMES)),
  }),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const outbox = createStoredState(
  "annotation-outbox",
  z.object({ entries: z.array(outboxEntrySchema).default([]) }),
);
const flushMutex = new Mutex();

export const { state: outboxState, load: loadAnnotationOutbox } = outbox;

/** Replaces an unsent change of the same note. Resolves when the entry is stored on the device. */
export function enqueueChange(entry: OutboxEntry): Promise<void> {
  const otherEntries = outboxState.entries.filter(
    ({ annotation }) => annotation.id !== entry.annotation.id,
  );
  return outbox.update({ entries: [...otherEntries, entry] });
}

export function applyChange(
  annotations: BuoyAnnotation[],
  { action, annotation }: OutboxEntry,
): BuoyAnnotation[] {
  const otherAnnotations = annotations.filter(({ id }) => id !== annotation.id);
  return action === "delete" ? otherAnnotations : [annotation, ...otherAnnotations];
}

/** Every request is idempotent, so an entry whose response was lost can be sent again. */
async function sendEntry(api: ApiClient, { action, annotation }: OutboxEntry): Promise<void> {
  const params = { path: { id: annotation.buoyId, annotationId: annotation.id } };
  if (action === "delete") {
    await api.DELETE("/buoys/{id}/annotations/{annotationId}", { params });
    return;
  }
  // An update creates the note too, because its "create" entry may have been replaced unsent.
  await api.POST("/buoys/{id}/annotations", { params, body: annotation });
  if (action === "update") {
    await api.PUT("/buoys/{id}/annotations/{annotationId}", { params, body: annotation });
  }
}

/**
 * Sends the entries for `buoyIds` in order, which keeps a note from reaching another team's server.
 * Rejects at the first failure; the rest stay queued.
 */
export async function flushOutbox(
  api: ApiClient,
  buoyIds: string[],
  onSent: (entry: OutboxEntry) => void,
): Promise<void> {
  await flushMutex.acquire();
  try {
    for (const entry of outboxState.entries.filter(({ annotation }) =>
      buoyIds.includes(annotation.buoyId),
    )) {
      await sendEntry(api, entry);
      onSent(entry);
      await outbox.update({ entries: outboxState.entries.filter((other) => other !== entry) });
    }
  } finally {
    flushMutex.release();
  }
}
