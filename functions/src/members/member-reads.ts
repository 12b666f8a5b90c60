import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, MAX_MEMBER_COUNT, memberSchema, type Member } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';

import { listDocuments, queryOrganisation, requireDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

export function requireMember(transaction: Transaction, orgId: string, id: string): Promise<Member> {
  return requireDocument({ collection: 'members', id, orgId }, memberSchema, transaction);
}

/** Rereads the caller, which orders `transaction` against a concurrent erasure or change of role. */
export async function requireActiveMember(transaction: Transaction, { id, orgId }: Member): Promise<Member> {
  const member = await requireMember(transaction, orgId, id);
  if (member.status !== 'active') throw new RefusalError('member_inactive', `Member ${id} is not active`);
  return member;
}

/** Omits the ids that are not members of `orgId`. */
export async function findMembers(
  orgId: string,
  memberIds: Iterable<string>,
  transaction?: Transaction,
): Promise<Member[]> {
  const references = [...new Set(memberIds)].map((id) => firestore.collection('members').doc(id));
  if (references.length === 0) return [];

  const snapshots = await (transaction ?? firestore).getAll(...references);
  return snapshots
    .filter((snapshot) => snapshot.get('orgId') === orgId)
    .map((snapshot) => parseDocument(snapshot, memberSchema));
}

export async function findMemberByAddress(
  transaction: Transaction,
  orgId: string,
  email: string,
): Promise<Member | undefined> {
  const query = queryOrganisation('members', orgId).where('email', '==', email);
  return (await listDocuments(query, memberSchema, transaction))[0];
}

/** Returns the invited and active direct reports of `manager`. */
export async function listReports(transaction: Transaction, manager: Member): Promise<Member[]> {
  const query = queryOrganisation('members', manager.orgId).where('managerId', '==', manager.id);
  return (await listDocuments(query, memberSchema, transaction)).filter(isAvailableMember);
}

/**
 * Returns `members` and every manager above them. The transaction locks what it reads, so two
 * concurrent edits cannot each close one half of a loop.
 */
export async function loadManagerChains(
  transaction: Transaction,
  orgId: string,
  members: readonly Member[],
): Promise<Map<string, Member>> {
  const membersById = new Map<string, Member>();
  let level = members;
  while (level.length > 0) {
    for (const member of level) membersById.set(member.id, member);
    const missingIds = level.flatMap(({ managerId }) =>
      managerId === null || membersById.has(managerId) ? [] : managerId,
    );
    level = await findMembers(orgId, missingIds, transaction);
  }
  return membersById;
}

export async function requireMemberCapacity(
  transaction: Transaction,
  orgId: string,
  newMemberCount: number,
): Promise<void> {
  if (newMemberCount === 0) return;

  const members = queryOrganisation('members', orgId).where('status', 'in', [
    'invited',
    'active',
    'deactivated',
  ]);
  const memberCount = (await transaction.get(members.count())).data().count + newMemberCount;
  if (memberCount > MAX_MEMBER_COUNT) {
    throw new RefusalError(
      'member_limit_reached',
      `${orgId} would have ${memberCount} members; the maximum is ${MAX_MEMBER_COUNT}`,
    );
  }
}
