import type { ServerContext } from "@/context";
import { sources, type SourceRow } from "@/db/schema";
import { startPeriodicTask, type PeriodicTask } from "@/periodicTask";
import { matchRevision } from "@/sync/syncState";
import { MINUTE_MS } from "@/time";

const PROGRESS_INTERVAL_MS = 500;
const MAX_DOWNLOAD_PHASE_MS = MINUTE_MS;

/** Publishes the progress of a running sync and watches its source row for new requests. */
export class SyncMonitor {
  importedFileCount = 0;
  totalFileCount = 0;
  private isSyncRequested = false;
  private isSourceChanged = false;
  private readonly task: PeriodicTask;

  constructor(
    private readonly context: ServerContext,
    private readonly source: SourceRow,
    private readonly shutdownSignal: AbortSignal,
  ) {
    this.task = startPeriodicTask(
      PROGRESS_INTERVAL_MS,
      () => this.publishProgress(),
      (err) => context.logger.warn({ err, sourceId: source.id }, "Progress update failed"),
    );
  }

  /** True when the server is shutting down, or the source was edited or deleted. */
  get isInterrupted(): boolean {
    return this.isSourceChanged || this.shutdownSignal.aborted;
  }

  /** Returns a predicate that becomes true when the downloads should pause. */
  startDownloadPhase(): () => boolean {
    const deadlineMs = performance.now() + MAX_DOWNLOAD_PHASE_MS;
    this.isSyncRequested = false;
    return () => this.isInterrupted || this.isSyncRequested || performance.now() > deadlineMs;
  }

  /** Marks a pending request as handled by the running sync. */
  async consumeSyncRequest(): Promise<void> {
    await this.context.db
      .update(sources)
      .set({ isSyncRequested: false })
      .where(matchRevision(this.source));
  }

  stop(): Promise<void> {
    return this.task.stop();
  }

  private async publishProgress(): Promise<void> {
    const { importedFileCount, totalFileCount } = this;
    const [row] = await this.context.db
      .update(sources)
      .set({ importedFileCount, totalFileCount })
      .where(matchRevision(this.source))
      .returning({ isSyncRequested: sources.isSyncRequested });
    this.isSourceChanged = row === undefined;
    this.isSyncRequested = row?.isSyncRequested ?? false;
  }
}
