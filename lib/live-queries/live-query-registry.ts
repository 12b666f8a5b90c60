import type { MemberContext } from '@/lib/session/member-context';

import { formatCacheKey } from './cache-keys';
import type { Identified, LiveQuery } from './live-query';
import { LiveQueryObserver } from './live-query-observer';

const LOADING_POLL_INTERVAL_MS = 100;

/** Holds one observer per `cacheKey` for the length of a session. */
export class LiveQueryRegistry {
  private readonly observers = new Map<string, LiveQueryObserver<Identified>>();

  constructor(private readonly context: MemberContext) {}

  getObserver<Item extends Identified>(liveQuery: LiveQuery<Item>): LiveQueryObserver<Item> {
    const entryName = formatCacheKey(liveQuery.cacheKey);
    let observer = this.observers.get(entryName);
    if (!observer) {
      observer = new LiveQueryObserver<Identified>(this.context, liveQuery);
      this.observers.set(entryName, observer);
    }
    return observer as unknown as LiveQueryObserver<Item>;
  }

  /** A listener that loses access emits its error only after a delay, so the app unsubscribes it directly. */
  revokeInaccessible(isAccessible: (entryName: string) => boolean): void {
    const { storage, crashReporter } = this.context;
    for (const [entryName, observer] of this.observers) {
      if (!isAccessible(entryName)) observer.revokeAccess();
    }
    for (const name of storage.listNames('cache')) {
      if (!isAccessible(name)) storage.remove({ area: 'cache', name }).catch(crashReporter.reportError);
    }
  }

  /** Resolves when no listener awaits its first result. It polls, because a result often starts further listeners. */
  async waitUntilLoaded(): Promise<void> {
    while ([...this.observers.values()].some((observer) => observer.isLoading())) {
      await new Promise((resolve) => setTimeout(resolve, LOADING_POLL_INTERVAL_MS));
    }
  }

  stopListeners(): void {
    for (const observer of this.observers.values()) observer.stopListener();
  }
}
