import type { FtpConnection } from "@/ftp/connection";

const ROUTINE_CONNECTION_COUNT = 2;
const ITEMS_PER_EXTRA_CONNECTION = 25;
const MAX_ATTEMPT_COUNT = 2;

export type QueueJob<Item, Result> = {
  /** Items are removed from the end. */
  queue: Item[];
  /** The FTP commands for one item. Retried after an error. */
  transferItem: (connection: FtpConnection, item: Item) => Promise<Result>;
  /** An error here is not retried and rejects `drainQueue`. */
  onSuccess: (item: Item, result: Result) => Promise<void>;
  onFailure: (item: Item, error: unknown) => void;
  /** Checked before each item. The unprocessed items stay in `queue`. */
  shouldPause: () => boolean;
};

/** The FTP connections of one sync. Opens more of them for a longer queue. */
export class FtpConnectionPool {
  private readonly connections = new Set<FtpConnection>();
  private isClosed = false;

  constructor(
    private maxConnectionCount: number,
    private readonly connectToServer: () => Promise<FtpConnection>,
  ) {}

  /** Throws `SourceError` when no connection is left and none can be opened. */
  async drainQueue<Item, Result>(job: QueueJob<Item, Result>): Promise<void> {
    while (this.hasWork(job)) {
      await this.openConnections(job.queue.length);
      const workers = [...this.connections].map((connection) => this.runWorker(connection, job));
      await Promise.all(workers);
    }
  }

  close(): void {
    this.isClosed = true;
    for (const connection of this.connections) this.closeConnection(connection);
  }

  private hasWork<Item, Result>(job: QueueJob<Item, Result>): boolean {
    return job.queue.length > 0 && !this.isClosed && !job.shouldPause();
  }

  private async runWorker<Item, Result>(
    firstConnection: FtpConnection,
    job: QueueJob<Item, Result>,
  ) {
    let connection: FtpConnection | null = firstConnection;
    while (connection && this.hasWork(job)) {
      connection = await this.processItem(connection, job.queue.pop() as Item, job);
    }
  }

  /** Returns the connection for the next item, or null when it could not be reopened. */
  private async processItem<Item, Result>(
    connection: FtpConnection,
    item: Item,
    job: QueueJob<Item, Result>,
    attemptCount = 1,
  ): Promise<FtpConnection | null> {
    let result: Result;
    try {
      result = await job.transferItem(connection, item);
    } catch (error) {
      const nextConnection = await this.reopenIfClosed(connection);
      if (nextConnection && attemptCount < MAX_ATTEMPT_COUNT) {
        return this.processItem(nextConnection, item, job, attemptCount + 1);
      }
      job.onFailure(item, error);
      return nextConnection;
    }
    await job.onSuccess(item, result);
    return connection;
  }

  private async reopenIfClosed(connection: FtpConnection): Promise<FtpConnection | null> {
    if (!connection.client.closed) return connection;
    this.closeConnection(connection);
    return this.isClosed ? null : this.openConnection().catch(() => null);
  }

  private async openConnections(itemCount: number): Promise<void> {
    // The first login is not concurrent, so a wrong password costs one failed attempt.
    if (this.connections.size === 0) await this.openConnection();

    const targetCount = Math.min(
      itemCount,
      this.maxConnectionCount,
      ROUTINE_CONNECTION_COUNT + Math.floor(itemCount / ITEMS_PER_EXTRA_CONNECTION),
    );
    const results = await Promise.allSettled(
      Array.from({ length: targetCount - this.connections.size }, () => this.openConnection()),
    );
    if (results.some((result) => result.status === "rejected")) this.halveConnections();
  }

  /** The server is at its connection limit. Frees slots so that the buoys can still upload. */
  private halveConnections(): void {
    this.maxConnectionCount = Math.max(1, Math.floor(this.connections.size / 2));
    for (const connection of [...this.connections].slice(this.maxConnectionCount)) {
      this.closeConnection(connection);
    }
  }

  private async openConnection(): Promise<FtpConnection> {
    const connection = await this.connectToServer();
    this.connections.add(connection);
    if (this.isClosed) this.closeConnection(connection);
    return connection;
  }

  private closeConnection(connection: FtpConnection): void {
    connection.client.close();
    this.connections.delete(connection);
  }
}
