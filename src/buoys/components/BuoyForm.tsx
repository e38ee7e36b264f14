import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { Controller, useForm } from "react-hook-form";
import type { Buoy } from "@/api/types";
import { buoyFormSchema, getBuoyFormDefaults } from "@/buoys/buoyForm";
import CodeSuggestions from "@/buoys/components/CodeSuggestions";
import ScheduleFields from "@/buoys/components/ScheduleFields";
import { useBuoyActions } from "@/buoys/hooks/useBuoyActions";
import FormScreen from "@/forms/FormScreen";
import TextField from "@/forms/TextField";
import { useFormActions } from "@/forms/useFormActions";
import { useSources } from "@/sources/hooks/useSources";
import Button from "@/ui/Button";
import ChoiceRow from "@/ui/ChoiceRow";
import Section from "@/ui/Section";

/** Edits `buoy` when it has an id. Otherwise its fields are the initial values of a new buoy. */
export default function BuoyForm({ buoy }: { buoy: Partial<Buoy> }) {
  const { id } = buoy;
  const { data: sources = [] } = useSources();
  const { saveBuoy, deleteBuoy } = useBuoyActions();
  const form = useForm({
    resolver: zodResolver(buoyFormSchema),
    defaultValues: getBuoyFormDefaults(buoy),
  });
  const { control } = form;
  const actions = useFormActions(form, (values) => saveBuoy(values, id));

  function confirmBuoyDeletion(buoyId: string) {
    actions.confirmDeletion({
      title: `Delete ${buoy.name}?`,
      message:
        "Its readings, events and notes are deleted for the whole team. To keep them, archive the buoy instead.",
      run: () => deleteBuoy(buoyId),
      onSuccess: () => router.dismissTo("/"),
    });
  }

  return (
    <FormScreen actions={actions}>
      <Section
        footer={
          buoy.lastRecordAt
            ? "Changing the code or source keeps the readings imported so far. If those came from the wrong buoy, delete this one and add it again."
            : "The code is the start of the buoy’s file names, such as B01 in B01_20260126_1020.csv."
        }
      >
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Required"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="sourceId"
          render={({ field, fieldState }) => (
            <ChoiceRow
              title="FTP source"
              options={sources.map((source) => ({ value: source.id, label: source.label }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <TextField
          control={control}
          name="code"
          label="Buoy code"
          placeholder="Required"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
      <CodeSuggestions control={control} />
      <ScheduleFields control={control} />
      <Section>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Sonde serial number, drogue depth…"
          multiline
        />
      </Section>
      {id && (
        <Button variant="destructive" label="Delete buoy" onPress={() => confirmBuoyDeletion(id)} />
      )}
    </FormScreen>
  );
}
