import { getErasureStatusContract } from '@/domain/privacy/erasure-status';

import { definePublicCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

export const getErasureStatus = definePublicCallable(getErasureStatusContract, {}, async ({ memberId }) => {
  const member = await firestore.collection('members').doc(memberId).get();
  // A member's document is removed only together with their organisation.
  return { isErased: !member.exists || member.get('status') === 'deleted' };
});
