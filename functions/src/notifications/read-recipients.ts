import { isAvailableMember, memberSchema, type Member } from '@/domain/members/member';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import {
  notificationPreferencesSchema,
  type NotificationCategory,
} from '@/domain/notifications/notification-preferences';
import { countReach, type Reach, type Recipient } from '@/domain/notifications/reach';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import { listDeviceIdsByMember } from './devices';

const READ_BATCH_SIZE = 500;

/** Adds to each of `members` what decides how a notification reaches them. */
export async function readRecipients(members: readonly Member[]): Promise<Recipient[]> {
  if (members.length === 0) return [];

  const [preferenceSnapshots, deviceIdsByMember] = await Promise.all([
    firestore.getAll(...members.map(({ id }) => firestore.collection('notificationPreferences').doc(id))),
    listDeviceIdsByMember(members.map(({ id }) => id)),
  ]);
  return members.map((member, index) => ({
    member,
    preferences: notificationPreferencesSchema.parse({
      id: member.id,
      ...preferenceSnapshots[index]?.data(),
    }),
    hasPushToken: deviceIdsByMember.has(member.id),
  }));
}

/** Counts how a notification of `category` reaches those of `memberIds` who are invited or active. */
export async function measureReach(
  memberIds: readonly string[],
  category: NotificationCategory,
): Promise<Reach> {
  const recipients: Recipient[] = [];
  for (const batch of splitIntoBatches([...new Set(memberIds)], READ_BATCH_SIZE)) {
    const snapshots = await firestore.getAll(...batch.map((id) => firestore.collection('members').doc(id)));
    const members = snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => parseDocument(snapshot, memberSchema));
    recipients.push(...(await readRecipients(members.filter(isAvailableMember))));
  }
  return countReach(recipients, category);
}
