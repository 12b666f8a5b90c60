import { createStore } from 'zustand/vanilla';

import { RefusalError } from '@/domain/errors/refusal-error';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { UnexplainedDenialError } from '@/lib/errors/unexplained-denial-error';
import { getEditDraftName } from '@/lib/outbox/edit-draft';
import type { ItemDescription, OutboxItem, OutboxOperation } from '@/lib/outbox/outbox-operation';
import { listSendableItems, sortBySequence } from '@/lib/outbox/send-order';
import { getItemKey, readStoredItems, type UnreadableItem } from '@/lib/outbox/stored-items';
import { isSignedInAs } from '@/lib/session/credentials';
import type { MemberContext } from '@/lib/session/member-context';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const DELIVERED_RETENTION_MS = 15_000;
/** An attempt that takes longer stops delaying the next item, and its own item counts as stalled. */
const SLOW_ATTEMPT_MS = 8000;
const STALLED_FAILURE_COUNT = 3;

type Timer = ReturnType<typeof setTimeout>;

export interface OutboxState {
  /** Pending and refused items, in send order. */
  items: readonly OutboxItem[];
  /** Recently delivered items, which screens keep showing until their listeners include them. */
  deliveredItems: readonly OutboxItem[];
  unreadableItems: readonly UnreadableItem[];
  /** The pending items that the server may have. An `attempted` one becomes `stalled` when it keeps failing. */
  attemptStatusById: Readonly<Record<string, 'attempted' | 'stalled' | undefined>>;
}

/** The persistent queue of offline writes. An item leaves it only on delivery or when the user discards it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    items: [],
    deliveredItems: [],
    unreadableItems: [],
    attemptStatusById: {},
  }));
  private readonly timers = new Set<Timer>();
  /** The ids whose replacement is being stored. A delivery must not remove their storage entry. */
  private readonly storingIds: string[] = [];
  /** The ids whose storage entry is being removed. They must not be sent meanwhile. */
  private readonly discardingIds = new Set<string>();
  private readonly attemptsById = new Map<string, Promise<void>>();
  private readonly backoffsById = new Map<string, { failureCount: number; timer?: Timer }>();
  /** The attempt that the next item waits for. */
  private leadingAttemptId?: string;
  private nextSequence: number;
  private isRunning = false;

  constructor(
    private readonly context: MemberContext,
    private readonly operations: readonly OutboxOperation[],
  ) {
    const { items, unreadableItems } = readStoredItems(context.storage, operations);
    // An earlier launch may have sent any pending item.
    const pendingIds = items.filter(({ refusal }) => refusal === null).map(({ id }) => id);
    const attemptStatusById = Object.fromEntries(pendingIds.map((id) => [id, 'attempted' as const]));
    this.store.setState({ items: sortBySequence(items), unreadableItems, attemptStatusById });
    this.nextSequence = (items.at(-1)?.sequence ?? 0) + 1;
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
    const { kind } = this.getOperation(operation.kind);
    const sequence = this.findItem(id)?.sequence ?? this.nextSequence++;
    await this.storeItem({ id, kind, payload, createdAt: Date.now(), sequence, refusal: null });
    return id;
  }

  /** False for a refused item whose payload was redacted, or whose delivery would orphan its edit draft. */
  canRetry(id: string): boolean {
    const item = this.findItem(id);
    if (!item?.refusal) return item !== undefined;
    const hasEditDraft = this.context.storage.listNames('draft').includes(getEditDraftName(id));
    return !hasEditDraft && this.getOperation(item.kind).redactPayload === undefined;
  }

  /** Sends a refused or failing item again, unchanged and without waiting for its backoff. */
  async retry(id: string): Promise<void> {
    if (!this.canRetry(id)) return;
    const item = this.findItem(id);
    this.cancelBackoff(id);
    if (item?.refusal) await this.storeItem({ ...item, refusal: null });
    else this.sendNextItem();
  }

  /** Resolves to false when the item was delivered before it could be discarded. */
  async discard(id: string): Promise<boolean> {
    while (this.attemptsById.has(id)) await this.attemptsById.get(id);
    const { items, unreadableItems } = this.store.getState();
    if (![...items, ...unreadableItems].some((item) => item.id === id)) return false;

    // Storage first: an item that the device fails to remove would be sent by the next launch.
    this.discardingIds.add(id);
    try {
      await this.context.storage.remove(getItemKey(id));
      this.removeItem(id);
    } finally {
      this.discardingIds.delete(id);
      this.sendNextItem();
    }
    return true;
  }

  describeItem(item: OutboxItem): ItemDescription | null {
    return this.getOperation(item.kind).describe(item);
  }

  /** Stops showing a delivered item ahead of its listener. */
  removeDeliveredItem(id: string): void {
    this.store.setState(({ deliveredItems }) => ({
      deliveredItems: deliveredItems.filter((item) => item.id !== id),
    }));
  }

  /** Starts sending, without waiting for any backoff. */
  resume(): void {
    this.pause();
    this.isRunning = true;
    this.sendNextItem();
  }

  pause(): void {
    this.isRunning = false;
    for (const id of this.backoffsById.keys()) this.cancelBackoff(id);
  }

  stop(): void {
    this.pause();
    for (const timer of this.timers) clearTimeout(timer);
  }

  private findItem(id: string): OutboxItem | undefined {
    return this.store.getState().items.find((item) => item.id === id);
  }

  private getOperation(kind: string): OutboxOperation {
    const operation = this.operations.find((candidate) => candidate.kind === kind);
    if (!operation) throw new Error(`Operation ${kind} is not listed in OUTBOX_OPERATIONS`);
    return operation;
  }

  private startTimer(callback: () => void, delayMs: number): Timer {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, delayMs);
    this.timers.add(timer);
    return timer;
  }

  private cancelTimer(timer: Timer | undefined): void {
    clearTimeout(timer);
    if (timer !== undefined) this.timers.delete(timer);
  }

  private cancelBackoff(id: string): void {
    this.cancelTimer(this.backoffsById.get(id)?.timer);
    this.backoffsById.delete(id);
  }

  private setAttemptStatus(id: string, status: OutboxState['attemptStatusById'][string]): void {
    const { [id]: currentStatus, ...otherStatuses } = this.store.getState().attemptStatusById;
    if (status === currentStatus) return;
    this.store.setState({ attemptStatusById: status ? { ...otherStatuses, [id]: status } : otherStatuses });
  }

  private clearAttempts(id: string): void {
    this.cancelBackoff(id);
    this.setAttemptStatus(id, undefined);
  }

  private removeItem(id: string): void {
    this.store.setState(({ items, unreadableItems }) => ({
      items: items.filter((item) => item.id !== id),
      unreadableItems: unreadableItems.filter((item) => item.id !== id),
    }));
    this.clearAttempts(id);
  }

  private async storeItem(item: OutboxItem): Promise<void> {
    this.storingIds.push(item.id);
    try {
      await this.context.storage.write(getItemKey(item.id), item);
    } finally {
      this.storingIds.splice(this.storingIds.indexOf(item.id), 1);
    }
    this.store.setState(({ items, deliveredItems, unreadableItems }) => ({
      items: sortBySequence([...items.filter(({ id }) => id !== item.id), item]),
      deliveredItems: deliveredItems.filter(({ id }) => id !== item.id),
      unreadableItems: unreadableItems.filter(({ id }) => id !== item.id),
    }));
    this.sendNextItem();
  }

  private sendNextItem(): void {
    if (!this.isRunning || this.leadingAttemptId !== undefined) return;
    const readyItems = listSendableItems(
      this.store.getState().items,
      (item) => this.getOperation(item.kind).getDependencyKey?.(item) ?? item.id,
    ).filter(
      ({ id }) =>
        !this.attemptsById.has(id) && !this.discardingIds.has(id) && !this.backoffsById.get(id)?.timer,
    );
    // Items that have not failed are sent first, so that slow failures cannot delay them.
    const item = readyItems.find(({ id }) => !this.backoffsById.has(id)) ?? readyItems[0];
    if (!item) return;

    const releaseQueue = (): void => {
      if (this.leadingAttemptId === item.id) this.leadingAttemptId = undefined;
      this.sendNextItem();
    };
    const slowAttemptTimer = this.startTimer(() => {
      this.setAttemptStatus(item.id, 'stalled');
      releaseQueue();
    }, SLOW_ATTEMPT_MS);

    this.leadingAttemptId = item.id;
    const attempt = this.sendItem(item).finally(() => {
      this.cancelTimer(slowAttemptTimer);
      this.attemptsById.delete(item.id);
      releaseQueue();
    });
    this.attemptsById.set(item.id, attempt);
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { auth, memberId } = this.context;
    if (!(await isSignedInAs(auth, memberId))) return this.pause();

    try {
      this.setAttemptStatus(item.id, this.store.getState().attemptStatusById[item.id] ?? 'attempted');
      await this.getOperation(item.kind).send(this.context, item);
      this.recordDelivery(item);
    } catch (error) {
      // A refusal of the sender is unrelated to the item, which is sent again after the next sign-in.
      const isSenderInactive = error instanceof RefusalError && error.reasonCode === 'member_inactive';
      if (isSenderInactive || !(await isSignedInAs(auth, memberId))) this.pause();
      else if (error instanceof RefusalError) this.recordRefusal(item, error);
      else this.scheduleRetry(item, error);
    }
  }

  private isSuperseded(item: OutboxItem): boolean {
    return this.findItem(item.id) !== item || this.storingIds.includes(item.id);
  }

  private redactItem(item: OutboxItem): OutboxItem {
    const { redactPayload } = this.getOperation(item.kind);
    return redactPayload ? { ...item, payload: redactPayload(item.payload) } : item;
  }

  private recordDelivery(item: OutboxItem): void {
    if (!this.isSuperseded(item)) {
      // If the removal fails, the item is resent after a restart, which is idempotent.
      this.context.storage.remove(getItemKey(item.id)).catch(this.context.crashReporter.reportError);
    }
    this.store.setState(({ items, deliveredItems }) => ({
      items: items.filter((queuedItem) => queuedItem !== item),
      deliveredItems: [...deliveredItems.filter(({ id }) => id !== item.id), this.redactItem(item)],
    }));
    this.clearAttempts(item.id);
    if (this.isRunning) this.startTimer(() => this.removeDeliveredItem(item.id), DELIVERED_RETENTION_MS);
  }

  private recordRefusal(item: OutboxItem, { reasonCode }: RefusalError): void {
    const refusedItem = { ...this.redactItem(item), refusal: reasonCode };
    if (!this.isSuperseded(item)) {
      this.context.storage
        .write(getItemKey(item.id), refusedItem)
        .catch(this.context.crashReporter.reportError);
    }
    this.store.setState(({ items }) => ({
      items: items.map((queuedItem) => (queuedItem === item ? refusedItem : queuedItem)),
    }));
    this.clearAttempts(item.id);
  }

  private scheduleRetry({ id }: OutboxItem, error: unknown): void {
    const failureCount = (this.backoffsById.get(id)?.failureCount ?? 0) + 1;
    const isStalled = failureCount >= STALLED_FAILURE_COUNT;
    if (isStalled || !(error instanceof UnexplainedDenialError))
      reportAppFault(this.context.crashReporter, error);
    if (!this.isRunning) return;

    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = this.startTimer(() => {
      this.backoffsById.set(id, { failureCount });
      this.sendNextItem();
    }, delayMs);
    this.backoffsById.set(id, { failureCount, timer });
    if (isStalled) this.setAttemptStatus(id, 'stalled');
  }
}
