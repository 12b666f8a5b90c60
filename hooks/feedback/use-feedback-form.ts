import { router } from 'expo-router';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { feedbackInputSchema, type FeedbackInput } from '@/domain/feedback/feedback';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { recordRecentRecipients } from '@/lib/directory/recent-recipients';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { getEditDraftName } from '@/lib/outbox/edit-draft';

export type FeedbackFormParams = {
  recipientId?: string;
  /** The request from `recipientId` that this feedback answers. */
  requestId?: string;
  /** The refused outbox item to edit. */
  itemId?: string;
};

const draftSchema = z.extend(feedbackInputSchema, { toId: z.string(), body: z.string() });

export function useFeedbackForm({
  recipientId,
  requestId,
  itemId,
}: FeedbackFormParams): SchemaForm<FeedbackInput> {
  const session = useSession();
  const showSentToast = useSentToast();
  const refusedItem = useOptimisticItem(sendFeedbackOperation, itemId ?? '');
  const toId = recipientId && recipientId !== session.memberId ? recipientId : '';

  const { form } = useDraftForm<FeedbackInput>({
    draftKey: {
      area: 'draft',
      name: itemId ? getEditDraftName(itemId) : `feedback/${requestId ?? toId}`,
      schema: draftSchema,
    },
    initialValues: refusedItem?.payload ?? { toId, body: '', tone: 'praise', visibility: 'recipient' },
    schema: feedbackInputSchema,
    hasContent: ({ body }) => body.trim() !== '',
    usesOutbox: true,
    itemId: refusedItem?.id,
    async submit(input, { id }) {
      const answeredRequestId = input.toId === toId ? requestId : undefined;
      const payload = { ...input, requestId: answeredRequestId ?? refusedItem?.payload.requestId ?? null };
      await session.outbox.enqueue(sendFeedbackOperation, payload, id);
      recordRecentRecipients(session, [input.toId]);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Feedback', id);
      router.dismissTo('/');
    },
  });
  return form;
}
