import { useSession, useSessionController } from '@/context/session-context';
import { describeLocalWork } from '@/domain/profile/describe-local-work';
import { useAction, type Action } from '@/hooks/actions/use-action';

interface SignOut extends Action<void> {
  /** Describes what exists only on this device, or returns null when there is nothing. */
  findLocalWork(): string | null;
}

export function useSignOut(): SignOut {
  const controller = useSessionController();
  const { outbox, storage } = useSession();
  const action = useAction(() => controller.signOut());

  function findLocalWork(): string | null {
    const { items, unreadableItems } = outbox.store.getState();
    return describeLocalWork({
      unsentCount: items.filter((item) => outbox.describeItem(item)).length + unreadableItems.length,
      draftCount: storage.listNames('draft').length,
    });
  }

  return { ...action, findLocalWork };
}
