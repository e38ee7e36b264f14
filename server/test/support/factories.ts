import { insertRows } from "@/db/bulk";
import { readings } from "@/db/schema";
import { addMs, MINUTE_MS } from "@/time";
import { FTP_LOGIN } from "../../dev/ftpStandIn";
import { LOOPBACK_HOST } from "../../dev/network";
import { CSV_HEADER } from "../../dev/simulator/samples";
import { buildUploadPath } from "../../dev/simulator/uploads";

export { CSV_HEADER };
export const HEADER_WITHOUT_EVENT = CSV_HEADER.replace(",event", "");

const DEFAULT_CELLS = {
  timestamp: "2026-02-03T10:20:00Z",
  lat: 37.86,
  lon: -76.14,
  temp_c: 12.5,
  sal_psu: 16.1,
  ph: 8.04,
  do_mgl: 6.7,
  turb_fnu: 4.3,
  chl_ugl: 11.2,
  bga_ugl: 1.8,
  batt_v: 12.9,
  health: "OK",
  event: "",
};

export function buildCsv(rows, header = CSV_HEADER) {
  const lines = rows.map((row) =>
    header.split(",").map((column) => ({ ...DEFAULT_CELLS, ...row })[column]),
  );
  return [header, ...lines, ""].join("\n");
}

/** Writes `rows` to a file that is named after the last row's time. Returns the file's path. */
export function uploadRows(ftp, rows, { code = "B01", header, uploadAt } = {}) {
  const time = uploadAt ?? rows.at(-1).timestamp ?? DEFAULT_CELLS.timestamp;
  const path = buildUploadPath(code, new Date(time));
  ftp.writeFile(path, buildCsv(rows, header));
  return path;
}

export function buildTimestamps(start, count, stepMin) {
  return Array.from({ length: count }, (_, index) =>
    addMs(new Date(start), index * stepMin * MINUTE_MS).toISOString(),
  );
}

/** Uploads `fileCount` files of one row each, four hours apart. Returns their paths. */
export function uploadArchive(ftp, fileCount, { start = "2025-06-01T00:00:00Z", code } = {}) {
  return buildTimestamps(start, fileCount, 240).map((timestamp, index) =>
    uploadRows(ftp, [{ timestamp, temp_c: index % 50, event: index % 20 ? "" : "START" }], {
      code,
    }),
  );
}

export function buildSourceInput(ftp, overrides) {
  return {
    label: "Lab server",
    host: LOOPBACK_HOST,
    port: ftp.port,
    basePath: "/",
    useTls: false,
    ...FTP_LOGIN,
    ...overrides,
  };
}

export function buildBuoyInput(source, overrides) {
  return { name: "Smith Point", code: "B01", sourceId: source.id, ...overrides };
}

/** Stores readings without a sync. Each row needs `ts`. */
export function insertReadings(server, buoy, rows) {
  const origin = { sourceFile: "factory.csv", sourceLine: 2, hasEventColumn: true };
  return insertRows(
    server.db,
    readings,
    rows.map((row) => ({ buoyId: buoy.id, ...origin, ...row, ts: new Date(row.ts) })),
  );
}

/** Stores one reading per value of `field`, from midnight of 3 February 2026. */
export function insertSeries(server, buoy, field, values, stepMin = 20) {
  const timestamps = buildTimestamps("2026-02-03T00:00:00Z", values.length, stepMin);
  return insertReadings(
    server,
    buoy,
    timestamps.map((ts, index) => ({ ts, [field]: values[index] })),
  );
}

export const FEBRUARY_3 = { from: "2026-02-03T00:00:00Z", to: "2026-02-03T23:59:59.999Z" };
export const YEAR_2026 = { from: "2026-01-01T00:00:00Z", to: "2026-12-31T23:59:59.999Z" };
