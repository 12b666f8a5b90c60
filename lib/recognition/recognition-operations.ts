import { doc, serverTimestamp } from 'firebase/firestore';
import * as z from 'zod/mini';

import {
  createRecognitionContract,
  getApplauseId,
  recognitionInputSchema,
  type RecognitionInput,
} from '@/domain/recognition/recognition';
import { callFunction } from '@/lib/callables/call-function';
import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';
import { requireActiveMember } from '@/lib/session/require-active-member';

/** The item's id is the recognition's document id. */
export const sendRecognitionOperation: OutboxOperation<RecognitionInput> = {
  kind: 'send_recognition',
  payloadSchema: recognitionInputSchema,
  describe: ({ id, payload }) => ({
    label: 'Your recognition',
    text: payload.message,
    recipientIds: payload.recipientIds,
    editHref: { pathname: '/recognition/give', params: { itemId: id } },
  }),
  async send(context, { id, payload }) {
    await callFunction(context, createRecognitionContract, { ...payload, recognitionId: id });
  },
};

export const applaudOperation: OutboxOperation<{ recognitionId: string }> = {
  kind: 'applaud',
  payloadSchema: z.object({ recognitionId: z.string() }),
  describe: () => ({ label: 'Your applause' }),
  getDependencyKey: ({ payload }) => payload.recognitionId,
  async send(context, { payload: { recognitionId } }) {
    const { firestore, orgId, memberId } = context;
    const reference = doc(firestore, 'applause', getApplauseId(recognitionId, memberId));
    const write = commitWrite(firestore, (transaction) => {
      transaction.set(reference, { orgId, recognitionId, memberId, createdAt: serverTimestamp() });
    });
    // The rules deny a second applause and applause for a deleted recognition. Neither is reported to the user.
    await catchPermissionDenied(write, () => requireActiveMember(context));
  },
};
