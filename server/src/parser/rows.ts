import type { COLUMNS, NumericColumnName } from "@/parameters";
import {
  isMissingCell,
  parseEventCell,
  parseHealthCell,
  parseNumberCell,
  type StartKind,
} from "@/parser/cells";
import { splitCells, type Header } from "@/parser/lines";
import { sanitizeRawText, type ParseProblem, type ParseResult } from "@/parser/result";
import { parseTimestamp, type ParsedTimestamp, type TimestampOptions } from "@/parser/timestamps";

type NumericField = (typeof COLUMNS)[NumericColumnName]["field"];

export type Measurements = Record<NumericField, number | null> & { healthCode: string | null };

export type ParsedRow = ParsedTimestamp & {
  line: number;
  measurements: Measurements;
  hasEventColumn: boolean;
  startKind: StartKind | null;
  rejectedCells: ParseProblem[];
};

export type Line = { text: string; number: number; isTerminated: boolean };

function hasExpectedCellCount(cells: string[], { columnNames }: Header, line: Line): boolean {
  if (cells.length >= columnNames.length) {
    return cells.slice(columnNames.length).every((cell) => cell === "");
  }
  // An unterminated short line is an interrupted upload, whose last cell may be cut.
  const omitsOnlyEvent = cells.length === columnNames.length - 1 && columnNames.at(-1) === "event";
  return omitsOnlyEvent && line.isTerminated;
}

/** A problem in the result means that the whole row is skipped. */
export function parseRow(
  line: Line,
  header: Header,
  options: TimestampOptions,
): ParseResult<ParsedRow> {
  const cells = splitCells(line.text, header.delimiter);
  if (!cells || !hasExpectedCellCount(cells, header, line)) return { problem: "malformed_row" };
  const getText = (column: string) => cells[header.columnNames.indexOf(column)] ?? "";

  const timestamp = parseTimestamp(getText("timestamp"), options);
  if (timestamp.problem) return timestamp;
  const { ts, utcOffsetMin } = timestamp.value;
  const rejectedCells: ParseProblem[] = [];

  function rejectCell(column: string, kind: ParseProblem["kind"]): null {
    const rawText = sanitizeRawText(getText(column));
    rejectedCells.push({ kind, line: line.number, column, rawText, ts });
    return null;
  }

  function readCell<Value>(column: string, parseCell: (text: string) => ParseResult<Value>) {
    const text = getText(column);
    if (isMissingCell(text)) return null;
    const result = parseCell(text);
    return result.problem ? rejectCell(column, result.problem) : result.value;
  }

  function readNumber(column: NumericColumnName) {
    return readCell(column, (text) => parseNumberCell(text, column, header.delimiter));
  }

  const lat = readNumber("lat");
  const lon = readNumber("lon");
  if (lat !== null && isMissingCell(getText("lon"))) rejectCell("lat", "incomplete_position");
  if (lon !== null && isMissingCell(getText("lat"))) rejectCell("lon", "incomplete_position");
  const hasFix = lat !== null && lon !== null && !(lat === 0 && lon === 0);

  return {
    value: {
      ts,
      utcOffsetMin,
      line: line.number,
      measurements: {
        lat: hasFix ? lat : null,
        lon: hasFix ? lon : null,
        tempC: readNumber("temp_c"),
        salinityPsu: readNumber("sal_psu"),
        ph: readNumber("ph"),
        doMgL: readNumber("do_mgl"),
        turbidityFnu: readNumber("turb_fnu"),
        chlUgL: readNumber("chl_ugl"),
        bgaUgL: readNumber("bga_ugl"),
        batteryV: readNumber("batt_v"),
        healthCode: readCell("health", parseHealthCell),
      },
      hasEventColumn: header.columnNames.includes("event"),
      startKind: readCell("event", parseEventCell),
      rejectedCells,
    },
  };
}
