import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema, type Member } from '@/domain/members/member';
import type { Credentials } from '@/domain/sign-in/sign-in';
import type { VerifiedIdentity } from '@/domain/sign-in/sign-in-documents';
import { parseDocument } from '@/domain/validation/parse-document';

import { recordAuditEvent } from '../audit/record-audit-event';
import { auth, firestore } from '../platform/firebase';
import { bindEntraAccount, requireSameEntraAccount } from './entra-accounts';

type MemberKey = Pick<Member, 'id' | 'orgId'>;

/** Requires that `identity` may sign in as `memberId`, and makes an invited member active. */
export async function authoriseAndActivateMember(
  transaction: Transaction,
  identity: VerifiedIdentity,
  memberId: string,
): Promise<MemberKey> {
  const snapshot = await transaction.get(firestore.collection('members').doc(memberId));
  if (snapshot.get('email') !== identity.email) {
    throw new RefusalError('not_found', `Member ${memberId} does not have the verified address`);
  }
  const { id, orgId, status } = parseDocument(snapshot, memberSchema);
  if (status === 'deactivated') throw new RefusalError('account_deactivated', `Member ${id} is deactivated`);
  await requireSameEntraAccount(transaction, id, identity);

  bindEntraAccount(transaction, { id, orgId }, identity);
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

// Left to signInWithCustomToken, the creation would count against 100 new accounts an hour per IP address.
async function createAuthUser(uid: string): Promise<void> {
  try {
    await auth.createUser({ uid });
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('uid-already-exists'))) throw error;
  }
}

export async function createCredentials({ id, orgId }: MemberKey): Promise<Credentials> {
  await createAuthUser(id);
  return { customToken: await auth.createCustomToken(id), orgId };
}
