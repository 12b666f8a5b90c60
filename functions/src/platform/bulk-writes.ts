import { GrpcStatus, type DocumentData, type DocumentReference, type Query } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';

import { firestore } from './firebase';

const CREATE_BATCH_SIZE = 500;
const DELETE_PAGE_SIZE = 500;

export interface NewDocument {
  reference: DocumentReference;
  data: DocumentData;
}

async function createMissingBatch<Item extends NewDocument>(documents: readonly Item[]): Promise<Item[]> {
  const writer = firestore.bulkWriter();
  const results = documents.map((document) =>
    writer.create(document.reference, document.data).then(
      () => [document],
      (error: { code: GrpcStatus }) => {
        if (error.code === GrpcStatus.ALREADY_EXISTS) return [];
        throw error;
      },
    ),
  );
  const [createdDocuments] = await Promise.all([Promise.all(results), writer.close()]);
  return createdDocuments.flat();
}

/**
 * Creates the documents that do not exist yet, leaves the others unchanged, and returns the created ones.
 * A batch is one BulkWriter's initial burst, so the pace is set by Firestore's responses and not by a timer.
 */
export async function createMissingDocuments<Item extends NewDocument>(
  documents: readonly Item[],
): Promise<Item[]> {
  const createdDocuments: Item[] = [];
  for (const batch of splitIntoBatches(documents, CREATE_BATCH_SIZE)) {
    createdDocuments.push(...(await createMissingBatch(batch)));
  }
  return createdDocuments;
}

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  for (;;) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    if (page.empty) return;

    const batch = firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
  }
}
