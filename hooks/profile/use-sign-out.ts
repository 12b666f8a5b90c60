import { useSession, useSessionController } from '@/context/session-context';
import { describeLocalWork } from '@/domain/profile/describe-local-work';
import { useAction, type Action } from '@/hooks/actions/use-action';
import {
  markAllNotificationsReadOperation,
  markNotificationReadOperation,
} from '@/lib/notifications/notification-operations';

// Losing a read mark loses nothing that the member wrote.
const READ_MARK_KINDS = [markNotificationReadOperation.kind, markAllNotificationsReadOperation.kind];

interface SignOut extends Action<void> {
  /** Describes what exists only on this device, or returns null when there is nothing. */
  findLocalWork(): string | null;
}

export function useSignOut(): SignOut {
  const controller = useSessionController();
  const { outbox, storage } = useSession();
  const action = useAction(() => controller.signOut());

  return {
    ...action,
    findLocalWork: () =>
      describeLocalWork({
        unsentCount: outbox.store.getState().items.filter(({ kind }) => !READ_MARK_KINDS.includes(kind))
          .length,
        draftCount: storage.listNames('draft').length,
      }),
  };
}
