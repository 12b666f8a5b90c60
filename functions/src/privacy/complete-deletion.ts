import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { completeDeletionContract } from '@/domain/privacy/deletion-request';

import { requireAdmin } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';
import { eraseMember } from './erase-member';

// A deactivated member cannot sign in to ask, so an admin may delete them without a request.
async function requireRequestOrDeactivation(member: Member, transaction: Transaction): Promise<void> {
  if (member.status === 'deactivated') return;

  const request = await transaction.get(firestore.collection('deletionRequests').doc(member.id));
  if (request.get('status') !== 'pending') {
    throw new RefusalError(
      'deletion_not_requested',
      `Member ${member.id} is ${member.status} and has no pending deletion request`,
    );
  }
}

export const completeDeletion = defineMemberCallable(
  completeDeletionContract,
  { roles: ['admin'], secrets: [addressHashKey] },
  async ({ memberId }, caller) => {
    await eraseMember({
      member: { id: memberId, orgId: caller.orgId },
      actorId: caller.id,
      keepsAddressHash: true,
      async requireErasable(member, transaction) {
        await requireAdmin(transaction, caller);
        await requireRequestOrDeactivation(member, transaction);
      },
    });
    return null;
  },
);
