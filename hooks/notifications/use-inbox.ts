import { useSession } from '@/context/session-context';
import type { Notification } from '@/domain/notifications/notification';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import {
  markAllNotificationsReadOperation,
  markNotificationReadOperation,
} from '@/lib/notifications/notification-operations';
import { createInboxQuery, createUnreadNotificationsQuery } from '@/lib/notifications/notification-queries';

interface Inbox {
  result: LiveQueryResult<Notification>;
  isUnread: (notification: Notification) => boolean;
  markAllRead: () => Promise<boolean>;
}

/** The predicate includes the read marks that are still in the outbox. */
function useIsUnread(): Inbox['isUnread'] {
  const singleMarks = useOptimisticItems(markNotificationReadOperation);
  const bulkMarks = useOptimisticItems(markAllNotificationsReadOperation);

  return ({ id, readAt, createdAt }) =>
    readAt === null &&
    !singleMarks.some(({ payload }) => payload.notificationId === id) &&
    !bulkMarks.some(({ payload }) => createdAt <= payload.latestCreatedAt);
}

/** Returns at most `MAX_UNREAD_COUNT + 1`. */
export function useUnreadCount(): number {
  const isUnread = useIsUnread();
  return useLiveQuery(createUnreadNotificationsQuery(useSession())).items.filter(isUnread).length;
}

export function useInbox(): Inbox {
  const session = useSession();
  const result = useLiveQuery(createInboxQuery(session));
  const isUnread = useIsUnread();
  const { run } = useAction(
    async () => {
      const [latest] = result.items;
      if (!latest) return;
      await session.outbox.enqueue(markAllNotificationsReadOperation, { latestCreatedAt: latest.createdAt });
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );

  return { result, isUnread, markAllRead: () => run() };
}
