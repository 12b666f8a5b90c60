import { memberSchema, type Member } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { writeMemberChanges } from './member-writes';

/** Removes `manager` from their reports of every status, with an audit event for each. */
export function clearReportingLines(manager: Pick<Member, 'id' | 'orgId'>, actorId: string): Promise<void> {
  const query = queryOrganisation('members', manager.orgId).where('managerId', '==', manager.id);
  return firestore.runTransaction(async (transaction) => {
    for (const report of await listDocuments(query, memberSchema, transaction)) {
      // A request to replace the deleted manager still waits for its answer.
      const changes = { managerId: null, pendingManagerId: report.pendingManagerId };
      writeMemberChanges(transaction, { id: actorId }, report, changes);
    }
  });
}
