import { FTPError } from "basic-ftp";
import type { FtpConnectionPool } from "@/ftp/connectionPool";
import { getDateSubdirectories, isDayDirectory, ROOT_DIRECTORY } from "@/ftp/dateTree";
import { classifyFtpError } from "@/ftp/sourceError";
import { listDirectory, type DirectoryListing } from "@/ftp/transfers";
import { parseFileName } from "@/parser/fileName";
import { sanitizeRawText } from "@/parser/result";
import type { ProblemKind } from "@/problemKinds";
import type { ListedFile } from "@/sync/changeDetection";

export type ScanProblem = { kind: ProblemKind; path: string; buoyId?: string };

/** Lists the date directories of one source and collects the codes and problems that it finds. */
export class TreeScanner {
  readonly discoveredCodes = new Set<string>();
  readonly problemsByPath = new Map<string, ScanProblem>();

  constructor(
    private readonly pool: FtpConnectionPool,
    private readonly buoyIdsByCode: Map<string, string>,
  ) {}

  /**
   * Descends from the root through the directories that `shouldVisit` accepts. Only the parent's
   * listing tells a missing directory from a denied one: CWD answers 550 to both.
   */
  async findDayDirectories(shouldVisit: (directory: string) => boolean): Promise<string[]> {
    let directories = [ROOT_DIRECTORY];
    while (!directories.every(isDayDirectory)) {
      const subdirectories: string[] = [];
      await this.listDirectories(directories, (directory, listing) => {
        subdirectories.push(...getDateSubdirectories(directory, listing).filter(shouldVisit));
      });
      directories = subdirectories;
    }
    return directories;
  }

  /** Removes directories from the end of `queue` and passes each one's buoy files to `onFiles`. */
  listBuoyFiles(
    queue: string[],
    onFiles: (files: ListedFile[]) => Promise<void>,
    shouldPause: () => boolean,
  ): Promise<void> {
    return this.listDirectories(
      queue,
      (directory, listing) => onFiles(this.selectBuoyFiles(directory, listing)),
      shouldPause,
    );
  }

  reportProblem(problem: ScanProblem): void {
    this.problemsByPath.set(problem.path, problem);
  }

  private listDirectories(
    queue: string[],
    onListing: (directory: string, listing: DirectoryListing) => Promise<void> | void,
    shouldPause = () => false,
  ): Promise<void> {
    return this.pool.drainQueue({
      queue,
      shouldPause,
      transferItem: listDirectory,
      onSuccess: async (path, listing) => {
        if (listing.isTruncated) this.reportProblem({ kind: "listing_truncated", path });
        await onListing(path, listing);
      },
      onFailure: (path, error) => {
        if (path === ROOT_DIRECTORY) {
          const isDenied = error instanceof FTPError && error.code === 550;
          throw classifyFtpError(error, isDenied ? "basePath" : "transfer");
        }
        this.reportProblem({ kind: "directory_unreadable", path });
      },
    });
  }

  private selectBuoyFiles(directory: string, { entries }: DirectoryListing): ListedFile[] {
    return entries.flatMap((entry) => {
      if (entry.isDirectory || !/^[^.].*\.csv$/i.test(entry.name)) return [];
      const path = `${directory}/${entry.name}`;
      const nameParts = parseFileName(entry.name);
      if (!nameParts) {
        this.reportProblem({ kind: "unrecognized_file_name", path: sanitizeRawText(path) });
        return [];
      }
      this.discoveredCodes.add(nameParts.code);
      const buoyId = this.buoyIdsByCode.get(nameParts.code);
      // A download that failed in this sync waits for the next one.
      return buoyId && !this.problemsByPath.has(path) ? { buoyId, path, entry, ...nameParts } : [];
    });
  }
}
