import { router } from 'expo-router';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { isRequestIdFor, type FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { feedbackInputSchema, type FeedbackInput } from '@/domain/feedback/feedback';
import { useRecipientsCheck } from '@/hooks/directory/use-recipients-check';
import { useIncomingRequest } from '@/hooks/feedback-requests/use-incoming-requests';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { useMessageDrafts, type MessageFormParams } from '@/hooks/forms/use-message-drafts';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { recordRecentRecipients } from '@/lib/directory/recent-recipients';
import type { MessageDraft, MessageDraftKind } from '@/lib/drafts/message-drafts';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';

export type FeedbackFormParams = MessageFormParams & {
  /** The request from `recipientId` that this feedback answers. */
  requestId?: string;
};

interface FeedbackForm extends DraftForm<FeedbackInput> {
  otherDrafts: MessageDraft[];
  request: FeedbackRequest | undefined;
}

const FEEDBACK_DRAFTS: MessageDraftKind<FeedbackInput> = {
  prefix: 'feedback/',
  schema: z.extend(feedbackInputSchema, { toId: z.string(), body: z.string() }),
  summarise: ({ toId, body }) => ({ recipientIds: toId ? [toId] : [], text: body }),
};

export function useFeedbackForm(params: FeedbackFormParams): FeedbackForm {
  const { recipientId, itemId } = params;
  const session = useSession();
  const showSentToast = useSentToast();
  const recipientsCheck = useRecipientsCheck('toId');
  const refusedItem = useOptimisticItem(sendFeedbackOperation, itemId ?? '');
  const toId = recipientId && recipientId !== session.memberId ? recipientId : '';

  // An answer's draft is named after its request, so that it stays an answer however it is opened.
  const draftName = params.draftName ?? (params.requestId && FEEDBACK_DRAFTS.prefix + params.requestId);
  const { draftKey, otherDrafts } = useMessageDrafts(FEEDBACK_DRAFTS, { ...params, draftName });
  const draftId = draftKey.name.replace(FEEDBACK_DRAFTS.prefix, '');
  const draftRequestId = !itemId && isRequestIdFor(draftId, session.memberId) ? draftId : null;
  const requestId = refusedItem?.payload.requestId ?? draftRequestId;
  const request = useIncomingRequest(requestId);

  const draftForm = useDraftForm<FeedbackInput>({
    draftKey,
    initialValues: refusedItem?.payload ?? { toId, body: '', tone: 'praise', visibility: 'recipient' },
    schema: feedbackInputSchema.check(recipientsCheck),
    hasContent: ({ body }) => body.trim() !== '',
    usesOutbox: true,
    itemId: refusedItem?.id,
    async submit(input, { id }) {
      // When the request is not loaded, the server checks that the feedback goes to its requester.
      const isAnswer = !request || request.requesterId === input.toId;
      await session.outbox.enqueue(
        sendFeedbackOperation,
        { ...input, requestId: isAnswer ? requestId : null },
        id,
      );
      recordRecentRecipients(session, [input.toId]);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Feedback', id);
      router.dismissTo('/');
    },
  });
  return { ...draftForm, otherDrafts, request };
}
