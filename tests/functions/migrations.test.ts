import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Migration } from '@/functions/src/migrations/migration';
import { MIGRATIONS } from '@/functions/src/migrations/migrations';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { createUniqueId } from '@/tests/support/unique-values';

const DOCUMENT_COUNT = 45;

let migration: Migration;
let nextVersion = 1000;

beforeEach(async () => {
  const collection = createUniqueId();
  const batch = adminFirestore.batch();
  for (let index = 0; index < DOCUMENT_COUNT; index += 1) {
    batch.set(adminFirestore.doc(`${collection}/${100 + index}`), { isMigrated: false });
  }
  await batch.commit();

  migration = {
    version: nextVersion++,
    description: 'Set isMigrated',
    collection,
    async migrateDocument(document, transaction) {
      if (document.get('isMigrated')) return false;
      transaction.update(document.ref, { isMigrated: true });
      return true;
    },
  };
});

const listMigratedDocuments = () => listDocuments(migration.collection, { isMigrated: true });

it('migrates the documents of every page', async () => {
  await runMigrations([migration], { isDryRun: false });

  expect(await listMigratedDocuments()).toHaveLength(DOCUMENT_COUNT);
});

it('counts the changes in a dry run', async () => {
  const results = await runMigrations([migration], { isDryRun: true });

  expect(results).toMatchObject([{ changedCount: DOCUMENT_COUNT }]);
});

it('writes nothing in a dry run', async () => {
  await runMigrations([migration], { isDryRun: true });

  expect(await listMigratedDocuments()).toEqual([]);
  expect(await readDocument(`migrations/${migration.version}`)).toBeUndefined();
});

it('skips a complete migration', async () => {
  await runMigrations([migration], { isDryRun: false });

  expect(await runMigrations([migration], { isDryRun: false })).toEqual([]);
});

it('resumes from the page that failed', async () => {
  const failingMigration: Migration = {
    ...migration,
    migrateDocument: (document, transaction) =>
      document.id === '142'
        ? Promise.reject(new Error('Killed'))
        : migration.migrateDocument(document, transaction),
  };
  await expect(runMigrations([failingMigration], { isDryRun: false })).rejects.toThrow('/142');

  const results = await runMigrations([migration], { isDryRun: false });

  expect(results).toMatchObject([{ visitedCount: 5 }]);
  expect(await listMigratedDocuments()).toHaveLength(DOCUMENT_COUNT);
});

it('numbers the registered migrations consecutively from 2', () => {
  expect(MIGRATIONS.map(({ version }) => version)).toEqual(MIGRATIONS.map((_, index) => index + 2));
});

it('runs as "npm run migrate"', async () => {
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: process.env.GCLOUD_PROJECT };

  const { stdout } = await promisify(execFile)('npm', ['run', 'migrate', '--', '--dry-run'], { env });

  expect(stdout).toContain('Nothing was written.');
});
