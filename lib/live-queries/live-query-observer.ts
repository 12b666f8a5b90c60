import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod/mini';

import { isPermissionDenied } from '@/lib/errors/firebase-error-code';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

import { createCacheStorageKey } from './cache-keys';
import { listenToSource, type SourceListener } from './listen-to-source';
import type { Identified, LiveQuery, LiveQueryState } from './live-query';

const RETRY_DELAY_MS = 10_000;
// The SDK's own timeout raises no event on a connected stream that hangs, or after a partial fromCache result.
const LOADING_TIMEOUT_MS = 10_000;

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Serves the stored copy of one `LiveQuery`, then the listener's results while it has subscribers. */
export class LiveQueryObserver<Item extends Identified> {
  private readonly storageKey: StorageKey<Item[]>;
  private readonly subscribers = new Set<() => void>();
  private state: LiveQueryState<Item>;
  private listener?: SourceListener;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private loadingTimer?: ReturnType<typeof setTimeout>;
  private refreshResolvers: (() => void)[] = [];

  constructor(
    private readonly context: MemberContext,
    private readonly liveQuery: LiveQuery<Item>,
  ) {
    const { cacheArea, cacheKey } = liveQuery;
    const schema = z.array(liveQuery.schema);
    this.storageKey =
      cacheArea === 'identity'
        ? { area: cacheArea, name: cacheKey.name, schema }
        : createCacheStorageKey(cacheKey, schema);
    const items = context.storage.read(this.storageKey);
    this.state = { status: items ? 'ready' : 'loading', items: items ?? [], isSynced: false, hasMore: false };
  }

  getState = (): LiveQueryState<Item> => this.state;

  subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    if (this.subscribers.size === 1) this.startListener();

    return () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size > 0) return;
      this.stopListener();
      this.updateState({ items: this.getFirstPage(this.state.items), isSynced: false, hasMore: false });
    };
  };

  isLoading(): boolean {
    return this.listener !== undefined && this.state.status === 'loading';
  }

  loadMore = (): void => this.listener?.loadMore();

  /** Restarts from the first page. Resolves when the server has answered or has proved unreachable. */
  refresh = (): Promise<void> => {
    if (this.subscribers.size === 0) return Promise.resolve();
    this.startListener();
    return new Promise((resolve) => this.refreshResolvers.push(resolve));
  };

  /** Drops a deleted item now. Without a listener, the stored copy would keep it until the next one. */
  removeItem(id: string): void {
    if (!this.state.items.some((item) => item.id === id)) return;
    const items = this.state.items.filter((item) => item.id !== id);
    this.storeFirstPage(items);
    this.updateState({ items });
  }

  /** Drops the listener, the items and the stored copy. */
  revokeAccess(): void {
    if (this.state.status === 'denied') return;
    this.stopListener();
    this.updateState({ status: 'denied', items: [], isSynced: false, hasMore: false });
    this.context.storage.remove(this.storageKey).catch(this.context.crashReporter.reportError);
  }

  stopListener(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.loadingTimer);
    this.listener?.stop();
    this.listener = undefined;
    this.resolveRefreshes();
  }

  private startListener(): void {
    this.stopListener();
    if (this.state.status !== 'ready') {
      this.updateState({ status: 'loading' });
      this.restartLoadingTimer();
    }

    this.listener = listenToSource(
      this.liveQuery,
      {
        onResult: (items, hasMore) => this.handleResult(items, hasMore),
        onUnsynced: (isUnreachable) => this.handleUnsynced(isUnreachable),
        onError: (error) => {
          if (isPermissionDenied(error)) return this.revokeAccess();
          this.context.crashReporter.reportError(error);
          this.stopListener();
          this.handleUnsynced(true);
          this.retryTimer = setTimeout(() => this.startListener(), RETRY_DELAY_MS);
        },
      },
      this.context.crashReporter,
    );
  }

  private handleResult(serverItems: Item[], hasMore: boolean): void {
    clearTimeout(this.loadingTimer);
    // Unchanged items keep their identity, so only the rows that changed render again.
    const previousItems = this.state.items;
    const previousItemsById = new Map(previousItems.map((item) => [item.id, item]));
    const items = serverItems.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item));

    this.storeFirstPage(items);
    this.updateState({
      status: 'ready',
      items: hasSameItems(previousItems, items) ? previousItems : items,
      isSynced: true,
      hasMore,
    });
    this.resolveRefreshes();
  }

  private storeFirstPage(items: readonly Item[]): void {
    const firstPage = this.getFirstPage(items);
    const storedItems = this.context.storage.read(this.storageKey);
    if (!storedItems || !hasSameItems(storedItems, firstPage)) {
      this.context.storage.write(this.storageKey, firstPage).catch(this.context.crashReporter.reportError);
    }
  }

  private handleUnsynced(isUnreachable: boolean): void {
    const status = isUnreachable && this.state.status === 'loading' ? 'unavailable' : this.state.status;
    if (status === 'loading') this.restartLoadingTimer();
    else clearTimeout(this.loadingTimer);
    this.updateState({ status, isSynced: false });
    this.resolveRefreshes();
  }

  private restartLoadingTimer(): void {
    clearTimeout(this.loadingTimer);
    this.loadingTimer = setTimeout(() => this.handleUnsynced(true), LOADING_TIMEOUT_MS);
  }

  private getFirstPage(items: readonly Item[]): Item[] {
    return items.slice(0, this.liveQuery.pageSize);
  }

  private resolveRefreshes(): void {
    for (const resolve of this.refreshResolvers.splice(0)) resolve();
  }

  private updateState(changes: Partial<LiveQueryState<Item>>): void {
    const names = Object.keys(changes) as (keyof LiveQueryState<Item>)[];
    if (names.every((name) => changes[name] === this.state[name])) return;

    this.state = { ...this.state, ...changes };
    for (const subscriber of this.subscribers) subscriber();
  }
}
