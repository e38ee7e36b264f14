import { COLUMN_NAMES, COLUMNS } from "@/parameters";
import type { ProblemKind } from "@/problemKinds";

type ProblemText = { title: string; reason: string };

const PROBLEM_TEXTS: Record<ProblemKind, ProblemText> = {
  download_failed: {
    title: "Download failed",
    reason: "The server refused the file or the transfer broke off. The next sync tries again.",
  },
  directory_unreadable: {
    title: "Folder can’t be opened",
    reason: "Check the folder’s permissions on the FTP server. The next sync tries again.",
  },
  listing_truncated: {
    title: "Folder listing cut short",
    reason:
      "The FTP server lists only part of this folder, so files may be missing. Raise its listing limit (LimitRecursion in Pure-FTPd).",
  },
  unrecognized_file_name: {
    title: "File name not recognized",
    reason: "The file was skipped. Names must look like B01_20260126_1020.csv.",
  },
  missing_header: {
    title: "No timestamp column",
    reason: "The file was skipped because it has no header row with a timestamp column.",
  },
  file_too_large: {
    title: "File too large",
    reason:
      "The file was skipped because it has more than 50 MB or a million lines. Split it into smaller files.",
  },
  malformed_row: {
    title: "Incomplete or damaged row",
    reason:
      "The row was skipped because its fields don’t match the header. If the upload was still running, the next sync reads the rest.",
  },
  invalid_timestamp: {
    title: "Time can’t be read",
    reason: "The row was skipped. Write times like 2026-01-26 10:20:00.",
  },
  ambiguous_date: {
    title: "Day and month unclear",
    reason:
      "The row was skipped because its date could be day-first or month-first, and neither matches the date in the file name.",
  },
  implausible_timestamp: {
    title: "Time in the future or before 2001",
    reason:
      "The row was skipped. Check the logger’s clock and the source’s logger time zone, then rescan all files.",
  },
  outdated_time_zone: {
    title: "Still in the old time zone",
    reason:
      "The file couldn’t be read again after the logger time zone changed. Its readings were kept with their old times.",
  },
  conflicting_duplicate: {
    title: "Same time, different values",
    reason: "A later row has the same time as this one. The later row’s values were kept.",
  },
  out_of_range: { title: "Value out of range", reason: "The value was left out." },
  not_a_number: { title: "Value isn’t a number", reason: "The value was left out." },
  ambiguous_number: {
    title: "Comma in number unclear",
    reason: "The value was left out because its comma could mark decimals or thousands.",
  },
  incomplete_position: {
    title: "Half a position",
    reason: "The position was left out because it needs both a latitude and a longitude.",
  },
  invalid_health_code: {
    title: "Health code can’t be read",
    reason: "The code was left out because it is damaged or longer than 100 characters.",
  },
  unknown_event: {
    title: "Unknown event",
    reason: "The event was ignored. Only START and DEPLOY count as a system start.",
  },
};

export function getProblemText(kind: ProblemKind, column: string | null): ProblemText {
  const text = PROBLEM_TEXTS[kind];
  const name = COLUMN_NAMES.find((candidate) => candidate === column);
  if (kind !== "out_of_range" || !name || name === "health") return text;
  const { min, max } = COLUMNS[name];
  return { ...text, reason: `${text.reason} Valid values are ${min} to ${max}.` };
}
