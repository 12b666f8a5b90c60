import { deleteRecognitionContract, recognitionSchema } from '@/domain/recognition/recognition';

import { recordAuditEvent } from '../audit/record-audit-event';
import { requireAdmin } from '../platform/admin-transactions';
import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

export const deleteRecognition = defineMemberCallable(
  deleteRecognitionContract,
  {},
  async ({ recognitionId }, { id: callerId, orgId }) => {
    await firestore.runTransaction(async (transaction) => {
      const address = { collection: 'recognition', id: recognitionId, orgId };
      const recognition = await findDocument(address, recognitionSchema, transaction);
      if (!recognition) return;

      if (recognition.fromId !== callerId) {
        await requireAdmin(transaction, { id: callerId });
        recordAuditEvent(transaction, {
          orgId,
          actorId: callerId,
          action: 'recognition_removed',
          targetId: recognition.fromId,
          value: recognitionId,
        });
      }
      transaction.delete(firestore.collection('recognition').doc(recognitionId));
      // Without the tombstone, a resend from the author's outbox would create the recognition again.
      transaction.create(firestore.collection('deletedRecognition').doc(recognitionId), { orgId });
    });

    await Promise.all([
      deleteMatchingDocuments(
        queryOrganisation('applause', orgId).where('recognitionId', '==', recognitionId),
      ),
      deleteMatchingDocuments(
        queryOrganisation('notifications', orgId)
          .where('kind', '==', 'recognition_received')
          .where('targetId', '==', recognitionId),
      ),
    ]);
    return null;
  },
);
