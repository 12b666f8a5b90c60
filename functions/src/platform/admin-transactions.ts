import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';

import { firestore } from './firebase';

/** Rereads the caller, which orders `transaction` against a concurrent demotion or deactivation. */
export async function requireAdmin(transaction: Transaction, { id }: Pick<Member, 'id'>): Promise<void> {
  const caller = await transaction.get(firestore.collection('members').doc(id));
  if (caller.get('status') !== 'active') {
    throw new RefusalError('member_inactive', `Member ${id} is not active`);
  }
  if (caller.get('role') !== 'admin') {
    throw new RefusalError('not_permitted', `Caller role is ${caller.get('role')}; expected admin`);
  }
}

/** Runs a transaction that commits only while `caller` is an active admin. */
export function runAdminTransaction<Result>(
  caller: Pick<Member, 'id'>,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    await requireAdmin(transaction, caller);
    return update(transaction);
  });
}
