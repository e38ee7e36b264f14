import type { ProblemKind } from "@/problemKinds";

export type ParseResult<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: ProblemKind };

export type ParseProblem = {
  kind: ProblemKind;
  line?: number;
  column?: string;
  rawText?: string;
  ts?: Date;
};

const MAX_RAW_TEXT_LENGTH = 200;

/** Bounds the length of `text` and replaces NUL, which PostgreSQL cannot store. */
export function sanitizeRawText(text: string): string {
  return text.slice(0, MAX_RAW_TEXT_LENGTH).replaceAll("\0", "\uFFFD");
}
