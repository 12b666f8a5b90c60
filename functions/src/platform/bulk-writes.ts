import { GrpcStatus, type DocumentData, type DocumentReference, type Query } from 'firebase-admin/firestore';

import { firestore } from './firebase';

const DELETE_PAGE_SIZE = 500;

export interface NewDocument {
  reference: DocumentReference;
  data: DocumentData;
}

/** Creates the documents that do not exist yet, leaves the others unchanged, and returns the created ones. */
export async function createMissingDocuments<Item extends NewDocument>(
  documents: readonly Item[],
): Promise<Item[]> {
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

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  for (;;) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    if (page.empty) return;

    const batch = firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
  }
}
