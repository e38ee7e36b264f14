import type { FtpConnection } from "@/ftp/connection";
import { matchesModifiedTime } from "@/ftp/modifiedTimes";
import { downloadFile, fetchExactTime, MAX_FILE_BYTES } from "@/ftp/transfers";
import { OVERSIZED_FILE, parseLoggerFile, type ParsedFile } from "@/parser/files";
import type { PendingFile } from "@/sync/changeDetection";

type FileVersion = { listing: PendingFile; modifiedAt: Date };

/** `bytes` is null for a file above the size limit. */
export type DownloadedFile = FileVersion & { bytes: Buffer | null };
export type ParsedDownload = FileVersion & { content: ParsedFile };

/** Returns null when the exact time of `file` proves it unchanged. */
export async function downloadPendingFile(
  connection: FtpConnection,
  file: PendingFile,
): Promise<DownloadedFile | null> {
  // The time is read before the content, so that a write in between is detected next time.
  const exactTime = file.needsExactTime ? await fetchExactTime(connection, file.path) : null;
  const time = exactTime ?? file.listedTime;
  if (file.syncedModifiedAt && matchesModifiedTime(file.syncedModifiedAt, time)) return null;

  const bytes =
    file.size > MAX_FILE_BYTES ? null : await downloadFile(connection, file.path, file.size);
  return { listing: file, modifiedAt: time.date, bytes };
}

export async function parseDownloads(
  files: DownloadedFile[],
  utcOffsetMin: number,
  now: Date,
): Promise<ParsedDownload[]> {
  const parsedFiles: ParsedDownload[] = [];
  for (const { listing, modifiedAt, bytes } of files) {
    const content = bytes
      ? await parseLoggerFile(bytes, { fileDateMs: listing.dateMs, utcOffsetMin, now })
      : OVERSIZED_FILE;
    parsedFiles.push({ listing, modifiedAt, content });
  }
  return parsedFiles;
}
