import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/session-context';
import type { StorageKey } from '@/lib/storage/member-storage';

/** Renders again whenever the entry is written or removed. */
export function useStoredValue<Value>(key: StorageKey<Value>): Value | undefined {
  const { storage } = useSession();
  return useSyncExternalStore(storage.subscribe, () => storage.read(key));
}
