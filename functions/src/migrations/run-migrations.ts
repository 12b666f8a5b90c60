import { FieldPath, type DocumentReference, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../platform/firebase';
import type { Migration } from './migration';

const PAGE_SIZE = 20;

export interface MigrationResult {
  migration: Migration;
  visitedCount: number;
  changedCount: number;
}

/** Firestore rolls a transaction back when its callback throws. */
class DryRunRollback extends Error {}

async function migrateDocument(
  migration: Migration,
  reference: DocumentReference,
  isDryRun: boolean,
): Promise<boolean> {
  let isChanged = false;
  try {
    await firestore.runTransaction(async (transaction) => {
      const document = await transaction.get(reference);
      isChanged =
        document.exists && (await migration.migrateDocument(document as QueryDocumentSnapshot, transaction));
      if (isDryRun) throw new DryRunRollback();
    });
  } catch (cause) {
    if (!(cause instanceof DryRunRollback)) {
      throw new Error(`Migration ${migration.version} failed at ${reference.path}`, { cause });
    }
  }
  return isChanged;
}

/** Returns null when the migration was already complete. */
async function runMigration(migration: Migration, isDryRun: boolean): Promise<MigrationResult | null> {
  const checkpointReference = firestore.collection('migrations').doc(String(migration.version));
  const checkpoint = await checkpointReference.get();
  if (checkpoint.get('isComplete')) return null;

  const query = firestore.collection(migration.collection).orderBy(FieldPath.documentId()).select();
  const result = { migration, visitedCount: 0, changedCount: 0 };
  let cursor: string | null = checkpoint.get('cursor') ?? null;
  do {
    const page = await (cursor === null ? query : query.startAfter(cursor)).limit(PAGE_SIZE).get();
    const changes = await Promise.all(page.docs.map(({ ref }) => migrateDocument(migration, ref, isDryRun)));
    result.visitedCount += page.size;
    result.changedCount += changes.filter(Boolean).length;

    cursor = page.docs.at(-1)?.id ?? null;
    if (!isDryRun) await checkpointReference.set({ cursor, isComplete: cursor === null });
  } while (cursor !== null);
  return result;
}

/** Runs the incomplete `migrations` in order, each from its checkpoint. A dry run writes nothing. */
export async function runMigrations(
  migrations: readonly Migration[],
  { isDryRun }: { isDryRun: boolean },
): Promise<MigrationResult[]> {
  const results: MigrationResult[] = [];
  for (const migration of migrations) {
    const result = await runMigration(migration, isDryRun);
    if (result) results.push(result);
  }
  return results;
}
