import { computeBackoffMs } from "../../lib/backoff";
import type { Write } from "../../lib/writes";
import { Store } from "../Store";
import type { QueueItem, QueueStorage } from "./queueStorage";

const MAX_BACKOFF_MS = 60_000;

/** Confirmed writes leave the queue together, since each removal renders and saves the cache. */
const MAX_BATCH_SIZE = 50;

/** `retry` keeps the write at the head, `pause` stops the queue, `refused` sets the write aside. */
export type SendOutcome = "confirmed" | "retry" | "pause" | "refused";

export interface QueueSnapshot {
  isLoaded: boolean;
  /** Pending and refused items, oldest first. */
  items: readonly QueueItem[];
  unreadableCount: number;
}

export interface QueueDependencies {
  storage: QueueStorage;
  sendWrite(write: Write, signal: AbortSignal): Promise<SendOutcome>;
  /** Puts the records confirmed so far in the cache. Their writes leave the queue afterwards. */
  cacheConfirmedWrites(): Promise<void>;
  /** Called when sending stops, if the server confirmed at least one write. */
  onSendingStopped(): void;
  reportError(error: unknown): void;
}

/** A persistent queue that sends one user's writes in order, one at a time. */
export class WriteQueue extends Store<QueueSnapshot> {
  private nextSequence = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();
  /** Present from `start` until `stop`. */
  private controller: AbortController | undefined;
  private isSending = false;
  private isFlushRequested = false;
  private hasConfirmed = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: QueueDependencies) {
    super({ isLoaded: false, items: [], unreadableCount: 0 });
  }

  start(): void {
    this.controller ??= new AbortController();
    this.flush();
  }

  /** Stops sending. A write in flight stays queued, and its replay is harmless. */
  stop(): void {
    this.controller?.abort();
    this.controller = undefined;
    clearTimeout(this.retryTimer);
  }

  /** Sends now, without waiting for the backoff. Does nothing while the queue is stopped. */
  flush = (): void => {
    clearTimeout(this.retryTimer);
    this.isFlushRequested = true;
    if (this.controller && !this.isSending) void this.sendPendingItems(this.controller.signal);
  };

  /** Resolves once `writes` are in storage, and rejects if they could not be stored. */
  async enqueue(...writes: Write[]): Promise<void> {
    await this.updateItems(async (items) => {
      const added = writes.map((write): QueueItem => ({
        sequence: this.nextSequence++,
        status: "pending",
        write,
      }));
      await this.dependencies.storage.saveItems(added);
      return [...items, ...added];
    });
    this.flush();
  }

  /** Returns every refused write to its original position in the queue. */
  async retryRefused(): Promise<void> {
    await this.setStatus((item) => item.status === "refused", "pending");
    this.flush();
  }

  /** Deletes the refused writes among `sequences`, at the user's request. */
  discardRefused(sequences: readonly number[]): Promise<void> {
    return this.removeItems(
      (item) => item.status === "refused" && sequences.includes(item.sequence),
    );
  }

  private async sendPendingItems(signal: AbortSignal): Promise<void> {
    this.isSending = true;
    this.hasConfirmed = false;
    let outcome: SendOutcome | undefined;
    do {
      this.isFlushRequested = false;
      outcome = await this.sendNextBatch(signal).catch((error: unknown) => {
        this.dependencies.reportError(error);
        return "retry" as const;
      });

      if (outcome !== "retry") this.failureCount = 0;
    } while (outcome === "confirmed" || outcome === "refused");
    this.isSending = false;

    if (!signal.aborted) {
      if (this.hasConfirmed) this.dependencies.onSendingStopped();
      if (outcome === "pause") this.stop();
      if (outcome === "retry") this.scheduleRetry();
    }
    if (this.isFlushRequested) this.flush();
  }

  /**
   * Resolves with the outcome of the last write sent, or with `undefined` when nothing is pending
   * or `signal` is aborted.
   */
  private async sendNextBatch(signal: AbortSignal): Promise<SendOutcome | undefined> {
    await this.updateItems(async (items) => items);
    const pendingItems = this.snapshot.items.filter(({ status }) => status === "pending");
    const batch = pendingItems.slice(0, MAX_BATCH_SIZE);
    const confirmedItems: QueueItem[] = [];
    let outcome: SendOutcome | undefined;

    try {
      for (const item of batch) {
        if (signal.aborted) break;
        outcome = await this.dependencies.sendWrite(item.write, signal);
        if (outcome === "refused" && !signal.aborted) {
          await this.setStatus(({ sequence }) => sequence === item.sequence, "refused");
        }
        if (outcome !== "confirmed") break;
        confirmedItems.push(item);
      }
    } finally {
      if (confirmedItems.length > 0 && !signal.aborted) await this.removeConfirmed(confirmedItems);
    }
    return signal.aborted ? undefined : outcome;
  }

  private async removeConfirmed(confirmedItems: QueueItem[]): Promise<void> {
    await this.dependencies.cacheConfirmedWrites();
    // Each write holds its record's whole state, so it supersedes refused earlier ones.
    const lastSequences = new Map(
      confirmedItems.map(({ write, sequence }) => [write.id, sequence]),
    );
    await this.removeItems(
      ({ write, sequence }) => sequence <= (lastSequences.get(write.id) ?? -1),
    );
    this.hasConfirmed = true;
    this.failureCount = 0;
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(this.flush, computeBackoffMs(this.failureCount, MAX_BACKOFF_MS));
    this.failureCount += 1;
  }

  private setStatus(
    isMatch: (item: QueueItem) => boolean,
    status: QueueItem["status"],
  ): Promise<void> {
    return this.updateItems(async (items) => {
      const changed = items.filter(isMatch).map((item) => ({ ...item, status }));
      if (changed.length === 0) return items;
      await this.dependencies.storage.saveItems(changed);
      return items.map((item) => (isMatch(item) ? { ...item, status } : item));
    });
  }

  private removeItems(isMatch: (item: QueueItem) => boolean): Promise<void> {
    return this.updateItems(async (items) => {
      const removed = items.filter(isMatch);
      if (removed.length === 0) return items;
      await this.dependencies.storage.removeItems(removed);
      return items.filter((item) => !isMatch(item));
    });
  }

  /** Runs `update` after all earlier updates, so that memory and storage change in one order. */
  private updateItems(
    update: (items: readonly QueueItem[]) => Promise<readonly QueueItem[]>,
  ): Promise<void> {
    const operation = this.lastOperation.then(async () => {
      if (!this.snapshot.isLoaded) await this.loadItems();
      const items = await update(this.snapshot.items);
      if (items !== this.snapshot.items) this.publishSnapshot({ ...this.snapshot, items });
    });
    this.lastOperation = Promise.allSettled([operation]).then(() => undefined);
    return operation;
  }

  private async loadItems(): Promise<void> {
    const { items, readErrors, nextSequence } = await this.dependencies.storage.loadItems();
    readErrors.forEach((error) => this.dependencies.reportError(error));
    this.nextSequence = nextSequence;
    this.publishSnapshot({ isLoaded: true, items, unreadableCount: readErrors.length });
  }
}
