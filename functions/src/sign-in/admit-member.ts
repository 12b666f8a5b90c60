import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema, type Member } from '@/domain/members/member';
import type { Credentials } from '@/domain/sign-in/sign-in';
import { parseDocument } from '@/domain/validation/parse-document';

import { recordAuditEvent } from '../audit/record-audit-event';
import { auth, firestore } from '../platform/firebase';

type MemberKey = Pick<Member, 'id' | 'orgId'>;

/** Requires that the verified `email` may sign in as `memberId`, and makes an invited member active. */
export async function admitMember(
  transaction: Transaction,
  email: string,
  memberId: string,
): Promise<MemberKey> {
  const snapshot = await transaction.get(firestore.collection('members').doc(memberId));
  if (snapshot.get('email') !== email) {
    throw new RefusalError('not_found', `Member ${memberId} does not have the verified address`);
  }
  const { id, orgId, status } = parseDocument(snapshot, memberSchema);
  if (status === 'deactivated') throw new RefusalError('account_deactivated', `Member ${id} is deactivated`);

  if (status === 'invited') {
    transaction.update(snapshot.ref, { status: 'active', updatedAt: FieldValue.serverTimestamp() });
    recordAuditEvent(transaction, {
      orgId,
      actorId: id,
      action: 'status_changed',
      targetId: id,
      value: 'active',
    });
  }
  return { id, orgId };
}

export async function createCredentials({ id, orgId }: MemberKey): Promise<Credentials> {
  return { customToken: await auth.createCustomToken(id), orgId };
}
