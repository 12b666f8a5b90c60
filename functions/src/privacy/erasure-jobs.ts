import { millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { defineJob } from '../jobs/define-job';
import { auth, firestore } from '../platform/firebase';
import { eraseAddressDocuments, eraseMemberDocuments } from './erase-member-documents';

/** Longer than the timeout of any callable or trigger, so the writes that they had in flight have committed. */
export const SECOND_PASS_DELAY_MS = 15 * millisecondsInMinute;

const erasureSchema = z.object({ orgId: z.string(), memberId: z.string(), actorId: z.string() });

async function disableAuthUser(memberId: string): Promise<void> {
  // A member who has never signed in has no Auth user.
  const { users } = await auth.getUsers([{ uid: memberId }]);
  if (users.length === 0) return;

  await auth.updateUser(memberId, { disabled: true });
  await auth.revokeRefreshTokens(memberId);
}

/** Removes what a function wrote after the erasure, having read the member before it. */
export const repeatErasureJob = defineJob({
  kind: 'repeatErasure',
  input: erasureSchema,
  checkpoint: z.null(),
  async runStep({ input: { orgId, memberId, actorId } }) {
    await eraseMemberDocuments({ id: memberId, orgId }, actorId);
    return null;
  },
});

/** Cleans up after a member was anonymised, and completes their request. The key is the member id. */
export const eraseMemberJob = defineJob({
  kind: 'eraseMember',
  input: z.extend(erasureSchema, { addressHash: z.nullable(z.string()) }),
  checkpoint: z.null(),
  async runStep({ input: { addressHash, ...erasure }, now }) {
    const { orgId, memberId, actorId } = erasure;
    await disableAuthUser(memberId);
    if (addressHash !== null) await eraseAddressDocuments(addressHash);
    await eraseMemberDocuments({ id: memberId, orgId }, actorId);

    await firestore.runTransaction(async (transaction) => {
      const request = await transaction.get(firestore.collection('deletionRequests').doc(memberId));
      if (request.get('status') === 'pending') {
        transaction.update(request.ref, { status: 'completed', completedAt: FieldValue.serverTimestamp() });
      }
      const notBefore = now + SECOND_PASS_DELAY_MS;
      repeatErasureJob.enqueue(transaction, { key: memberId, orgId, input: erasure, notBefore });
    });
    return null;
  },
});
