import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { replyBodySchema } from '@/domain/feedback/feedback';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { getReplyItemId, replyToFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { getEditDraftName } from '@/lib/outbox/edit-draft';
import type { StorageKey } from '@/lib/storage/member-storage';

const draftSchema = z.object({ body: z.string() });
const replySchema = z.object({ body: replyBodySchema });

export function getReplyDraftKey(feedbackId: string): StorageKey<{ body: string }> {
  return { area: 'draft', name: getEditDraftName(getReplyItemId(feedbackId)), schema: draftSchema };
}

export function useReplyForm(feedbackId: string, onEnqueued: () => void): SchemaForm<{ body: string }> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();
  const itemId = getReplyItemId(feedbackId);
  const refusedItem = useOptimisticItem(replyToFeedbackOperation, itemId);

  const { form } = useDraftForm({
    draftKey: getReplyDraftKey(feedbackId),
    initialValues: { body: refusedItem?.payload.body ?? '' },
    schema: replySchema,
    hasContent: ({ body }) => body.trim() !== '',
    usesOutbox: true,
    itemId,
    submit: ({ body }) => outbox.enqueue(replyToFeedbackOperation, { feedbackId, body }, itemId),
    onSubmitted(_values, { id }) {
      showSentToast('Reply', id);
      onEnqueued();
    },
  });
  return form;
}
