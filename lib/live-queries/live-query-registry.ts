import type { MemberContext } from '@/lib/session/member-context';

import type { Identified, LiveQuery } from './live-query';
import { LiveQueryObserver } from './live-query-observer';

/** Holds one observer per `cacheKey` for the length of a session. */
export class LiveQueryRegistry {
  private readonly observers = new Map<string, LiveQueryObserver<Identified>>();

  constructor(private readonly context: MemberContext) {}

  getObserver<Item extends Identified>(liveQuery: LiveQuery<Item>): LiveQueryObserver<Item> {
    let observer = this.observers.get(liveQuery.cacheKey);
    if (!observer) {
      observer = new LiveQueryObserver<Identified>(this.context, liveQuery);
      this.observers.set(liveQuery.cacheKey, observer);
    }
    return observer as unknown as LiveQueryObserver<Item>;
  }

  /** A listener that loses access stays silent for a while before it fails, so the app drops it itself. */
  revokeInaccessible(isAccessible: (cacheKey: string) => boolean): void {
    const { storage, crashReporter } = this.context;
    for (const [cacheKey, observer] of this.observers) {
      if (!isAccessible(cacheKey)) observer.revokeAccess();
    }
    for (const name of storage.listNames('cache')) {
      if (!isAccessible(name)) storage.remove({ area: 'cache', name }).catch(crashReporter.reportError);
    }
  }

  stopListeners(): void {
    for (const observer of this.observers.values()) observer.stopListener();
  }
}
