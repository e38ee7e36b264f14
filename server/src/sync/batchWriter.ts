import type { DownloadedFile, ParsedDownload } from "@/sync/fileReader";

const MAX_BATCH_BYTES = 256 * 1024;
/** Parsed rows take about ten times their bytes, so a larger batch is not parsed ahead. */
const MAX_PARSE_AHEAD_BYTES = 4 * MAX_BATCH_BYTES;
const MAX_BATCH_DELAY_MS = 500;

type BatchStages = {
  parseBatch: (files: DownloadedFile[]) => Promise<ParsedDownload[]>;
  writeBatch: (files: ParsedDownload[]) => Promise<void>;
};

/** Groups downloaded files into batches. While one batch is written, the next one is parsed. */
export class BatchWriter {
  private files: DownloadedFile[] = [];
  private byteCount = 0;
  private flushTimer: NodeJS.Timeout | undefined;
  private lastWriteStart: Promise<unknown> = Promise.resolve();
  /** Stays rejected after a failed write, so that every later `flush` rejects too. */
  private lastWrite = Promise.resolve();
  private hasFailed = false;

  constructor(private readonly stages: BatchStages) {}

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
    const { files, byteCount } = this;
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.files = [];
    this.byteCount = 0;
    if (files.length === 0) return;

    const parseStart = byteCount > MAX_PARSE_AHEAD_BYTES ? this.lastWrite : this.lastWriteStart;
    const parsing = parseStart.then(() => this.stages.parseBatch(files));
    const writeStart = Promise.all([parsing, this.lastWrite]);
    this.lastWriteStart = writeStart;
    this.lastWrite = writeStart.then(([parsedFiles]) => this.stages.writeBatch(parsedFiles));
    this.lastWrite.catch(() => (this.hasFailed = true));
  }
}
