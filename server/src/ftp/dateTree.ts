import { posix } from "node:path";
import type { DirectoryListing } from "@/ftp/transfers";

/** The base directory itself. Its descendants are "YYYY", "YYYY/MM" and "YYYY/MM/DD". */
export const ROOT_DIRECTORY = "";

export function isDayDirectory(directory: string): boolean {
  return directory.length === "YYYY/MM/DD".length;
}

export function formatDayDirectory(date: Date): string {
  return date.toISOString().slice(0, 10).replaceAll("-", "/");
}

/** Returns the year, month or day directories in the listing of `parent`, newest first. */
export function getDateSubdirectories(parent: string, { entries }: DirectoryListing): string[] {
  if (isDayDirectory(parent)) return [];
  const namePattern = parent === ROOT_DIRECTORY ? /^\d{4}$/ : /^\d{2}$/;
  return entries
    .filter((entry) => !entry.isFile && namePattern.test(entry.name))
    .map((entry) => posix.join(parent, entry.name))
    .sort()
    .reverse();
}
