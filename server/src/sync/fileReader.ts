import type { FtpConnection } from "@/ftp/connection";
import { matchesModifiedTime } from "@/ftp/modifiedTimes";
import { downloadFile, fetchExactTime, MAX_FILE_BYTES } from "@/ftp/transfers";
import { parseLoggerFile, type ParsedFile } from "@/parser/files";
import type { PendingFile } from "@/sync/changeDetection";

export type DownloadedFile = { listing: PendingFile; modifiedAt: Date; content: ParsedFile };

const OVERSIZED_CONTENT: ParsedFile = {
  rows: [],
  skippedRows: [],
  fileProblem: { kind: "file_too_large" },
};

/** Downloads and parses `file`. Returns null when its exact time proves it unchanged. */
export async function readPendingFile(
  connection: FtpConnection,
  file: PendingFile,
  utcOffsetMin: number,
  now: Date,
): Promise<DownloadedFile | null> {
  // The time is read before the content, so that a write in between is detected next time.
  const exactTime = file.needsExactTime ? await fetchExactTime(connection, file.path) : null;
  const time = exactTime ?? file.listedTime;
  if (file.syncedModifiedAt && matchesModifiedTime(file.syncedModifiedAt, time)) return null;

  if (file.size > MAX_FILE_BYTES) {
    return { listing: file, modifiedAt: time.date, content: OVERSIZED_CONTENT };
  }
  const bytes = await downloadFile(connection, file.path, file.size);
  const content = parseLoggerFile(bytes, { fileDateMs: file.dateMs, utcOffsetMin, now });
  return { listing: file, modifiedAt: time.date, content };
}
