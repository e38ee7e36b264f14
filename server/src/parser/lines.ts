import { CsvError, parse } from "csv-parse/sync";
import { dropRightWhile } from "es-toolkit";

const DELIMITERS = [",", ";", "\t"];

export type Header = {
  delimiter: string;
  /** Lowercase, in file order. */
  columnNames: string[];
};

/**
 * Splits one line into trimmed cells, or returns null when a quote is unbalanced. Lines are
 * parsed separately so that a stray quote cannot consume the following rows.
 */
export function splitCells(line: string, delimiter: string): string[] | null {
  if (!line.includes('"')) return line.split(delimiter).map((cell) => cell.trim());
  try {
    const [cells = []] = parse(line, { delimiter, trim: delimiter !== "\t", relax_quotes: true });
    return cells.map((cell) => cell.trim());
  } catch (error) {
    if (error instanceof CsvError) return null;
    throw error;
  }
}

/** "TEMP_C", "Temp C" and "Temp (C)" all give "temp_c". */
function normalizeColumnName(cell: string): string {
  return (cell.toLowerCase().match(/[\p{L}\d]+/gu) ?? [cell]).join("_");
}

/** Returns null unless one of the cells of `line` is "timestamp". */
export function parseHeader(line: string): Header | null {
  if (!/timestamp/i.test(line)) return null;
  for (const delimiter of DELIMITERS) {
    const cells = splitCells(line, delimiter)?.map(normalizeColumnName);
    if (cells?.includes("timestamp")) {
      return { delimiter, columnNames: dropRightWhile(cells, (cell) => cell === "") };
    }
  }
  return null;
}

/** Matches lines of empty cells, NUL padding and the DOS end-of-file character too. */
export function isEmptyLine(line: string): boolean {
  return /^[\s,;"\p{Cc}]*$/u.test(line);
}
