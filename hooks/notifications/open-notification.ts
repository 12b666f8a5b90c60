import { router } from 'expo-router';

import type { Notification } from '@/domain/notifications/notification';
import { markNotificationReadOperation } from '@/lib/notifications/notification-operations';
import type { MemberSession } from '@/stores/member-session';

import { getNotificationRoute } from './notification-route';

/** Marks the notification as read and opens its target. */
export function openNotification(
  { outbox, crashReporter }: MemberSession,
  notification: Notification,
  navigation: 'navigate' | 'replace',
): void {
  const { id, readAt } = notification;
  if (readAt === null) {
    outbox
      .enqueue(markNotificationReadOperation, { notificationId: id }, `read-${id}`)
      .catch(crashReporter.reportError);
  }

  const { href, isTab } = getNotificationRoute(notification);
  if (isTab) router.dismissTo(href);
  else router[navigation](href);
}
