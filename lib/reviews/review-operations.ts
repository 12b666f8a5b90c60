import { doc } from 'firebase/firestore';
import * as z from 'zod/mini';

import { getReviewCollections } from '@/domain/reviews/pooled-assignment';
import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

/** Moves an assignment from `not_started` to `draft`. The answers stay on the device. */
export const startReviewOperation: OutboxOperation<{ assignmentId: string; isPooled?: boolean }> = {
  kind: 'start_review',
  payloadSchema: z.object({ assignmentId: z.string(), isPooled: z.optional(z.boolean()) }),
  describe: () => null,
  async send({ firestore }, { payload: { assignmentId, isPooled = false } }) {
    const write = commitWrite(firestore, (transaction) => {
      transaction.update(doc(firestore, getReviewCollections(isPooled).assignments, assignmentId), {
        status: 'draft',
      });
    });
    // The rules deny a resend, and a change that a submit, close, move or removal has superseded.
    await catchPermissionDenied(write, () => undefined);
  },
};
