import type { DownloadedFile } from "@/sync/fileReader";

const MAX_BATCH_BYTES = 256 * 1024;
const MAX_BATCH_DELAY_MS = 500;

/** Groups downloaded files into batches and writes one batch while the next one downloads. */
export class BatchWriter {
  private files: DownloadedFile[] = [];
  private byteCount = 0;
  private flushTimer: NodeJS.Timeout | undefined;
  /** Stays rejected after a failed write, so that every later `flush` rejects too. */
  private lastWrite = Promise.resolve();
  private hasFailed = false;

  constructor(private readonly writeBatch: (files: DownloadedFile[]) => Promise<void>) {}

  /** Waits while the database is a full batch behind, which bounds memory use. */
  async add(file: DownloadedFile): Promise<void> {
    this.files.push(file);
    this.byteCount += file.bytes?.length ?? 0;
    this.flushTimer ??= setTimeout(() => this.enqueueBatch(), MAX_BATCH_DELAY_MS);
    if (this.byteCount < MAX_BATCH_BYTES && !this.hasFailed) return;

    const previousWrite = this.lastWrite;
    this.enqueueBatch();
    await previousWrite;
  }

  flush(): Promise<void> {
    this.enqueueBatch();
    return this.lastWrite;
  }

  private enqueueBatch(): void {
    const { files } = this;
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.files = [];
    this.byteCount = 0;
    if (files.length === 0) return;

    this.lastWrite = this.lastWrite.then(() => this.writeBatch(files));
    this.lastWrite.catch(() => (this.hasFailed = true));
  }
}
