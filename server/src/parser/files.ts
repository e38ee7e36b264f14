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

function listNonEmptyLines(texts: string[]): Line[] {
  return texts
    .map((text, index) => ({
      text,
      number: index + 1,
      isTerminated: index < texts.length - 1,
    }))
    .filter((line) => !isEmptyLine(line.text));
}

function findFirstHeader(lines: Line[]): Header | null {
  const headerLine = lines.find((line) => parseHeader(line.text));
  return headerLine ? parseHeader(headerLine.text) : null;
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
export function parseLoggerFile(content: Uint8Array, options: TimestampOptions): ParsedFile {
  const texts = legacyHookDecode(content).split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (texts.length > MAX_LINE_COUNT) return OVERSIZED_FILE;

  const file: ParsedFile = { rows: [], skippedRows: [] };
  const lines = listNonEmptyLines(texts);
  // A logger that appends after a restart repeats its title lines along with the header.
  const titleTexts = new Set<string>();
  // The first header applies to the data rows above it too.
  let header = findFirstHeader(lines);
  if (!header)
    return { ...file, fileProblem: lines[0] && describeLine(lines[0], "missing_header") };
  let section: "titles" | "units" | "data" = "titles";

  for (const line of lines) {
    const nextHeader = parseHeader(line.text);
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
