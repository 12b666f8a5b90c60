import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '../platform/firebase';

export const recordApplause = onDocumentCreated({ document: 'applause/{id}', retry: true }, async (event) => {
  const applause = event.data;
  if (!applause) return;

  await firestore
    .collection('recognition')
    .doc(applause.get('recognitionId'))
    .update({ applauderIds: FieldValue.arrayUnion(applause.get('memberId')) })
    .catch((error: { code: GrpcStatus }) => {
      // NOT_FOUND means that the recognition was deleted after the applause was written.
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
});
