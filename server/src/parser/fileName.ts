const FILE_NAME_PATTERN = /^([A-Z0-9_-]{1,16})_(\d{4})(\d{2})(\d{2})_\d{4}\.csv$/i;
const SUFFIX_LENGTH = "YYYYMMDD_HHMM.csv".length;

export type FileNameParts = {
  /** Uppercase, like a buoy's code. */
  code: string;
  /** UTC midnight of the date in the name. */
  dateMs: number;
};

/** Parses `<code>_<YYYYMMDD>_<HHMM>.csv`. Returns null for any other name. */
export function parseFileName(fileName: string): FileNameParts | null {
  const [, code, year, month, day] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (code === undefined) return null;
  return {
    code: code.toUpperCase(),
    dateMs: Date.UTC(Number(year), Number(month) - 1, Number(day)),
  };
}

/** Orders paths by the date and time in the file name, then by the whole path. */
export function compareFilePaths(first: string, second: string): number {
  if (first === second) return 0;
  return first.slice(-SUFFIX_LENGTH) + first < second.slice(-SUFFIX_LENGTH) + second ? -1 : 1;
}
