import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { annotationFormSchema, getAnnotationFormDefaults } from "@/annotations/annotationForm";
import PeriodFields from "@/annotations/components/PeriodFields";
import { useAnnotations } from "@/annotations/hooks/useAnnotations";
import { enqueueChange } from "@/annotations/outbox";
import type { BuoyAnnotation } from "@/api/types";
import FormScreen from "@/forms/FormScreen";
import TextField from "@/forms/TextField";
import { useFormActions } from "@/forms/useFormActions";
import Button from "@/ui/Button";
import Section from "@/ui/Section";

type Props = {
  buoyId: string;
  /** The note to edit. */
  annotationId?: string;
  /** The initial period of a new note. */
  startAt?: string;
  endAt?: string;
};

export default function AnnotationForm({ buoyId, annotationId, startAt, endAt }: Props) {
  const savedAnnotation = useAnnotations(buoyId).annotations.find(({ id }) => id === annotationId);
  const [id] = useState(() => savedAnnotation?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(annotationFormSchema),
    defaultValues: getAnnotationFormDefaults(savedAnnotation ?? { startAt, endAt }),
  });
  const actions = useFormActions(form, (values) =>
    enqueueChange({
      action: savedAnnotation ? "update" : "create",
      annotation: { id, buoyId, ...values },
    }),
  );

  function confirmNoteDeletion(annotation: BuoyAnnotation) {
    actions.confirmDeletion({
      title: "Delete this note?",
      message: "It’s deleted for the whole team. Any values that it excludes count again.",
      run: () => enqueueChange({ action: "delete", annotation }),
    });
  }

  return (
    <FormScreen actions={actions}>
      <Section>
        <TextField
          control={form.control}
          name="text"
          label="Note"
          placeholder="Cleaned the sonde"
          multiline
        />
      </Section>
      <PeriodFields control={form.control} />
      {savedAnnotation && (
        <Button
          variant="destructive"
          label="Delete note"
          onPress={() => confirmNoteDeletion(savedAnnotation)}
        />
      )}
    </FormScreen>
  );
}
