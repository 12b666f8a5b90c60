import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { addCalendarDays } from '@/domain/dates/calendar-date';

import { adminFirestore } from '../admin';
import { getTeamPairId } from '../note-fixture';
import type { TeamFixture } from '../team-fixture';

/**
 * Moves the team's meetings, open surveys and send windows `dayCount` days into the past. The emulators'
 * clock cannot be set, and to the server the two are the same.
 */
export function shiftStoredDates(team: TeamFixture, dayCount: number): Promise<void> {
  const queryCollection = (name: string) =>
    adminFirestore.collection(name).where('orgId', '==', team.organisation.id);
  const shiftDate = (date: string) => addCalendarDays(date, -dayCount);
  const shiftTime = (time: Timestamp) => Timestamp.fromMillis(time.toMillis() - dayCount * millisecondsInDay);
  const shiftMeeting = (meeting: { meetingDate: string }) => ({
    ...meeting,
    meetingDate: shiftDate(meeting.meetingDate),
  });

  return adminFirestore.runTransaction(async (transaction) => {
    const [pair, notes, surveys, sendQuotas] = await Promise.all([
      transaction.get(adminFirestore.doc(`oneOnOnes/${getTeamPairId(team)}`)),
      transaction.get(queryCollection('notes')),
      queryCollection('surveys').where('status', '==', 'open').get(),
      queryCollection('sendQuotas').get(),
    ]);

    transaction.update(pair.ref, {
      meetings: pair.get('meetings').map(shiftMeeting),
      series: shiftMeeting(pair.get('series')),
      refreshAt: shiftTime(pair.get('refreshAt')),
    });
    for (const note of notes.docs) {
      // Without a new version, a client's next save would restore the date.
      transaction.update(note.ref, {
        meetingDate: shiftDate(note.get('meetingDate')),
        version: note.get('version') + 1,
      });
    }
    for (const survey of surveys.docs) {
      transaction.update(survey.ref, { closeDate: shiftDate(survey.get('closeDate')) });
    }
    for (const quota of sendQuotas.docs) {
      transaction.update(quota.ref, { windowStartedAt: shiftTime(quota.get('windowStartedAt')) });
    }
  });
}
