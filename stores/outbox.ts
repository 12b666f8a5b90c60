import { createStore } from 'zustand/vanilla';

import { RefusalError } from '@/domain/errors/refusal-error';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { outboxItemSchema, type OutboxItem, type OutboxOperation } from '@/lib/outbox/outbox-operation';
import { isSignedInAs } from '@/lib/session/credentials';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const DELIVERED_RETENTION_MS = 15_000;

export interface OutboxState {
  /** Pending and refused items, in send order. */
  items: readonly OutboxItem[];
  /** Recently delivered items, which screens keep showing until their listeners have caught up. */
  deliveredItems: readonly OutboxItem[];
}

function getItemKey(id: string): StorageKey<OutboxItem> {
  return { area: 'outbox', name: id, schema: outboxItemSchema };
}

function sortBySequence(items: OutboxItem[]): OutboxItem[] {
  return items.sort((first, second) => first.sequence - second.sequence);
}

/** The persistent queue of offline writes. An item leaves it only on delivery or when the user discards it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ items: [], deliveredItems: [] }));
  private readonly retentionTimers = new Set<ReturnType<typeof setTimeout>>();
  /** The ids whose replacement is being stored. A delivery must not remove their storage entry. */
  private readonly storingIds: string[] = [];
  private nextSequence: number;
  private isRunning = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private attempt?: { itemId: string; completion: Promise<void> };

  constructor(
    private readonly context: MemberContext,
    private readonly operations: readonly OutboxOperation[],
  ) {
    const storedItems = context.storage
      .listNames('outbox')
      .flatMap((id) => context.storage.read(getItemKey(id)) ?? [])
      .filter((item) => this.findOperation(item)?.payloadSchema.safeParse(item.payload).success);
    this.store.setState({ items: sortBySequence(storedItems) });
    this.nextSequence = (storedItems.at(-1)?.sequence ?? 0) + 1;
  }

  /**
   * Resolves to the item's id once it is stored on the device.
   * An `id` that is already queued replaces that item and keeps its position.
   */
  async enqueue<Payload>(
    operation: OutboxOperation<Payload>,
    payload: Payload,
    id = this.context.createClientId(),
  ): Promise<string> {
    const sequence = this.findItem(id)?.sequence ?? this.nextSequence++;
    await this.storeItem({
      id,
      kind: operation.kind,
      payload,
      createdAt: Date.now(),
      sequence,
      refusal: null,
    });
    return id;
  }

  /** Resolves to false when the item was delivered before it could be discarded. */
  async discard(id: string): Promise<boolean> {
    while (this.attempt?.itemId === id) await this.attempt.completion;
    if (!this.findItem(id)) return false;

    this.store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
    await this.context.storage.remove(getItemKey(id));
    return true;
  }

  /** Stops showing a delivered item ahead of its listener. */
  forgetDeliveredItem(id: string): void {
    this.store.setState(({ deliveredItems }) => ({
      deliveredItems: deliveredItems.filter((item) => item.id !== id),
    }));
  }

  /** Starts sending, without waiting for the current backoff. */
  resume(): void {
    this.isRunning = true;
    this.failureCount = 0;
    this.cancelRetry();
    this.sendNextItem();
  }

  pause(): void {
    this.isRunning = false;
    this.cancelRetry();
  }

  stop(): void {
    this.pause();
    for (const timer of this.retentionTimers) clearTimeout(timer);
  }

  private findItem(id: string): OutboxItem | undefined {
    return this.store.getState().items.find((item) => item.id === id);
  }

  private findOperation(item: OutboxItem): OutboxOperation | undefined {
    return this.operations.find((operation) => operation.kind === item.kind);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private async storeItem(item: OutboxItem): Promise<void> {
    this.storingIds.push(item.id);
    try {
      await this.context.storage.write(getItemKey(item.id), item);
    } finally {
      this.storingIds.splice(this.storingIds.indexOf(item.id), 1);
    }
    this.store.setState(({ items }) => ({
      items: sortBySequence([...items.filter(({ id }) => id !== item.id), item]),
    }));
    this.sendNextItem();
  }

  private sendNextItem(): void {
    const item = this.store.getState().items.find(({ refusal }) => refusal === null);
    if (!item || !this.isRunning || this.attempt || this.retryTimer) return;

    const completion = this.sendItem(item).finally(() => {
      this.attempt = undefined;
      this.sendNextItem();
    });
    this.attempt = { itemId: item.id, completion };
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { auth, memberId } = this.context;
    if (!(await isSignedInAs(auth, memberId))) return this.pause();

    try {
      await this.findOperation(item)?.send(this.context, item);
      this.failureCount = 0;
      this.recordDelivery(item);
    } catch (error) {
      // A refusal of the sender says nothing about the item, which is sent again after the next sign-in.
      const isSenderInactive = error instanceof RefusalError && error.reasonCode === 'member_inactive';
      if (isSenderInactive || !(await isSignedInAs(auth, memberId))) this.pause();
      else if (error instanceof RefusalError) this.recordRefusal(item, error);
      else this.scheduleRetry(error);
    }
  }

  private isSuperseded(item: OutboxItem): boolean {
    return this.findItem(item.id) !== item || this.storingIds.includes(item.id);
  }

  private recordDelivery(item: OutboxItem): void {
    if (!this.isSuperseded(item)) {
      // If the removal fails, the item is resent after a restart, which is idempotent.
      this.context.storage.remove(getItemKey(item.id)).catch(this.context.crashReporter.reportError);
    }
    this.store.setState(({ items, deliveredItems }) => ({
      items: items.filter((queuedItem) => queuedItem !== item),
      deliveredItems: [...deliveredItems.filter(({ id }) => id !== item.id), item],
    }));
    if (!this.isRunning) return;

    const timer = setTimeout(() => {
      this.retentionTimers.delete(timer);
      this.forgetDeliveredItem(item.id);
    }, DELIVERED_RETENTION_MS);
    this.retentionTimers.add(timer);
  }

  private recordRefusal(item: OutboxItem, { reasonCode }: RefusalError): void {
    const refusedItem = { ...item, refusal: reasonCode };
    if (!this.isSuperseded(item)) {
      this.context.storage
        .write(getItemKey(item.id), refusedItem)
        .catch(this.context.crashReporter.reportError);
    }
    this.store.setState(({ items }) => ({
      items: items.map((queuedItem) => (queuedItem === item ? refusedItem : queuedItem)),
    }));
  }

  private scheduleRetry(error: unknown): void {
    reportAppFault(this.context.crashReporter, error);
    if (!this.isRunning) return;

    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.sendNextItem();
    }, delayMs);
  }
}
