import type { Meeting } from '@/domain/one-on-ones/meeting';
import { isCurrentPair, oneOnOneSchema, type OneOnOne } from '@/domain/one-on-ones/pair';
import { formatCount } from '@/domain/text/format-count';

import type { DigestClock, DigestSource } from '../notifications/digest-source';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { findPairMembers } from './read-pair';

/** Returns the pair's meeting that has a reminder and starts later today. An ended pair has none. */
async function listRemindedMeetings(pair: OneOnOne, { now, today }: DigestClock): Promise<Meeting[]> {
  const meetings = pair.meetings.filter(
    ({ meetingDate, time, isSkipped }) =>
      meetingDate === today && time?.reminderMinutes && time.startsAt > now && !isSkipped,
  );
  if (meetings.length === 0) return [];

  const members = await findPairMembers({ pair, orgId: pair.orgId });
  return members && isCurrentPair(...members) ? meetings : [];
}

/** Excludes the reminder of a past meeting from the next digest. */
export const meetingDigestSource: DigestSource = {
  notificationKinds: ['meeting_reminder'],
  async listWaitingItems({ id, orgId }, clock) {
    const oneOnOnes = await Promise.all(
      ['managerId', 'reportId'].map((field) =>
        listDocuments(queryOrganisation('oneOnOnes', orgId).where(field, '==', id), oneOnOneSchema),
      ),
    );
    const meetingsByPair = await Promise.all(
      oneOnOnes.flat().map((pair) => listRemindedMeetings(pair, clock)),
    );
    const meetingCount = meetingsByPair.flat().length;
    if (meetingCount === 0) return [];

    const title = `${formatCount(meetingCount, '1:1')} today`;
    return [{ title, detail: 'Have a look at the agenda.', path: '/one-on-ones' }];
  },
};
