import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { Controller, useForm, useWatch } from "react-hook-form";
import type { Source } from "@/api/types";
import FormScreen from "@/forms/FormScreen";
import { VERBATIM_INPUT } from "@/forms/inputProps";
import SwitchField from "@/forms/SwitchField";
import TextField from "@/forms/TextField";
import { useFormActions } from "@/forms/useFormActions";
import ConnectionTest from "@/sources/components/ConnectionTest";
import { useSourceActions } from "@/sources/hooks/useSourceActions";
import { getSourceFormDefaults, sourceFormSchema, TIME_ZONE_OPTIONS } from "@/sources/sourceForm";
import Button from "@/ui/Button";
import ChoiceRow from "@/ui/ChoiceRow";
import Section from "@/ui/Section";

export default function SourceForm({ source }: { source?: Source }) {
  const { saveSource, deleteSource } = useSourceActions();
  const form = useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: getSourceFormDefaults(source),
  });
  const { control } = form;
  const actions = useFormActions(form, (values) => saveSource(values, source?.id));
  const basePath = useWatch({ control, name: "basePath" }).trim().replace(/\/+$/, "");

  function confirmSourceDeletion({ id, label }: Source) {
    actions.confirmDeletion({
      title: `Delete ${label}?`,
      message: "Neritic stops reading from this server. Its files aren’t touched.",
      run: () => deleteSource(id),
      onSuccess: () => router.dismissTo("/sources"),
    });
  }

  return (
    <FormScreen actions={actions}>
      <Section>
        <TextField control={control} name="label" label="Label" placeholder="Main lab server" />
      </Section>
      <Section title="Server" footer={`Files are read from ${basePath}/YYYY/MM/DD/.`}>
        <TextField
          control={control}
          name="host"
          label="Host"
          placeholder="ftp.example.org"
          keyboardType="url"
          {...VERBATIM_INPUT}
        />
        <TextField control={control} name="port" label="Port" keyboardType="number-pad" />
        <TextField control={control} name="basePath" label="Base path" {...VERBATIM_INPUT} />
        <SwitchField control={control} name="useTls" label="Use TLS" />
      </Section>
      <Section title="Login">
        <TextField
          control={control}
          name="username"
          label="Username"
          placeholder="Required"
          {...VERBATIM_INPUT}
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          placeholder={source ? "Unchanged" : undefined}
          secureTextEntry
          {...VERBATIM_INPUT}
        />
      </Section>
      <ConnectionTest form={form} sourceId={source?.id} />
      <Section footer="Applies to times that don’t state a zone. Changing it reads all files again.">
        <Controller
          control={control}
          name="utcOffsetMin"
          render={({ field }) => (
            <ChoiceRow
              title="Logger time zone"
              options={TIME_ZONE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      {source && (
        <Button
          variant="destructive"
          label="Delete source"
          onPress={() => confirmSourceDeletion(source)}
        />
      )}
    </FormScreen>
  );
}
