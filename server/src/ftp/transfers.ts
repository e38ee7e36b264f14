import { posix } from "node:path";
import { Writable } from "node:stream";
import { FTPError, type FileInfo } from "basic-ftp";
import type { FtpConnection } from "@/ftp/connection";
import type { ModifiedTime } from "@/ftp/modifiedTimes";
import { SECOND_MS } from "@/time";

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
/** Sets the deadline of a download. The idle timeout never expires on a trickling transfer. */
const MIN_BYTES_PER_SECOND = 8 * 1024;

export type DirectoryListing = { entries: FileInfo[]; isTruncated: boolean };

/**
 * Lists `directory`, relative to the base directory. Enters it first, because some servers answer
 * `LIST <path>` of a missing or denied directory with an empty listing.
 */
export async function listDirectory(
  { client, baseDirectory }: FtpConnection,
  directory: string,
): Promise<DirectoryListing> {
  await client.cd(posix.join(baseDirectory, directory));
  // Pure-FTPd reports truncation only in its 226 reply, which `Client.list` does not return.
  let replyText = "";
  const recordReply = (chunk: string) => (replyText += chunk);
  client.ftp.socket.on("data", recordReply);
  try {
    const entries = await client.list();
    return { entries, isTruncated: /^226.*truncated/im.test(replyText) };
  } finally {
    client.ftp.socket.off("data", recordReply);
  }
}

/** Returns null when the server refuses MDTM. */
export async function fetchExactTime(
  { client, baseDirectory }: FtpConnection,
  path: string,
): Promise<ModifiedTime | null> {
  try {
    const date = await client.lastMod(posix.join(baseDirectory, path));
    return Number.isNaN(date.getTime()) ? null : { date, precisionMs: SECOND_MS };
  } catch (error) {
    if (error instanceof FTPError) return null;
    throw error;
  }
}

/** Rejects a transfer shorter than `listedSize`, which some servers confirm with 226. */
export async function downloadFile(
  { client, baseDirectory }: FtpConnection,
  path: string,
  listedSize: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  const destination = new Writable({
    write(chunk: Buffer, _encoding, callback) {
      chunks.push(chunk);
      byteCount += chunk.length;
      const isTooLarge = byteCount > MAX_FILE_BYTES;
      callback(isTooLarge ? new Error(`${path} exceeds ${MAX_FILE_BYTES} bytes`) : null);
    },
  });

  const deadlineMs = 3 * client.ftp.timeout + (listedSize / MIN_BYTES_PER_SECOND) * SECOND_MS;
  const deadline = setTimeout(() => client.close(), deadlineMs);
  try {
    await client.downloadTo(destination, posix.join(baseDirectory, path));
  } finally {
    clearTimeout(deadline);
  }
  if (byteCount < listedSize) {
    throw new Error(`Received ${byteCount} of ${listedSize} bytes of ${path}`);
  }
  return Buffer.concat(chunks);
}
