import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';

import { runIndependently } from '../platform/run-independently';

const CONCURRENT_ACTION_COUNT = 20;

/** Runs `action` on every result of `query`, also when it fails for some, and then rejects with the failures. */
export async function forEachDocument(
  query: Query,
  action: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const batch of splitIntoBatches((await query.get()).docs, CONCURRENT_ACTION_COUNT)) {
    await runIndependently(batch.map((document) => () => action(document))).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} batches had a failure`);
}
