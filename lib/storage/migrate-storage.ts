import * as z from 'zod/mini';

import type { MemberStorage, StorageKey } from './member-storage';

/** One change to the format of a member's drafts, outbox or settings. */
export interface StorageMigration {
  /** Consecutive, from 2. Version 1 is the first release's format. */
  version: number;
  /**
   * Is idempotent and skips entries of the new format, because it runs again after a kill or a
   * failed write. It stores a new entry before it removes the old one.
   */
  migrate(storage: MemberStorage): Promise<void>;
}

const VERSION_KEY: StorageKey<number> = { area: 'setting', name: 'storage-version', schema: z.number() };
const FIRST_VERSION = 1;

/** Runs the `migrations` that `storage` has not completed, in order. */
export async function migrateStorage(
  storage: MemberStorage,
  migrations: readonly StorageMigration[],
): Promise<void> {
  const storedVersion = storage.read(VERSION_KEY) ?? FIRST_VERSION;
  for (const { version, migrate } of migrations) {
    if (version <= storedVersion) continue;
    await migrate(storage);
    await storage.write(VERSION_KEY, version);
  }
}
