import type { Firestore } from 'firebase-admin/firestore';

/** Writes each document under its `id`. A number in a field named `…At` is stored as a timestamp. */
export async function writeDocuments<Document extends { id: string }>(
  firestore: Firestore,
  collectionName: string,
  documents: readonly Document[],
): Promise<void> {
  const batch = firestore.batch();
  for (const { id, ...fields } of documents) {
    const storedFields = Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') && typeof value === 'number' ? new Date(value) : value,
    ]);
    batch.set(firestore.collection(collectionName).doc(id), Object.fromEntries(storedFields));
  }
  await batch.commit();
}
