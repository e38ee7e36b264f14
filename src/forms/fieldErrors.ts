import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { ApiError } from "@/api/errors";

/** Shows the server's messages beside the fields of `form`. Returns whether there were any. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
    ([name]) => typeof form.getValues()[name] === "string",
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  return fieldErrors.length > 0;
}
