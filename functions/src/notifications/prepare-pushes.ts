import type { ExpoPushMessage } from 'expo-server-sdk';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { notificationSchema, type Notification } from '@/domain/notifications/notification';
import {
  CATEGORY_BY_KIND,
  notificationPreferencesSchema,
} from '@/domain/notifications/notification-preferences';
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

// The Admin SDK opens another gRPC client for each 100 concurrent requests, and getAll is one request.
async function readDocumentsById(
  collection: string,
  ids: readonly string[],
): Promise<Map<string, DocumentSnapshot>> {
  if (ids.length === 0) return new Map();

  const references = Array.from(new Set(ids), (id) => firestore.collection(collection).doc(id));
  const snapshots = await firestore.getAll(...references);
  return new Map(snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot]));
}

/** Omits each notification that is deleted, read or muted. */
async function readPushableNotifications(ids: readonly string[]): Promise<Map<string, Notification>> {
  const snapshots = await readDocumentsById('notifications', ids);
  const unread = Array.from(snapshots.values(), (snapshot) =>
    parseDocument(snapshot, notificationSchema),
  ).filter(({ readAt }) => readAt === null);
  const preferencesById = await readDocumentsById(
    'notificationPreferences',
    unread.map(({ recipientId }) => recipientId),
  );
  const unmuted = unread.filter(({ recipientId, kind }) => {
    const preferences = preferencesById.get(recipientId);
    if (!preferences) return true;

    const { mutedCategories } = parseDocument(preferences, notificationPreferencesSchema);
    return !mutedCategories.includes(CATEGORY_BY_KIND[kind]);
  });
  return new Map(unmuted.map((notification) => [notification.id, notification]));
}

function createMessage(notification: Notification, pushToken: string): PreparedPush['message'] {
  return {
    ...createPushContent(notification),
    to: pushToken,
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
    // A push that a retry sends twice replaces its first copy: collapseId on iOS, tag on Android.
    collapseId: notification.id,
    tag: notification.id,
  };
}

/** Omits each delivery whose notification is deleted, read or muted, or whose device no longer has a token. */
export async function preparePushes(deliveries: readonly Delivery[]): Promise<PreparedPush[]> {
  const notificationsById = await readPushableNotifications(
    deliveries.map(({ notificationId }) => notificationId),
  );
  const devicesById = await readDocumentsById(
    'devices',
    deliveries.map(({ deviceDocumentId }) => deviceDocumentId),
  );

  return deliveries.flatMap((delivery) => {
    const notification = notificationsById.get(delivery.notificationId);
    const pushToken: string | null | undefined = devicesById.get(delivery.deviceDocumentId)?.get('pushToken');
    if (!notification || !pushToken) return [];

    const { orgId, recipientId: memberId } = notification;
    return { delivery, orgId, memberId, message: createMessage(notification, pushToken) };
  });
}
