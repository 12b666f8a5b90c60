import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from './admin';

/**
 * Writes a domain object as a document and returns it: the inverse of `parseDocument`. `id` names the
 * document, and a number in a field that ends in "At" becomes a Firestore timestamp.
 */
export async function storeFixture<Fixture extends { id: string }>(
  collectionName: string,
  fixture: Fixture,
): Promise<Fixture> {
  const { id, ...fields } = fixture;
  const storedFields = Object.entries(fields).map(([name, value]) => [
    name,
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  await adminFirestore.collection(collectionName).doc(id).set(Object.fromEntries(storedFields));
  return fixture;
}
