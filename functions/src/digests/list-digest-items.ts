import { isNotificationUnseen, summariseNotifications, type DigestItem } from '@/domain/digests/digest';
import type { Notification, NotificationKind } from '@/domain/notifications/notification';
import { CATEGORY_BY_KIND } from '@/domain/notifications/notification-preferences';
import type { Recipient } from '@/domain/notifications/reach';

import type { DigestClock } from '../notifications/digest-source';
import { firestore } from '../platform/firebase';
import { DIGEST_SOURCES } from './digest-sources';

function isTaskKind(kind: NotificationKind): boolean {
  return DIGEST_SOURCES.some(({ notificationKinds }) => notificationKinds.includes(kind));
}

async function listUnseenTasks(
  memberId: string,
  notifications: readonly Notification[],
  now: number,
): Promise<Notification[]> {
  const activity = await firestore.collection('memberActivity').doc(memberId).get();
  const lastActiveAt: number = activity.get('lastActiveAt')?.toMillis() ?? 0;
  return notifications.filter(
    (notification) => isTaskKind(notification.kind) && isNotificationUnseen(notification, lastActiveAt, now),
  );
}

/**
 * Returns the recipient's pending items, or none when none of `newNotifications`, which are
 * unread and follow their last digest, triggers an e-mail.
 */
export async function listDigestItems(
  { member, preferences, hasPushToken }: Recipient,
  newNotifications: readonly Notification[],
  clock: DigestClock,
): Promise<DigestItem[]> {
  const isEnabled = (kind: NotificationKind): boolean =>
    !preferences.mutedCategories.includes(CATEGORY_BY_KIND[kind]);
  const notifications = newNotifications.filter(({ kind }) => isEnabled(kind));
  const causes = hasPushToken ? await listUnseenTasks(member.id, notifications, clock.now) : notifications;
  if (causes.length === 0) return [];

  const taskGroups = await Promise.all(
    DIGEST_SOURCES.filter(({ notificationKinds }) => notificationKinds.some(isEnabled)).map(
      async (source) => ({
        kinds: source.notificationKinds,
        items: await source.listWaitingItems(member, clock),
      }),
    ),
  );
  // A task can be finished while its notification is still unread.
  const waitingKinds = taskGroups.flatMap(({ kinds, items }) => (items.length > 0 ? kinds : []));
  if (!causes.some(({ kind }) => !isTaskKind(kind) || waitingKinds.includes(kind))) return [];

  return [
    ...taskGroups.flatMap(({ items }) => items),
    ...summariseNotifications(notifications.filter(({ kind }) => !isTaskKind(kind))),
  ];
}
