import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { showFieldErrors } from "@/forms/fieldErrors";
import { useServices } from "@/services/context";
import { playSuccessHaptic, playWarningHaptic } from "@/ui/haptics";
import { closeScreen } from "@/ui/navigation";

const DISCARD_CONFIRMATION = {
  title: "Discard changes?",
  message: "What you entered won’t be saved.",
  confirmLabel: "Discard",
};

type FormAction = { failureTitle: string; run: () => Promise<unknown>; onSuccess?: () => void };
type Deletion = Omit<FormAction, "failureTitle"> & { title: string; message: string };

export type FormActions = {
  isBusy: boolean;
  failure: { title: string; error: Error; onRetry: () => void } | null;
  submitForm: () => void;
  confirmDeletion: (deletion: Deletion) => void;
};

/**
 * Saves or deletes once, however often a button is tapped, and then closes the form. Asks before
 * the form is closed with unsaved edits.
 */
export function useFormActions<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  saveOptions?: Partial<Omit<FormAction, "run">>,
): FormActions {
  const { confirmAction } = useServices();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  // A ref, because a second tap can arrive before the next render.
  const phaseRef = useRef<"editing" | "running" | "completed">("editing");
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<FormActions["failure"]>(null);

  usePreventRemove(isDirty, async ({ data }) => {
    const canClose =
      phaseRef.current === "completed" || (await confirmAction(DISCARD_CONFIRMATION));
    if (canClose) navigation.dispatch(data.action);
  });

  async function runAction(
    { failureTitle, run, onSuccess = closeScreen }: FormAction,
    onRetry: () => void,
  ) {
    if (phaseRef.current !== "editing") return;
    phaseRef.current = "running";
    setIsBusy(true);
    setFailure(null);
    try {
      await run();
    } catch (error) {
      phaseRef.current = "editing";
      setIsBusy(false);
      if (!showFieldErrors(form, error))
        setFailure({ title: failureTitle, error: error as Error, onRetry });
      return;
    }
    phaseRef.current = "completed";
    playSuccessHaptic();
    if (navigation.isFocused()) onSuccess();
  }

  function submitForm() {
    form.handleSubmit((values) =>
      runAction(
        { failureTitle: "Couldn’t save", run: () => saveValues(values), ...saveOptions },
        submitForm,
      ),
    )();
  }

  function runDeletion(deletion: Deletion) {
    runAction({ failureTitle: "Couldn’t delete", ...deletion }, () => runDeletion(deletion));
  }

  async function confirmDeletion(deletion: Deletion) {
    playWarningHaptic();
    const { title, message } = deletion;
    if (await confirmAction({ title, message, confirmLabel: "Delete" })) runDeletion(deletion);
  }

  return { isBusy, failure, submitForm, confirmDeletion };
}
