import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';

import { MORNING_HOUR } from '@/domain/cycles/cycle-dates';
import type { Notification } from '@/domain/notifications/notification';
import { createPushContent } from '@/domain/notifications/push-content';
import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

/** The local hour. It follows that of the review reminders, so that the e-mail includes the same day's. */
export const DIGEST_HOUR = MORNING_HOUR + 1;
/** Older notifications start no digest. */
export const DIGEST_LOOKBACK_MS = 7 * millisecondsInDay;
const UNSEEN_TASK_DELAY_MS = 3 * millisecondsInDay;

/** A member's latest digest. The document id is the member id. */
export const digestRecordSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  sentDate: calendarDateSchema,
  sentAt: timestampSchema,
});

/** One line of a digest. It leaves the app, so it holds counts and dates, and no name or text that anyone wrote. */
export interface DigestItem {
  title: string;
  detail: string;
  /** The app's route, such as "/reviews". */
  path: string;
}

/** Whether a member with a push token has neither read `notification` nor opened the app in the days since. */
export function isNotificationUnseen(
  notification: Pick<Notification, 'createdAt'>,
  lastActiveAt: number,
  now: number,
): boolean {
  return lastActiveAt < notification.createdAt && now - notification.createdAt >= UNSEEN_TASK_DELAY_MS;
}

/** Returns one item for each kind, in the words of its push, which name no sender. */
export function summariseNotifications(notifications: readonly Notification[]): DigestItem[] {
  const notificationsByKind = new Map(notifications.map((notification) => [notification.kind, notification]));
  return [...notificationsByKind].map(([kind, notification]) => {
    const { title, body } = createPushContent(notification);
    const count = notifications.filter((other) => other.kind === kind).length;
    return { title: count === 1 ? title : `${title} (${count})`, detail: body, path: '/notifications' };
  });
}
