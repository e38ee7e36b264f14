import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "@/services/types";

/** The system does not purge the document directory, so exports can be shared again offline. */
function getExportFile(path: string): File {
  return new File(Paths.document, "exports", path);
}

export const fileService: FileService = {
  async downloadFile({ url, headers, path, signal, onProgress }) {
    // Android writes directly to the destination and leaves a partial file after a failure.
    const partialFile = new File(Paths.cache, "export.partial");
    await File.downloadFileAsync(url, partialFile, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    const file = getExportFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(file);
  },

  shareFile(path) {
    return shareAsync(getExportFile(path).uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },

  deleteFile(path) {
    const file = getExportFile(path);
    if (!file.exists) return;
    file.delete();
    if (file.parentDirectory.list().length === 0) file.parentDirectory.delete();
  },
};
