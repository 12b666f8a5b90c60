import { createHash, randomBytes } from 'node:crypto';

import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';

import { SIGN_IN_LIFETIME_MS } from '@/domain/sign-in/sign-in-code';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import { hashAddress } from '../members/address-hash';

const SECRET_BYTE_COUNT = 32;

export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** The id is a hash of the secret, so a copy of the database holds nothing that signs anyone in. */
export function getSecretReference(
  collection: 'signInRequests' | 'signInTokens',
  secret: string,
): DocumentReference {
  return firestore.collection(collection).doc(createHash('sha256').update(secret).digest('hex'));
}

/** Adds `addressHash`, by which a deletion finds the document, and `expiresAt` for the TTL policy. */
export async function createSecretDocument<Fields extends { email: string }>(
  reference: DocumentReference,
  fields: Fields,
): Promise<void> {
  await reference.create({
    ...fields,
    addressHash: hashAddress(fields.email),
    expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_LIFETIME_MS),
  });
}

/** Returns null when the document is missing or expired. The TTL policy deletes up to a day late. */
export async function findUnexpiredDocument<Document>(
  transaction: Transaction,
  reference: DocumentReference,
  schema: z.ZodMiniType<Document>,
): Promise<Document | null> {
  const snapshot = await transaction.get(reference);
  const expiresAt: Timestamp | undefined = snapshot.get('expiresAt');
  return expiresAt && expiresAt.toMillis() > Date.now() ? parseDocument(snapshot, schema) : null;
}
