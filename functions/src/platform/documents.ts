import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';

import { RefusalError } from '@/domain/errors/refusal-error';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from './firebase';

interface DocumentAddress {
  collection: string;
  id: string;
  orgId: string;
}

/** Returns null when the document is missing or belongs to another organisation. */
export async function findDocument<Document>(
  { collection, id, orgId }: DocumentAddress,
  schema: z.ZodMiniType<Document>,
  transaction?: Transaction,
): Promise<Document | null> {
  const reference = firestore.collection(collection).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.get('orgId') === orgId ? parseDocument(snapshot, schema) : null;
}

/** Refuses with `not_found` when the document is missing or belongs to another organisation. */
export async function requireDocument<Document>(
  address: DocumentAddress,
  schema: z.ZodMiniType<Document>,
  transaction?: Transaction,
): Promise<Document> {
  const document = await findDocument(address, schema, transaction);
  if (!document) {
    throw new RefusalError('not_found', `${address.collection}/${address.id} is not in ${address.orgId}`);
  }
  return document;
}

export async function listDocuments<Document>(
  query: Query,
  schema: z.ZodMiniType<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => parseDocument(document, schema));
}

/** Starts a query on one organisation's documents in `collection`. */
export function queryOrganisation(collection: string, orgId: string): Query {
  return firestore.collection(collection).where('orgId', '==', orgId);
}

export function streamDocuments(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  // The SDK types its object-mode stream as a stream of bytes.
  return query.stream() as unknown as AsyncIterable<QueryDocumentSnapshot>;
}
