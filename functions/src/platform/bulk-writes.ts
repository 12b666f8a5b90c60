import {
  GrpcStatus,
  type BulkWriter,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';

import { firestore } from './firebase';

const BATCH_SIZE = 500;
// Each repeat of a query skips the index entries that were just deleted, so one query feeds several batches.
export const DELETION_PAGE_SIZE = 2500;

export interface NewDocument {
  reference: DocumentReference;
  data: DocumentData;
}

/** Resolves to the document if it was created, and to no document if it already existed. */
function createIfMissing<Item extends NewDocument>(writer: BulkWriter, document: Item): Promise<Item[]> {
  return writer.create(document.reference, document.data).then(
    () => [document],
    (error: { code: GrpcStatus }) => {
      if (error.code === GrpcStatus.ALREADY_EXISTS) return [];
      throw error;
    },
  );
}

/**
 * Creates the documents that do not exist yet, leaves the others unchanged, and returns the created ones.
 * One BulkWriter holds the whole call to Firestore's ramp-up, which starts at 500 writes a second.
 */
export async function createMissingDocuments<Item extends NewDocument>(
  documents: readonly Item[],
): Promise<Item[]> {
  const writer = firestore.bulkWriter();
  const createdDocuments: Item[] = [];
  try {
    // Flushing each page bounds the memory and the number of concurrent requests.
    for (const page of splitIntoBatches(documents, BATCH_SIZE)) {
      const writes = page.map((document) => createIfMissing(writer, document));
      const [results] = await Promise.all([Promise.all(writes), writer.flush()]);
      createdDocuments.push(...results.flat());
    }
  } finally {
    await writer.close();
  }
  return createdDocuments;
}

export async function deleteDocuments(references: readonly DocumentReference[]): Promise<void> {
  for (const page of splitIntoBatches(references, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const reference of page) batch.delete(reference);
    await batch.commit();
  }
}

/** Deletes one page of the query's results, and returns whether more may remain. */
export async function deleteMatchingPage(query: Query): Promise<boolean> {
  const page = await query.select().limit(DELETION_PAGE_SIZE).get();
  await deleteDocuments(page.docs.map(({ ref }) => ref));
  return page.size === DELETION_PAGE_SIZE;
}

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await deleteMatchingPage(query);
}
