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
      firestore
        .collection('auditEvents')
        .where('action', '==', 'member_deleted')
        .where('createdAt', '==', document.get('deletedAt')),
    );
    transaction.update(document.ref, { orgIds: events.docs.map((event) => event.get('orgId')) });
    return true;
  },
};
