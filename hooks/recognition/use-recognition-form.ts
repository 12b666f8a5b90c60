import { router } from 'expo-router';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { recognitionInputSchema, type RecognitionInput } from '@/domain/recognition/recognition';
import { useRecipientsCheck } from '@/hooks/directory/use-recipients-check';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { useMessageDrafts, type MessageFormParams } from '@/hooks/forms/use-message-drafts';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { recordRecentRecipients } from '@/lib/directory/recent-recipients';
import type { MessageDraft, MessageDraftKind } from '@/lib/drafts/message-drafts';
import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';

const RECOGNITION_DRAFTS: MessageDraftKind<RecognitionInput> = {
  prefix: 'recognition/',
  schema: z.object({
    recipientIds: z.array(z.string()),
    message: z.string(),
    valueTag: z.nullable(z.string()),
  }),
  summarise: ({ recipientIds, message }) => ({ recipientIds, text: message }),
};

export function useRecognitionForm(params: MessageFormParams): {
  form: SchemaForm<RecognitionInput>;
  otherDrafts: MessageDraft[];
} {
  const { recipientId, itemId } = params;
  const { draftKey, otherDrafts } = useMessageDrafts(RECOGNITION_DRAFTS, params);
  const session = useSession();
  const showSentToast = useSentToast();
  const recipientsCheck = useRecipientsCheck('recipientIds');
  const refusedItem = useOptimisticItem(sendRecognitionOperation, itemId ?? '');
  const recipientIds = recipientId && recipientId !== session.memberId ? [recipientId] : [];

  const { form } = useDraftForm({
    draftKey,
    initialValues: refusedItem?.payload ?? { recipientIds, message: '', valueTag: null },
    schema: recognitionInputSchema.check(recipientsCheck),
    hasContent: ({ message }) => message.trim() !== '',
    usesOutbox: true,
    itemId: refusedItem?.id,
    async submit(input, { id }) {
      await session.outbox.enqueue(sendRecognitionOperation, input, id);
      recordRecentRecipients(session, input.recipientIds);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Recognition', id);
      router.dismissTo('/');
    },
  });
  return { form, otherDrafts };
}
