import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { noteSchema, type Note } from '@/domain/one-on-ones/note';
import { getPartnerId, isCurrentPair, parsePair } from '@/domain/one-on-ones/pair';
import { parseDocument } from '@/domain/validation/parse-document';

import { sendNotifications } from '../notifications/send-notifications';
import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import { forEachDocument } from './for-each-document';
import { toNotifiedMeeting } from './meeting-notifications';
import { findPairMembers } from './read-pair';

async function remindPair(note: Note, now: number): Promise<void> {
  const { id, orgId, time } = note;
  if (!time || time.startsAt <= now) return;

  const pair = parsePair(id);
  const members = await findPairMembers({ pair, orgId });
  if (!members || !isCurrentPair(...members)) return;

  await sendNotifications(
    members.map(({ id: recipientId }) => ({
      orgId,
      recipientId,
      kind: 'meeting_reminder',
      actorId: getPartnerId(pair, recipientId),
      targetId: id,
      meeting: toNotifiedMeeting(note),
      // Every save sets remindAt again, so this key is what makes it one reminder for each start time.
      eventKey: `${id}/${time.startsAt}`,
    })),
  );
}

/** Clears `remindAt`, unless a save has meanwhile set another. */
function clearReminder(document: QueryDocumentSnapshot): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const remindAt: Timestamp | null | undefined = (await transaction.get(document.ref)).get('remindAt');
    if (remindAt?.isEqual(document.get('remindAt'))) transaction.update(document.ref, { remindAt: null });
  });
}

export const sendMeetingReminders: SweepTask = {
  intervalMinutes: 1,
  run: (timestamp) =>
    forEachDocument(
      firestore.collection('notes').where('remindAt', '<=', Timestamp.fromMillis(timestamp)),
      async (document) => {
        await remindPair(parseDocument(document, noteSchema), timestamp);
        await clearReminder(document);
      },
    ),
};
