import { doc, getDocsFromServer, limit, query, serverTimestamp, where } from 'firebase/firestore';
import * as z from 'zod/mini';

import {
  mutedCategoriesSchema,
  type NotificationCategory,
  type NotificationPreferences,
} from '@/domain/notifications/notification-preferences';
import { timestampSchema } from '@/domain/validation/field-schemas';
import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { OutboxItem, OutboxOperation } from '@/lib/outbox/outbox-operation';
import type { MemberContext } from '@/lib/session/member-context';

import { queryUnreadNotifications } from './notification-queries';

const MARK_ALL_PAGE_SIZE = 200;

export const markNotificationReadOperation: OutboxOperation<{ notificationId: string }> = {
  kind: 'mark_notification_read',
  payloadSchema: z.object({ notificationId: z.string() }),
  describe: () => null,
  async send({ firestore }, { payload: { notificationId } }) {
    const write = commitWrite(firestore, (transaction) => {
      transaction.update(doc(firestore, 'notifications', notificationId), { readAt: serverTimestamp() });
    });
    // The rules deny an update of a deleted notification, which needs no marking.
    await catchPermissionDenied(write, () => undefined);
  },
};

/** `latestCreatedAt` is that of the newest entry on screen, so an entry that arrives later stays unread. */
export const markAllNotificationsReadOperation: OutboxOperation<{ latestCreatedAt: number }> = {
  kind: 'mark_all_notifications_read',
  payloadSchema: z.object({ latestCreatedAt: timestampSchema }),
  describe: () => null,
  async send(context, { payload: { latestCreatedAt } }) {
    const pageQuery = query(
      queryUnreadNotifications(context),
      where('createdAt', '<=', new Date(latestCreatedAt)),
      limit(MARK_ALL_PAGE_SIZE),
    );
    for (;;) {
      const page = await getDocsFromServer(pageQuery);
      await commitWrite(context.firestore, (transaction) => {
        for (const { ref } of page.docs) transaction.update(ref, { readAt: serverTimestamp() });
      });
      if (page.size < MARK_ALL_PAGE_SIZE) return;
    }
  },
};

// The merge keeps the other setting, which the unsubscribe page may have changed meanwhile.
async function savePreferences(
  { firestore, orgId, memberId }: MemberContext,
  { payload }: OutboxItem<Partial<NotificationPreferences>>,
): Promise<void> {
  await commitWrite(firestore, (transaction) => {
    const reference = doc(firestore, 'notificationPreferences', memberId);
    transaction.set(reference, { ...payload, orgId, updatedAt: serverTimestamp() }, { merge: true });
  });
}

export const savePreferencesOperation: OutboxOperation<{ mutedCategories: NotificationCategory[] }> = {
  kind: 'save_notification_preferences',
  payloadSchema: z.object({ mutedCategories: mutedCategoriesSchema }),
  describe: () => ({ label: 'Your change to notifications' }),
  send: savePreferences,
};

export const saveDigestSettingOperation: OutboxOperation<{ isDigestEnabled: boolean }> = {
  kind: 'save_digest_setting',
  payloadSchema: z.object({ isDigestEnabled: z.boolean() }),
  describe: () => ({ label: 'Your change to the morning e-mail' }),
  send: savePreferences,
};
