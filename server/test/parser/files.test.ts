import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { parseLoggerFile } from "@/parser/files";
import { buildCsv, CSV_HEADER } from "../support/factories";

const OPTIONS = { fileDateMs: Date.UTC(2026, 1, 3), utcOffsetMin: 0, now: new Date("2026-03-01") };
const ROWS = [
  { timestamp: "2026-02-03T10:00:00Z", temp_c: 10.5 },
  { timestamp: "2026-02-03T10:10:00Z", temp_c: 12.5 },
  { timestamp: "2026-02-03T10:20:00Z", temp_c: 14.5 },
];
const CLEAN_CSV = buildCsv(ROWS);
const [, FIRST_LINE, SECOND_LINE] = CLEAN_CSV.split("\n");
const TITLE = '"TOA5","B01","CR300"';
const UNITS = "TS,deg,deg,C,PSU,,mg/L,FNU,ug/L,ug/L,V,,\n,Smp,Smp";

const parseContent = (content) => parseLoggerFile(Buffer.from(content), OPTIONS);
const parseCells = async (cells) => (await parseContent(buildCsv([cells]))).rows[0];
const getTemperatures = (file) => file.rows.map((row) => row.measurements.tempC);
const omitLineNumbers = (file) => ({ ...file, rows: file.rows.map(({ line, ...row }) => row) });

describe("gives the result of a clean file", () => {
  test.for([
    ["a UTF-8 BOM", `\uFEFF${CLEAN_CSV}`],
    ["UTF-16LE", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le").swap16()],
    ["CRLF", CLEAN_CSV.replaceAll("\n", "\r\n")],
    ["CR", CLEAN_CSV.replaceAll("\n", "\r")],
    ["no final line ending", CLEAN_CSV.trimEnd()],
    ["quoted cells", CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ["padded quoted cells", CLEAN_CSV.replace(/[^,\n]+/g, ' "$&" ')],
    ["signs and exponents", CLEAN_CSV.replace("10.5", "+1.05E1")],
    ["semicolons and decimal commas", CLEAN_CSV.replaceAll(",", ";").replaceAll(".", ",")],
    ["tabs", CLEAN_CSV.replaceAll(",", "\t")],
    ["an uppercase, padded header", CLEAN_CSV.toUpperCase().replaceAll(",", " , ")],
    ["spaces in column names", CLEAN_CSV.replaceAll("_", " ")],
    ["reordered columns", buildCsv(ROWS, CSV_HEADER.split(",").reverse().join(","))],
    ["an unknown column", buildCsv(ROWS, `record,${CSV_HEADER}`)],
    ["trailing delimiters", CLEAN_CSV.replaceAll("\n", ",,\n")],
    ["empty rows", CLEAN_CSV.replaceAll("\n", "\n\n,,,,\n")],
    ["NUL padding", `${CLEAN_CSV}\0\0\0\x1a`],
    ["title rows", `${TITLE}\nDeployed 2026-02-01\n${CLEAN_CSV}`],
    ["a data row above the header", `${FIRST_LINE}\n${buildCsv(ROWS.slice(1))}`],
    ["units rows", CLEAN_CSV.replace(FIRST_LINE, `${UNITS}\n$&`)],
    [
      "a repeated header block",
      `${TITLE}\n${CLEAN_CSV.replace(SECOND_LINE, `${TITLE}\n${CSV_HEADER}\n${UNITS}\n$&`)}`,
    ],
    ["an omitted event field", CLEAN_CSV.replaceAll("OK,", "OK")],
  ])("with %s", async ([, content]) => {
    expect(omitLineNumbers(await parseContent(content))).toEqual(
      omitLineNumbers(await parseContent(CLEAN_CSV)),
    );
  });
});

describe("cells", () => {
  test("maps every column to its field", async () => {
    expect((await parseCells({})).measurements).toEqual({
      lat: 37.86,
      lon: -76.14,
      tempC: 12.5,
      salinityPsu: 16.1,
      ph: 8.04,
      doMgL: 6.7,
      turbidityFnu: 4.3,
      chlUgL: 11.2,
      bgaUgL: 1.8,
      batteryV: 12.9,
      healthCode: "OK",
    });
  });

  test.for(["", "NAN", '"NAN"', "NaN", "NA"])(
    "treats %j as missing, not rejected",
    async (text) => {
      expect(await parseCells({ temp_c: text })).toMatchObject({
        measurements: { tempC: null },
        rejectedCells: [],
      });
    },
  );

  test.for([0, -5, 45])("accepts a temperature of %d", async (value) => {
    expect((await parseCells({ temp_c: value })).measurements.tempC).toBe(value);
  });

  test.for([
    ["temp_c", "45.01", "out_of_range"],
    ["temp_c", "-9999", "out_of_range"],
    ["sal_psu", "45.1", "out_of_range"],
    ["ph", "14.1", "out_of_range"],
    ["do_mgl", "25.1", "out_of_range"],
    ["turb_fnu", "4001", "out_of_range"],
    ["chl_ugl", "401", "out_of_range"],
    ["bga_ugl", "-0.02", "out_of_range"],
    ["batt_v", "30.1", "out_of_range"],
    ["temp_c", "0x10", "not_a_number"],
    ["temp_c", "12.5abc", "not_a_number"],
    ["event", "CAL", "unknown_event"],
  ])("rejects %s = %s as %s", async ([column, rawText, kind]) => {
    expect((await parseCells({ [column]: rawText })).rejectedCells).toMatchObject([
      { kind, column, rawText, line: 2 },
    ]);
  });

  test("stores a rejected cell as null and keeps the rest of the row", async () => {
    expect((await parseCells({ temp_c: 99 })).measurements).toMatchObject({
      tempC: null,
      ph: 8.04,
    });
  });

  test("rejects a comma that could separate decimals or thousands", async () => {
    expect((await parseCells({ turb_fnu: '"1,234"' })).rejectedCells[0].kind).toBe(
      "ambiguous_number",
    );
  });

  test("reads a thousands separator beside a decimal point", async () => {
    expect((await parseCells({ turb_fnu: '"1,234.5"' })).measurements.turbidityFnu).toBe(1234.5);
  });

  test.for([
    { lat: 0, lon: 0 },
    { lat: 91, lon: 10 },
    { lat: 54, lon: "" },
  ])("has no fix for $lat, $lon", async (position) => {
    expect((await parseCells(position)).measurements).toMatchObject({ lat: null, lon: null });
  });

  test("has a fix on the equator", async () => {
    expect((await parseCells({ lat: 0, lon: 9 })).measurements).toMatchObject({ lat: 0, lon: 9 });
  });

  test.for([
    ["START", "reboot"],
    ["deploy", "deploy"],
  ])("reads the event %s as %s", async ([event, expectedKind]) => {
    expect((await parseCells({ event })).startKind).toBe(expectedKind);
  });
});

describe("damaged content", () => {
  test.for([
    ["an unbalanced quote", `"${SECOND_LINE}`],
    ["corrupt bytes", "\x00\xff\x07garbage"],
    ["too few cells", SECOND_LINE.slice(0, 40)],
    ["two rows without a line ending between them", SECOND_LINE + SECOND_LINE],
  ])("skips only the row with %s", async ([, damagedLine]) => {
    const file = await parseContent(CLEAN_CSV.replace(SECOND_LINE, damagedLine));
    expect(getTemperatures(file)).toEqual([10.5, 14.5]);
    expect(file.skippedRows).toMatchObject([{ kind: "malformed_row", line: 3 }]);
  });

  test.for(["2.9,OK,\n", "K,\n"])("skips a last row that is cut before %j", async (missingText) => {
    expect(getTemperatures(await parseContent(CLEAN_CSV.slice(0, -missingText.length)))).toEqual([
      10.5, 12.5,
    ]);
  });

  test("reports an unreadable first timestamp instead of taking it for a units row", async () => {
    const { skippedRows } = await parseContent(buildCsv([{ timestamp: "unknown" }]));
    expect(skippedRows).toMatchObject([{ kind: "invalid_timestamp", line: 2 }]);
  });

  test("reports a file without a timestamp column", async () => {
    const { fileProblem } = await parseContent("time,temp_c\n10:00,12\n");
    expect(fileProblem).toEqual({ kind: "missing_header", line: 1, rawText: "time,temp_c" });
  });

  test.for(["", `${CSV_HEADER}\n`])("finds no problem in the file %j", async (content) => {
    expect(await parseContent(content)).toEqual({ rows: [], skippedRows: [] });
  });

  test("refuses a file of more than a million lines", async () => {
    expect((await parseContent("x\n".repeat(1_000_001))).fileProblem).toEqual({
      kind: "file_too_large",
    });
  });

  test("never throws on arbitrary bytes", async () => {
    const fragment = fc.oneof(
      fc.uint8Array(),
      fc.constantFrom(`${CSV_HEADER}\n`, FIRST_LINE, "\n", '"', ",", ";", "\t").map(Buffer.from),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment, { maxLength: 30 }), async (fragments) => {
        await expect(parseContent(Buffer.concat(fragments))).resolves.toHaveProperty("rows");
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test("lets other tasks run while it parses a long file", async () => {
  const otherTask = vi.fn();
  setImmediate(otherTask);
  await parseContent(buildCsv(Array(500).fill({})));
  expect(otherTask).toHaveBeenCalled();
});
