import { doc } from 'firebase/firestore';
import * as z from 'zod/mini';

import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

/** Moves an assignment from `not_started` to `draft`. The answers stay on the device. */
export const startReviewOperation: OutboxOperation<{ assignmentId: string }> = {
  kind: 'start_review',
  payloadSchema: z.object({ assignmentId: z.string() }),
  describe: () => null,
  async send({ firestore }, { payload: { assignmentId } }) {
    const write = commitWrite(firestore, (transaction) => {
      transaction.update(doc(firestore, 'assignments', assignmentId), { status: 'draft' });
    });
    // The rules deny a resend, and a change that a submit, close, move or removal has overtaken.
    await catchPermissionDenied(write, () => undefined);
  },
};
