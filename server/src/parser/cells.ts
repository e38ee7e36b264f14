import { COLUMNS, HEALTH_OK, type NumericColumnName } from "@/parameters";
import type { ParseResult } from "@/parser/result";

const MISSING_PATTERN = /^(|NAN|NA)$/i;
const PLAIN_NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
const NUMBER_PATTERN = /^[+\-−]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** "1,234": a decimal comma or a thousands separator. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9],\d{3}$/;
/** The thousands separator of "1,234.5" or "1.234,5". */
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^\d)(,(?=\d{3}\.)|\.(?=\d{3},))/;
/** Excludes control characters and the replacement character of an undecodable byte. */
const HEALTH_CODE_PATTERN = /^[^\p{Cc}\uFFFD]{1,100}$/u;

export type StartKind = "reboot" | "deploy";

export function isMissingCell(text: string): boolean {
  return MISSING_PATTERN.test(text);
}

export function isNumericCell(text: string): boolean {
  return NUMBER_PATTERN.test(text);
}

/** `max` decides whether "1,234" has two valid values. */
function parseNumber(text: string, max: number, delimiter: string): ParseResult<number> {
  if (PLAIN_NUMBER_PATTERN.test(text)) return { value: Number(text) };

  const ungroupedText = text.replace(THOUSANDS_SEPARATOR_PATTERN, "");
  if (!isNumericCell(ungroupedText)) return { problem: "not_a_number" };

  const hasTwoValidValues =
    AMBIGUOUS_NUMBER_PATTERN.test(text) && Number(text.replace(",", "")) <= max;
  if (hasTwoValidValues && delimiter !== ";") return { problem: "ambiguous_number" };
  return { value: Number(ungroupedText.replace(",", ".").replace("−", "-")) };
}

export function parseNumberCell(
  text: string,
  column: NumericColumnName,
  delimiter: string,
): ParseResult<number> {
  const { min, max } = COLUMNS[column];
  const { value, problem } = parseNumber(text, max, delimiter);
  if (problem) return { problem };
  // Adding 0 converts the -0 of "-0.00" to 0.
  return value >= min && value <= max ? { value: value + 0 } : { problem: "out_of_range" };
}

export function parseHealthCell(text: string): ParseResult<string> {
  if (text.toUpperCase() === HEALTH_OK) return { value: HEALTH_OK };
  return HEALTH_CODE_PATTERN.test(text) ? { value: text } : { problem: "invalid_health_code" };
}

export function parseEventCell(text: string): ParseResult<StartKind> {
  switch (text.toUpperCase()) {
    case "START":
      return { value: "reboot" };
    case "DEPLOY":
      return { value: "deploy" };
    default:
      return { problem: "unknown_event" };
  }
}
