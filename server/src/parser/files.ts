import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { isNumericCell } from "@/parser/cells";
import { isEmptyLine, parseHeader, splitCells, type Header } from "@/parser/lines";
import { sanitizeRawText, type ParseProblem } from "@/parser/result";
import { parseRow, type Line, type ParsedRow } from "@/parser/rows";
import type { TimestampOptions } from "@/parser/timestamps";

export type ParsedFile = {
  /** In file order, including rows that repeat a timestamp. */
  rows: ParsedRow[];
  skippedRows: ParseProblem[];
  /** Set when the whole content is skipped. */
  fileProblem?: ParseProblem;
};

export const OVERSIZED_FILE: ParsedFile = {
  rows: [],
  skippedRows: [],
  fileProblem: { kind: "file_too_large" },
};

/** Bounds the memory for a file of very short lines. */
const MAX_LINE_COUNT = 1_000_000;
/** About a millisecond of parsing. In between, queries and other syncs make progress. */
const LINES_PER_YIELD = 100;

function listNonEmptyLines(texts: string[]): Line[] {
  return texts
    .map((text, index) => ({
      text,
      number: index + 1,
      isTerminated: index < texts.length - 1,
    }))
    .filter((line) => !isEmptyLine(line.text));
}

/** A units row holds no number, and no date or time such as "02-03" or "10:20". */
function isUnitsRow(line: Line, header: Header): boolean {
  const cells = splitCells(line.text, header.delimiter);
  return cells !== null && !cells.some(isNumericCell) && !/\d[-/.:]\d\d/.test(line.text);
}

function describeLine(line: Line, kind: ParseProblem["kind"]): ParseProblem {
  return { kind, line: line.number, rawText: sanitizeRawText(line.text) };
}

/** Parses a logger's CSV file. Invalid content is reported in the result and never throws. */
export async function parseLoggerFile(
  content: Uint8Array,
  options: TimestampOptions,
): Promise<ParsedFile> {
  const texts = legacyHookDecode(content).split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (texts.length > MAX_LINE_COUNT) return OVERSIZED_FILE;

  const file: ParsedFile = { rows: [], skippedRows: [] };
  const lines = listNonEmptyLines(texts);
  // A logger that appends after a restart repeats its title lines along with the header.
  const titleTexts = new Set<string>();
  const lineHeaders = lines.map((line) => parseHeader(line.text));
  // The first header applies to the data rows above it too.
  let header = lineHeaders.find((lineHeader) => lineHeader !== null);
  if (!header)
    return { ...file, fileProblem: lines[0] && describeLine(lines[0], "missing_header") };
  let section: "titles" | "units" | "data" = "titles";

  for (const [index, line] of lines.entries()) {
    if ((index + 1) % LINES_PER_YIELD === 0) await yieldToEventLoop();
    const nextHeader = lineHeaders[index];
    if (nextHeader) {
      header = nextHeader;
      section = "units";
      continue;
    }
    if (titleTexts.has(line.text) || (section === "units" && isUnitsRow(line, header))) continue;

    if (section === "units") section = "data";
    const row = parseRow(line, header, options);
    if (!row.problem) file.rows.push(row.value);
    else if (section === "titles") titleTexts.add(line.text);
    else file.skippedRows.push(describeLine(line, row.problem));
  }
  return file;
}
