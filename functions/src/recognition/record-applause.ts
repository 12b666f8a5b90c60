import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { firestore } from '../platform/firebase';
import type { CreateEvent } from '../platform/triggers';

export async function recordApplause(event: CreateEvent): Promise<void> {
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
}
