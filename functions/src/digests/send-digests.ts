import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { getLocalHour } from '@/domain/cycles/cycle-dates';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import {
  DIGEST_HOUR,
  DIGEST_LOOKBACK_MS,
  digestRecordSchema,
  type DigestItem,
} from '@/domain/digests/digest';
import { memberSchema, type Member } from '@/domain/members/member';
import { notificationSchema, type Notification } from '@/domain/notifications/notification';
import { canReceiveDigest, type Recipient } from '@/domain/notifications/reach';
import type { Organisation } from '@/domain/organisations/organisation';

import { defineJob } from '../jobs/define-job';
import { queueMail } from '../mail/mail-queue';
import type { DigestClock } from '../notifications/digest-source';
import { readRecipients } from '../notifications/read-recipients';
import { getOrganisation } from '../organisations/get-organisation';
import { findDocument, listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';
import type { SweepTask } from '../platform/sweep';
import { createDigestMessage } from './digest-message';
import { listDigestItems } from './list-digest-items';

/** The most values that an `in` filter takes. */
export const DIGEST_PAGE_SIZE = 30;

interface Digest {
  recipient: Recipient;
  items: DigestItem[];
}

function listUnreadNotifications(
  orgId: string,
  members: readonly Member[],
  now: number,
): Promise<Notification[]> {
  const query = queryOrganisation('notifications', orgId)
    .where(
      'recipientId',
      'in',
      members.map(({ id }) => id),
    )
    .where('readAt', '==', null)
    .where('createdAt', '>', Timestamp.fromMillis(now - DIGEST_LOOKBACK_MS))
    .orderBy('createdAt', 'desc');
  return listDocuments(query, notificationSchema);
}

async function prepareDigest(
  recipient: Recipient,
  unreadNotifications: readonly Notification[],
  clock: DigestClock,
): Promise<Digest> {
  const { id, orgId } = recipient.member;
  const lastDigest = await findDocument({ collection: 'digestRecords', id, orgId }, digestRecordSchema);
  if (lastDigest?.sentDate === clock.today) return { recipient, items: [] };

  const newNotifications = unreadNotifications.filter(
    ({ recipientId, createdAt }) => recipientId === id && createdAt > (lastDigest?.sentAt ?? 0),
  );
  return { recipient, items: await listDigestItems(recipient, newNotifications, clock) };
}

/** A digest commits with its record, so a repeated step queues no second one. */
async function queueDigests(
  organisation: Organisation,
  members: readonly Member[],
  now: number,
): Promise<void> {
  const { id: orgId, timeZone } = organisation;
  const clock = { now, today: getCalendarDate(now, timeZone) };
  const notifications = await listUnreadNotifications(orgId, members, now);
  const notifiedIds = new Set(notifications.map(({ recipientId }) => recipientId));
  const recipients = await readRecipients(members.filter(({ id }) => notifiedIds.has(id)));
  const preparedDigests = await Promise.all(
    recipients.filter(canReceiveDigest).map((recipient) => prepareDigest(recipient, notifications, clock)),
  );
  const digests = preparedDigests.filter(({ items }) => items.length > 0);
  if (digests.length === 0) return;

  const batch = firestore.batch();
  const record = { orgId, sentDate: clock.today, sentAt: Timestamp.fromMillis(now) };
  for (const { recipient } of digests)
    batch.set(firestore.collection('digestRecords').doc(recipient.member.id), record);
  queueMail(
    batch,
    ...digests.map(({ recipient, items }) => ({
      id: `digest_${recipient.member.id}`,
      orgId,
      recipientId: recipient.member.id,
      kind: 'digest' as const,
      message: createDigestMessage(recipient, organisation, items),
    })),
  );
  await batch.commit();
}

export const sendDigestsJob = defineJob({
  kind: 'sendDigests',
  input: z.object({ orgId: z.string() }),
  /** The id of the last member of the previous page. */
  checkpoint: z.string(),
  secrets: [addressHashKey],
  async runStep({ input: { orgId }, checkpoint, now }) {
    const query = queryOrganisation('members', orgId).orderBy(FieldPath.documentId()).limit(DIGEST_PAGE_SIZE);
    const members = await listDocuments(
      checkpoint === null ? query : query.startAfter(checkpoint),
      memberSchema,
    );
    const lastMember = members.at(-1);
    if (!lastMember) return null;

    await queueDigests(await getOrganisation(orgId), members, now);
    return { checkpoint: lastMember.id };
  },
});

/** Starts the job of each organisation whose local hour is `DIGEST_HOUR`. */
export const startDigests: SweepTask = {
  intervalMinutes: 60,
  async run(timestamp) {
    const organisations = await firestore.collection('organisations').select('timeZone').get();
    for (const organisation of organisations.docs) {
      if (getLocalHour(timestamp, organisation.get('timeZone')) !== DIGEST_HOUR) continue;

      const orgId = organisation.id;
      const batch = firestore.batch();
      sendDigestsJob.enqueue(batch, { key: orgId, orgId, input: { orgId }, notBefore: timestamp });
      await batch.commit();
    }
  },
};
