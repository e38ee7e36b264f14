import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import FailureNotice from "@/connection/FailureNotice";
import type { SourceFormOutput, SourceFormValues } from "@/sources/sourceForm";
import { FAILURE_APPEARANCES } from "@/sources/syncStatus";
import Button from "@/ui/Button";
import Notice from "@/ui/Notice";

const RESULT_APPEARANCES = {
  ok: { text: "Connected", icon: "success", color: "success" },
  ...FAILURE_APPEARANCES,
} as const;

type Props = {
  form: UseFormReturn<SourceFormValues, unknown, SourceFormOutput>;
  sourceId?: string;
};

export default function ConnectionTest({ form, sourceId }: Props) {
  const api = useApi();
  const queryClient = useQueryClient();
  const {
    data: result,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: (values: SourceFormOutput) =>
      readBody(api.POST("/sources/test", { body: { ...values, sourceId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.sources }),
  });

  // A result applies only to the values that were tested.
  useEffect(() => form.subscribe({ formState: { values: true }, callback: reset }), [form, reset]);

  function runTest() {
    Keyboard.dismiss();
    form.handleSubmit((values) => mutate(values))();
  }

  const appearance = result && RESULT_APPEARANCES[result.status];
  return (
    <>
      <Button variant="tinted" label="Test connection" isBusy={isPending} onPress={runTest} />
      {appearance && (
        <Notice
          color={appearance.color}
          icon={appearance.icon}
          title={appearance.text}
          message={result.message}
        />
      )}
      <FailureNotice title="Couldn’t run the test" error={error} onRetry={runTest} />
    </>
  );
}
