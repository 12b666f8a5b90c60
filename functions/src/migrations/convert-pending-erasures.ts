import { queryOrganisation } from '../platform/documents';
import { eraseMemberJob } from '../privacy/erasure-jobs';
import type { Migration } from './migration';

export const convertPendingErasures: Migration = {
  version: 2,
  description: 'Turn unfinished deletions into jobs',
  collection: 'pendingErasures',
  async migrateDocument(erasure, transaction) {
    const orgId: string = erasure.get('orgId');
    // The audit event was written in the same transaction as the pending erasure.
    const events = await transaction.get(
      queryOrganisation('auditEvents', orgId)
        .where('action', '==', 'member_deleted')
        .where('targetId', '==', erasure.id),
    );
    const actorId: string = events.docs[0]?.get('actorId') ?? erasure.id;

    const input = { orgId, memberId: erasure.id, actorId, addressHash: erasure.get('addressHash') };
    eraseMemberJob.enqueue(transaction, { key: erasure.id, orgId, input });
    transaction.delete(erasure.ref);
    return true;
  },
};
