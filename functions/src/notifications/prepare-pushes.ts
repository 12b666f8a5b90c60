import type { ExpoPushMessage } from 'expo-server-sdk';

import { notificationSchema } from '@/domain/notifications/notification';
import { CATEGORY_BY_KIND } from '@/domain/notifications/notification-preferences';
import type { Delivery } from '@/domain/notifications/push-batch';
import { ANDROID_CHANNEL_ID, createPushContent } from '@/domain/notifications/push-content';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';

export interface PreparedPush {
  delivery: Delivery;
  orgId: string;
  memberId: string;
  message: ExpoPushMessage & { to: string };
}

async function preparePush(delivery: Delivery): Promise<PreparedPush[]> {
  const [notificationSnapshot, device] = await Promise.all([
    firestore.collection('notifications').doc(delivery.notificationId).get(),
    firestore.collection('devices').doc(delivery.deviceDocumentId).get(),
  ]);
  const pushToken: string | null | undefined = device.get('pushToken');
  if (!notificationSnapshot.exists || !pushToken) return [];

  const notification = parseDocument(notificationSnapshot, notificationSchema);
  const { id, orgId, recipientId, kind, readAt } = notification;
  const preferences = await firestore.collection('notificationPreferences').doc(recipientId).get();
  if (readAt !== null || preferences.get('mutedCategories')?.includes(CATEGORY_BY_KIND[kind])) return [];

  const message: PreparedPush['message'] = {
    ...createPushContent(notification),
    to: pushToken,
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
    // A push that a retry sends twice replaces its first copy: collapseId on iOS, tag on Android.
    collapseId: id,
    tag: id,
  };
  return [{ delivery, orgId, memberId: recipientId, message }];
}

/** Omits each delivery whose notification is gone, read or muted, or whose device no longer has a token. */
export async function preparePushes(deliveries: readonly Delivery[]): Promise<PreparedPush[]> {
  return (await Promise.all(deliveries.map(preparePush))).flat();
}
