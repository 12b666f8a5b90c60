import type { StorageMigration } from './migrate-storage';

/** In version order. A released entry is never changed or removed. */
export const STORAGE_MIGRATIONS: readonly StorageMigration[] = [];
