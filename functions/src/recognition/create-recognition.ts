import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { createRecognitionContract } from '@/domain/recognition/recognition';

import { consumeSendQuota } from '../feedback/consume-send-quota';
import { requireRecipients } from '../feedback/require-recipients';
import { getOrganisation } from '../organisations/get-organisation';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

// A rule may look up ten documents, fewer than ten recipients plus the caller, so this write is a callable.
export const createRecognition = defineMemberCallable(
  createRecognitionContract,
  {},
  ({ recognitionId, recipientIds, message, valueTag }, caller) =>
    firestore.runTransaction(async (transaction) => {
      const reference = firestore.collection('recognition').doc(recognitionId);
      const [existing, tombstone] = await transaction.getAll(
        reference,
        firestore.collection('deletedRecognition').doc(recognitionId),
      );
      if (existing?.get('fromId') === caller.id || tombstone?.exists) return null;

      const [organisation] = await Promise.all([
        getOrganisation(caller.orgId),
        requireRecipients(transaction, caller, recipientIds),
      ]);
      if (valueTag !== null && !organisation.valueTags.includes(valueTag)) {
        throw new RefusalError('value_tag_unknown', `valueTag is not in the valueTags of ${caller.orgId}`);
      }

      await consumeSendQuota(transaction, caller);
      transaction.create(reference, {
        orgId: caller.orgId,
        fromId: caller.id,
        recipientIds,
        recipientCount: recipientIds.length,
        message,
        valueTag,
        applauderIds: [],
        createdAt: FieldValue.serverTimestamp(),
      });
      return null;
    }),
);
