import { doc, orderBy, where, type Query } from 'firebase/firestore';

import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { notificationSchema, type Notification } from '@/domain/notifications/notification';
import {
  notificationPreferencesSchema,
  type NotificationPreferences,
} from '@/domain/notifications/notification-preferences';
import { cycleReminderSchema, type CycleReminder } from '@/domain/notifications/review-reminders';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createAdminCacheKey, createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

/** Above this count the bell shows a plus sign. */
export const MAX_UNREAD_COUNT = HOME_READ_LIMITS.unreadNotifications - 1;

export function queryUnreadNotifications(context: MemberContext): Query {
  return queryOrganisation(
    context,
    'notifications',
    where('recipientId', '==', context.memberId),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
  );
}

export function createUnreadNotificationsQuery(context: MemberContext): LiveQuery<Notification> {
  return {
    cacheKey: createMemberCacheKey('notifications-unread'),
    schema: notificationSchema,
    source: queryUnreadNotifications(context),
    pageSize: MAX_UNREAD_COUNT + 1,
  };
}

export function createInboxQuery(context: MemberContext): LiveQuery<Notification> {
  return {
    cacheKey: createMemberCacheKey('notifications-inbox'),
    schema: notificationSchema,
    source: queryOrganisation(
      context,
      'notifications',
      where('recipientId', '==', context.memberId),
      orderBy('createdAt', 'desc'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createNotificationQuery(
  { firestore }: MemberContext,
  notificationId: string,
): LiveQuery<Notification> {
  return {
    cacheKey: createMemberCacheKey(`notification/${notificationId}`),
    schema: notificationSchema,
    source: doc(firestore, 'notifications', notificationId),
  };
}

export function createPreferencesQuery({
  firestore,
  memberId,
}: MemberContext): LiveQuery<NotificationPreferences> {
  return {
    cacheKey: createMemberCacheKey('notification-preferences'),
    schema: notificationPreferencesSchema,
    source: doc(firestore, 'notificationPreferences', memberId),
  };
}

/** A query, because the rules deny reading the document by id until the first reminder creates it. */
export function createCycleReminderQuery(context: MemberContext, cycleId: string): LiveQuery<CycleReminder> {
  return {
    cacheKey: createAdminCacheKey(`cycle-reminder/${cycleId}`),
    schema: cycleReminderSchema,
    source: queryOrganisation(context, 'cycleReminders', where('cycleId', '==', cycleId)),
  };
}
