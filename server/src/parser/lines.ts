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

/** Returns null unless one of the cells of `line` is "timestamp". */
export function parseHeader(line: string): Header | null {
  if (!/timestamp/i.test(line)) return null;
  for (const delimiter of DELIMITERS) {
    const cells = splitCells(line.toLowerCase(), delimiter);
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
