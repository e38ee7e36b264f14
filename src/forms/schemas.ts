import { z } from "zod";

/** A text field that holds a positive whole number. */
export function createIntegerSchema(message: string) {
  return z
    .string()
    .trim()
    .regex(/^0*[1-9]\d*$/, message)
    .transform(Number);
}

/** A text field that is blank or holds a number with a decimal point or comma. */
export const optionalDecimalSchema = z
  .string()
  .trim()
  .regex(/^(-?(\d+[.,]?\d*|[.,]\d+))?$/, "Enter a number.")
  .transform((text) => (text === "" ? null : Number(text.replace(",", "."))));
