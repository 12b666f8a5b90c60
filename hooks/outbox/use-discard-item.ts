import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { getEditDraftName } from '@/lib/outbox/edit-draft';

export function useDiscardItem(): Action<string> {
  const { outbox, storage } = useSession();
  const { showToast } = useToast();

  return useAction(async (itemId: string) => {
    const isDiscarded = await outbox.discard(itemId);
    await storage.remove({ area: 'draft', name: getEditDraftName(itemId) });
    if (!isDiscarded) showToast({ message: 'It had already been sent.', tone: 'info' });
  });
}
