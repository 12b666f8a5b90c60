import { router } from 'expo-router';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import {
  feedbackRequestInputSchema,
  type FeedbackRequestInput,
} from '@/domain/feedback-requests/feedback-request';
import { useRecipientsCheck } from '@/hooks/directory/use-recipients-check';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { requestFeedbackOperation } from '@/lib/feedback-requests/feedback-request-operations';
import { getEditDraftName } from '@/lib/outbox/edit-draft';

const draftSchema = z.object({ responderIds: z.array(z.string()), topic: z.string() });

/** `itemId` names the refused outbox item to edit. */
export function useRequestForm(itemId: string | undefined): SchemaForm<FeedbackRequestInput> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();
  const recipientsCheck = useRecipientsCheck('responderIds');
  const refusedItem = useOptimisticItem(requestFeedbackOperation, itemId ?? '');

  const { form } = useDraftForm({
    draftKey: {
      area: 'draft',
      name: itemId ? getEditDraftName(itemId) : 'feedback-request',
      schema: draftSchema,
    },
    initialValues: refusedItem?.payload ?? { responderIds: [], topic: '' },
    schema: feedbackRequestInputSchema.check(recipientsCheck),
    hasContent: ({ topic }) => topic.trim() !== '',
    usesOutbox: true,
    itemId: refusedItem?.id,
    submit: (input, { id }) => outbox.enqueue(requestFeedbackOperation, input, id),
    onSubmitted(_values, { id }) {
      showSentToast('Request', id);
      router.dismissTo('/feedback?tab=requests');
    },
  });
  return form;
}
