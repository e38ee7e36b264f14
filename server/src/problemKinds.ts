/** The cell is stored as null. */
const CELL_PROBLEM_KINDS = [
  "out_of_range",
  "not_a_number",
  "ambiguous_number",
  "incomplete_position",
  "invalid_health_code",
  "unknown_event",
] as const;

/** The row is skipped. */
const ROW_PROBLEM_KINDS = [
  "malformed_row",
  "invalid_timestamp",
  "ambiguous_date",
  "implausible_timestamp",
] as const;

/** The content of the file is skipped until the file changes. */
const FILE_PROBLEM_KINDS = ["missing_header", "file_too_large"] as const;

/** The next sync retries the path, whatever its date. */
export const ACCESS_PROBLEM_KINDS = [
  "download_failed",
  "directory_unreadable",
  "listing_truncated",
] as const;

export const PROBLEM_KINDS = [
  ...ACCESS_PROBLEM_KINDS,
  "unrecognized_file_name",
  ...FILE_PROBLEM_KINDS,
  ...ROW_PROBLEM_KINDS,
  "outdated_time_zone",
  "conflicting_duplicate",
  ...CELL_PROBLEM_KINDS,
] as const;

export type ProblemKind = (typeof PROBLEM_KINDS)[number];
