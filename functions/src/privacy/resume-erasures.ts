import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import { finishErasure } from './finish-erasure';

// Longer than the timeout of completeDeletion, so that a running erasure is not picked up.
const MIN_ERASURE_AGE_MS = 10 * 60_000;

/** Completes the erasures that failed midway and that no admin has run again. */
export const resumeErasures: SweepTask = {
  intervalMinutes: 60,
  async run(timestamp) {
    const pendingErasures = await firestore
      .collection('pendingErasures')
      .where('createdAt', '<', Timestamp.fromMillis(timestamp - MIN_ERASURE_AGE_MS))
      .get();
    await Promise.all(pendingErasures.docs.map(({ id }) => finishErasure(id)));
  },
};
