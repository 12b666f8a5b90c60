import type { KeyValueStorage } from '@/lib/services/app-services';

/** A device's disk. It outlives a restart of the app. */
export interface DeviceDisk {
  entries: Map<string, string>;
  isWriteFailing: boolean;
}

/** One launch's view of `disk`. After `launchSignal` aborts it ignores writes, like a killed process. */
export function createMemoryStorage(disk: DeviceDisk, launchSignal: AbortSignal): KeyValueStorage {
  return {
    getAllKeys: async () => [...disk.entries.keys()],
    getItem: async (key) => disk.entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.entries.get(key) ?? null] as const),
    async setItem(key, value) {
      if (launchSignal.aborted) return;
      if (disk.isWriteFailing) throw new Error('database or disk is full');
      disk.entries.set(key, value);
    },
    async multiRemove(keys) {
      if (launchSignal.aborted) return;
      for (const key of keys) disk.entries.delete(key);
    },
  };
}
