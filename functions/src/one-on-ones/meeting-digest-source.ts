import { millisecondsInMinute } from 'date-fns/constants';

import type { Meeting } from '@/domain/one-on-ones/meeting';
import { isCurrentPair, oneOnOneSchema, type OneOnOne } from '@/domain/one-on-ones/pair';
import { formatCount } from '@/domain/text/format-count';

import type { DigestClock, DigestSource } from '../notifications/digest-source';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { findPairMembers } from './read-pair';

function isRemindedMeeting({ meetingDate, time, isSkipped }: Meeting, { now, today }: DigestClock): boolean {
  if (meetingDate !== today || isSkipped || !time?.reminderMinutes) return false;
  return time.startsAt + time.durationMinutes * millisecondsInMinute > now;
}

/** Returns the pair's meeting of today, if it has a reminder and has not ended. An ended pair has none. */
async function listRemindedMeetings(pair: OneOnOne, clock: DigestClock): Promise<Meeting[]> {
  const meetings = pair.meetings.filter((meeting) => isRemindedMeeting(meeting, clock));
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
