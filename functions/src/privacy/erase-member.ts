import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { FORMER_MEMBER_NAME, type Member } from '@/domain/members/member';

import { recordAuditEvent } from '../audit/record-audit-event';
import { getDeletedAddressReference, hashAddress } from '../members/address-hash';
import { requireMember } from '../members/member-reads';
import { DEFAULT_MEMBER_FIELDS } from '../members/member-writes';
import { requireAnotherAdmin } from '../members/require-another-admin';
import { firestore } from '../platform/firebase';
import { eraseMemberJob } from './erasure-jobs';

interface ErasureOptions {
  member: Pick<Member, 'id' | 'orgId'>;
  actorId: string;
  /** When true, the address can no longer create an organisation. False for a revoked invitation. */
  keepsAddressHash: boolean;
  /** Runs in the anonymising transaction, on the current document, and throws to refuse the erasure. */
  requireErasable?: (member: Member, transaction: Transaction) => void | Promise<void>;
}

/** Marks the member deleted, which ends their access and makes their phones erase their data. */
export function clearMemberFields(transaction: Transaction, id: string): void {
  transaction.update(firestore.collection('members').doc(id), {
    status: 'deleted',
    name: FORMER_MEMBER_NAME,
    email: null,
    ...DEFAULT_MEMBER_FIELDS,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Ends the member's access and enqueues the clean-up, in one transaction. */
export function anonymiseMember(options: ErasureOptions): Promise<void> {
  const { id, orgId } = options.member;

  return firestore.runTransaction(async (transaction) => {
    const member = await requireMember(transaction, orgId, id);
    if (member.status === 'deleted') return;
    await options.requireErasable?.(member, transaction);
    await requireAnotherAdmin(transaction, member);

    const addressHash = member.email === null ? null : hashAddress(member.email);
    if (addressHash !== null && options.keepsAddressHash) {
      transaction.set(
        getDeletedAddressReference(addressHash),
        { orgIds: FieldValue.arrayUnion(orgId), deletedAt: FieldValue.serverTimestamp() },
        { merge: true },
      );
    }
    const input = { orgId, memberId: id, actorId: options.actorId, addressHash };
    eraseMemberJob.enqueue(transaction, { key: id, orgId, input });
    clearMemberFields(transaction, id);
    recordAuditEvent(transaction, {
      orgId,
      actorId: options.actorId,
      action: 'member_deleted',
      targetId: id,
      value: member.status,
    });
  });
}

/**
 * Anonymises the member and removes their personal data. After a failure, the sweep or a second call completes it.
 * The calling function must list `addressHashKey` in its `secrets`.
 */
export async function eraseMember(options: ErasureOptions): Promise<void> {
  await anonymiseMember(options);
  const { id } = options.member;
  if (!(await eraseMemberJob.runNow(id))) throw new Error(`The erasure of member ${id} has not finished`);
}
