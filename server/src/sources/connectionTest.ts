import { FTPError } from "basic-ftp";
import { eq } from "drizzle-orm";
import { attempt } from "es-toolkit";
import type { ServerContext } from "@/context";
import { isFailureStatus, sources, type SourceRow } from "@/db/schema";
import { requestSync } from "@/db/syncRequests";
import { openFtpConnection, type FtpConnection, type FtpOptions } from "@/ftp/connection";
import { getDateSubdirectories, isDayDirectory, ROOT_DIRECTORY } from "@/ftp/dateTree";
import { decryptPassword } from "@/ftp/passwords";
import { classifyFtpError } from "@/ftp/sourceError";
import { listDirectory } from "@/ftp/transfers";
import { parseFileName } from "@/parser/fileName";
import { getSourceRow } from "@/sources/queries";
import type { ConnectionTestInput, ConnectionTestResult } from "@/sources/schemas";
import { assertPasswordProvided, hasSameLogin } from "@/sources/storedPassword";

const MAX_LISTING_COUNT = 8;

/** Lists the newest directories of the tree, depth first. */
async function findRecentCodes(connection: FtpConnection): Promise<string[]> {
  const codes = new Set<string>();
  const directories = [ROOT_DIRECTORY];
  for (let listingCount = 0; listingCount < MAX_LISTING_COUNT; listingCount++) {
    const directory = directories.shift();
    if (directory === undefined) break;
    const listing = await listDirectory(connection, directory).catch((error) => {
      // A denied subdirectory is left to the import report.
      if (directory === ROOT_DIRECTORY || !(error instanceof FTPError)) throw error;
    });
    if (!listing) continue;
    directories.unshift(...getDateSubdirectories(directory, listing));
    for (const entry of listing.entries) {
      const code = parseFileName(entry.name)?.code;
      if (code && isDayDirectory(directory)) codes.add(code);
    }
  }
  return [...codes].sort();
}

async function probeServer(options: FtpOptions): Promise<ConnectionTestResult> {
  const connection = await openFtpConnection(options);
  try {
    const codes = await findRecentCodes(connection);
    const message =
      codes.length > 0
        ? `Found files from ${codes.join(", ")}.`
        : "No buoy files were found in YYYY/MM/DD folders under the base path.";
    return { status: "ok", message, codes };
  } finally {
    connection.client.close();
  }
}

/** True when `input` holds exactly the stored settings of `source`. */
function isUnchanged(source: SourceRow, input: ConnectionTestInput, encryptionKey: string) {
  if (!hasSameLogin(source, input) || source.basePath !== input.basePath) return false;
  const [, storedPassword] = attempt(() => decryptPassword(source.passwordRef, encryptionKey));
  return input.password === "" || input.password === storedPassword;
}

async function storeResult(
  context: ServerContext,
  source: SourceRow,
  result: ConnectionTestResult,
) {
  const isSuccess = result.status === "ok";
  // A test reads no files, so it cannot clear parse errors.
  if (isSuccess && source.lastSyncStatus === "parse_errors") return;
  await context.db
    .update(sources)
    .set({ lastSyncStatus: result.status, lastError: isSuccess ? null : result.message })
    .where(eq(sources.id, source.id));
  if (isSuccess && isFailureStatus(source.lastSyncStatus)) {
    await requestSync(context.db, "recent", source.id);
    context.wakeSyncScheduler();
  }
}

export async function testConnection(
  context: ServerContext,
  input: ConnectionTestInput,
): Promise<ConnectionTestResult> {
  const { ENCRYPTION_KEY, FTP_TIMEOUT_MS } = context.config;
  const source = input.sourceId ? await getSourceRow(context.db, input.sourceId) : undefined;
  if (source) assertPasswordProvided(source, input);

  let result: ConnectionTestResult;
  try {
    const password =
      source && input.password === ""
        ? decryptPassword(source.passwordRef, ENCRYPTION_KEY)
        : input.password;
    result = await probeServer({ ...input, password, timeoutMs: FTP_TIMEOUT_MS });
  } catch (error) {
    const { status, message } = classifyFtpError(error, "transfer");
    result = { status, message, codes: [] };
  }

  if (source && isUnchanged(source, input, ENCRYPTION_KEY)) {
    await storeResult(context, source, result);
  }
  return result;
}
