import { firestore } from '../platform/firebase';
import type { Migration } from './migration';

export const attributeDeletedAddresses: Migration = {
  version: 5,
  description: 'Record which organisation deleted each address, so that its imports skip the address',
  collection: 'deletedAddresses',
  async migrateDocument(document, transaction) {
    if (document.get('orgIds') !== undefined) return false;

    // The hash and the audit event were written in one commit, so they have the same server timestamp.
    const events = await transaction.get(
      firestore.collection('auditEvents').where('createdAt', '==', document.get('deletedAt')),
    );
    const deletions = events.docs.filter((event) => event.get('action') === 'member_deleted');
    transaction.update(document.ref, { orgIds: deletions.map((event) => event.get('orgId')) });
    return true;
  },
};
