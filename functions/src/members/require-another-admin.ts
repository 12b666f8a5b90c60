import type { Query, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';

import { queryOrganisation } from '../platform/documents';

export function queryActiveAdmins(orgId: string): Query {
  return queryOrganisation('members', orgId).where('role', '==', 'admin').where('status', '==', 'active');
}

/** Refuses with `sole_admin` when `member` is the only active admin. The read locks the other admin. */
export async function requireAnotherAdmin(transaction: Transaction, member: Member): Promise<void> {
  if (member.role !== 'admin' || member.status !== 'active') return;

  const admins = await transaction.get(queryActiveAdmins(member.orgId).limit(2));
  if (admins.docs.every((admin) => admin.id === member.id)) {
    throw new RefusalError('sole_admin', `Member ${member.id} is the only active admin of ${member.orgId}`);
  }
}
