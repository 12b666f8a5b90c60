import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { confirmMembershipContract, declineMembershipContract } from '@/domain/sign-in/welcome';

import { requireActiveMember } from '../members/member-reads';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';
import { eraseMember } from '../privacy/erase-member';

export const confirmMembership = defineMemberCallable(confirmMembershipContract, {}, ({ name }, caller) =>
  // The transaction keeps a concurrent deletion from being overwritten with the name.
  firestore.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, caller);
    transaction.update(firestore.collection('members').doc(caller.id), {
      name,
      hasConfirmedMembership: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return null;
  }),
);

function requireUnconfirmed(member: Member): void {
  if (member.hasConfirmedMembership) {
    throw new RefusalError('membership_confirmed', `Member ${member.id} has confirmed their membership`);
  }
}

export const declineMembership = defineMemberCallable(
  declineMembershipContract,
  { secrets: [addressHashKey] },
  async (_input, caller) => {
    await eraseMember({
      member: caller,
      actorId: caller.id,
      keepsAddressHash: false,
      requireErasable: requireUnconfirmed,
    });
    return null;
  },
);
