import type { FileService } from "@/services/types";

function openFileCache(): Promise<Cache> {
  return caches.open("exports");
}

/** Keeps files in Cache Storage. Sharing a file downloads it. */
export const browserFiles: FileService = {
  async downloadFile({ url, headers, path, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok || !response.body)
      throw new Error(`Download failed with status ${response.status}`);

    let byteCount = 0;
    const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress(byteCount);
        controller.enqueue(chunk);
      },
    });
    await (
      await openFileCache()
    ).put(`/${path}`, new Response(response.body.pipeThrough(progressCounter)));
  },

  async shareFile(path) {
    const response = await (await openFileCache()).match(`/${path}`);
    if (!response) throw new Error(`No file at ${path}`);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await response.blob());
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
  },

  deleteFile(path) {
    openFileCache().then((cache) => cache.delete(`/${path}`));
  },
};
