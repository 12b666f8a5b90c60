import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { MemberStorage } from './member-storage';
import { migrateStorage } from './migrate-storage';
import { STORAGE_MIGRATIONS } from './storage-migrations';

function createLauncher() {
  const disk = { entries: new Map(), isWriteFailing: false };
  const keyValueStorage = createMemoryStorage(disk, new AbortController().signal);
  return async (migrations) => migrateStorage(await MemberStorage.open(keyValueStorage, 'ana'), migrations);
}

const createMigration = (version: number) => ({ version, migrate: jest.fn().mockResolvedValue(undefined) });

it('runs a migration at one launch only', async () => {
  const launchApp = createLauncher();
  const migration = createMigration(2);

  await launchApp([migration]);
  await launchApp([migration]);

  expect(migration.migrate).toHaveBeenCalledTimes(1);
});

it('resumes with the migration that failed', async () => {
  const launchApp = createLauncher();
  const migrations = [2, 3, 4].map(createMigration);
  migrations[1].migrate.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(launchApp(migrations)).rejects.toThrow('The disk is full');

  await launchApp(migrations);

  expect(migrations.map(({ migrate }) => migrate.mock.calls.length)).toEqual([1, 2, 1]);
});

it('numbers the registered migrations consecutively from 2', () => {
  expect(STORAGE_MIGRATIONS.map(({ version }) => version)).toEqual(
    STORAGE_MIGRATIONS.map((_, index) => index + 2),
  );
});
