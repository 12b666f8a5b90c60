import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import type { VerifiedIdentity } from '@/domain/sign-in/sign-in-documents';

import { firestore } from '../platform/firebase';

function getAccountReference(memberId: string): DocumentReference {
  return firestore.collection('entraAccounts').doc(memberId);
}

/** Refuses an account that has taken the address of the one that the member first signed in with. */
export async function requireSameEntraAccount(
  transaction: Transaction,
  memberId: string,
  { entraAccount }: VerifiedIdentity,
): Promise<void> {
  if (!entraAccount) return;

  const boundAccount = await transaction.get(getAccountReference(memberId));
  // Only the deployer can change the tenant, and every object id changes with it.
  const isSameTenant = boundAccount.get('tenantId') === entraAccount.tenantId;
  if (isSameTenant && boundAccount.get('objectId') !== entraAccount.objectId) {
    throw new RefusalError('single_sign_on_account_changed', `Member ${memberId} is bound to another oid`);
  }
}

export function bindEntraAccount(
  transaction: Transaction,
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  { entraAccount }: VerifiedIdentity,
): void {
  if (entraAccount) transaction.set(getAccountReference(id), { orgId, ...entraAccount });
}
