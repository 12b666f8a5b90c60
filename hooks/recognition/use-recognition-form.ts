import { router } from 'expo-router';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { recognitionInputSchema, type RecognitionInput } from '@/domain/recognition/recognition';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { recordRecentRecipients } from '@/lib/directory/recent-recipients';
import { getEditDraftName } from '@/lib/outbox/edit-draft';
import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';

export type RecognitionFormParams = {
  recipientId?: string;
  /** The refused outbox item to edit. */
  itemId?: string;
};

const draftSchema = z.object({
  recipientIds: z.array(z.string()),
  message: z.string(),
  valueTag: z.nullable(z.string()),
});

export function useRecognitionForm({
  recipientId,
  itemId,
}: RecognitionFormParams): SchemaForm<RecognitionInput> {
  const session = useSession();
  const showSentToast = useSentToast();
  const refusedItem = useOptimisticItem(sendRecognitionOperation, itemId ?? '');
  const recipientIds = recipientId && recipientId !== session.memberId ? [recipientId] : [];

  const { form } = useDraftForm({
    draftKey: {
      area: 'draft',
      name: itemId ? getEditDraftName(itemId) : `recognition/${recipientId ?? ''}`,
      schema: draftSchema,
    },
    initialValues: refusedItem?.payload ?? { recipientIds, message: '', valueTag: null },
    schema: recognitionInputSchema,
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
  return form;
}
