import { FieldValue } from 'firebase-admin/firestore';

import { queryOrganisation } from '../platform/documents';
import type { Migration } from './migration';

/** Stands for a manager whom an import assigned, which left no audit event. It is no member's id. */
const UNKNOWN_MANAGER_ID = 'unknown_manager';

/** A member who has a manager needs no history yet: that manager is recorded when they are replaced. */
export const recordFormerManagers: Migration = {
  version: 4,
  description: 'Record the former managers of members who have no manager',
  collection: 'members',
  async migrateDocument(member, transaction) {
    const { orgId, managerId, status, formerManagerIds } = member.data();
    if (managerId !== null || status === 'deleted' || formerManagerIds !== undefined) return false;

    const [events, pairs] = await Promise.all([
      transaction.get(
        queryOrganisation('auditEvents', orgId)
          .where('targetId', '==', member.id)
          .where('action', '==', 'manager_changed'),
      ),
      transaction.get(queryOrganisation('oneOnOnes', orgId).where('reportId', '==', member.id)),
    ]);
    if (events.empty && pairs.empty) return false;

    const knownIds = new Set([
      ...events.docs.flatMap((event) => event.get('value') ?? []),
      ...pairs.docs.map((pair) => pair.get('managerId')),
    ]);
    transaction.update(member.ref, {
      formerManagerIds: knownIds.size > 0 ? [...knownIds] : [UNKNOWN_MANAGER_ID],
      updatedAt: FieldValue.serverTimestamp(),
    });
    return true;
  },
};
