import { memberSchema, type Member } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { requireMember } from './member-reads';
import { writeMemberChanges } from './member-writes';

/** Leaves each report of a deleted `manager` without one, and logs each change as made by `actorId`. */
export function clearReportingLines(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  actorId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const actor = await requireMember(transaction, orgId, actorId);
    const query = queryOrganisation('members', orgId).where('managerId', '==', id);
    for (const report of await listDocuments(query, memberSchema, transaction)) {
      writeMemberChanges(transaction, actor, report, { managerId: null });
    }
  });
}
