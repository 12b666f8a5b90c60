import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { parseDocument } from '@/domain/validation/parse-document';

import { auth, firestore } from '../platform/firebase';
import { detachMember } from './detach-member';
import { removePersonalDocuments } from './remove-personal-documents';

const pendingErasureSchema = z.object({ orgId: z.string(), addressHash: z.nullable(z.string()) });

/** The document exists from the anonymising transaction until the last clean-up step has succeeded. */
export function getPendingErasureReference(memberId: string): DocumentReference {
  return firestore.collection('pendingErasures').doc(memberId);
}

async function disableAuthUser(memberId: string): Promise<void> {
  // A member who has never signed in has no Auth user.
  const { users } = await auth.getUsers([{ uid: memberId }]);
  if (users.length === 0) return;

  await auth.updateUser(memberId, { disabled: true });
  await auth.revokeRefreshTokens(memberId);
}

/** Runs the clean-up of an anonymised member. Every step is idempotent. */
export async function finishErasure(memberId: string): Promise<void> {
  const pendingErasure = await getPendingErasureReference(memberId).get();
  if (!pendingErasure.exists) return;

  const { orgId, addressHash } = parseDocument(pendingErasure, pendingErasureSchema);
  await Promise.all([
    disableAuthUser(memberId),
    removePersonalDocuments({ id: memberId, orgId }, addressHash),
    detachMember({ id: memberId, orgId }),
  ]);

  await firestore.runTransaction(async (transaction) => {
    const request = await transaction.get(firestore.collection('deletionRequests').doc(memberId));
    if (request.get('status') === 'pending') {
      transaction.update(request.ref, { status: 'completed', completedAt: FieldValue.serverTimestamp() });
    }
    transaction.delete(pendingErasure.ref);
  });
}
