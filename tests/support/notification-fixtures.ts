import { Timestamp } from 'firebase-admin/firestore';

import {
  listReceivedPushes,
  type PushTokenBehaviour,
  type ReceivedPush,
} from '@/dev/backend/received-pushes';
import type { Member } from '@/domain/members/member';
import { getDeviceDocumentId } from '@/domain/notifications/device';
import type { Notification, NotificationKind } from '@/domain/notifications/notification';

import { listDocuments } from './admin';
import { storeFixture } from './store-fixture';
import { testBackendAddresses } from './test-backend';
import { createUniqueId } from './unique-values';
import { waitUntil } from './wait-until';

type MemberReference = Pick<Member, 'id' | 'orgId'>;

export function createNotificationFixture(
  recipient: MemberReference,
  overrides: Partial<Notification> = {},
): Promise<Notification> {
  return storeFixture<Notification>('notifications', {
    id: createUniqueId(),
    orgId: recipient.orgId,
    recipientId: recipient.id,
    kind: 'review_assigned',
    actorId: null,
    targetId: createUniqueId(),
    createdAt: Date.now(),
    readAt: null,
    ...overrides,
  });
}

export function createPushToken(behaviour: PushTokenBehaviour | 'valid' = 'valid'): string {
  return `ExponentPushToken[${behaviour}-${createUniqueId()}]`;
}

export function createDeviceFixture(member: MemberReference, pushToken = createPushToken()) {
  const deviceId = createUniqueId();
  return storeFixture('devices', {
    id: getDeviceDocumentId(member.id, deviceId),
    orgId: member.orgId,
    memberId: member.id,
    deviceId,
    platform: 'ios',
    pushToken,
    lastSeen: Timestamp.now(),
  });
}

export function listNotifications(recipient: Pick<Member, 'id'>, kind: NotificationKind) {
  return listDocuments('notifications', { recipientId: recipient.id, kind });
}

/** Waits until `recipient` has a notification of `kind`, and returns the first. */
export function waitForNotification(recipient: Pick<Member, 'id'>, kind: NotificationKind) {
  return waitUntil(async () => (await listNotifications(recipient, kind))[0] ?? null);
}

export function listPushes(pushToken: string): Promise<ReceivedPush[]> {
  return listReceivedPushes(testBackendAddresses, pushToken);
}

export function waitForPush(pushToken: string): Promise<ReceivedPush> {
  return waitUntil(async () => (await listPushes(pushToken))[0] ?? null);
}
