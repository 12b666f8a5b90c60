import { oneOnOneSchema } from '@/domain/one-on-ones/pair';
import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { listDocuments, queryOrganisation } from '../platform/documents';

/** Excludes the reminder of a past meeting from the next digest. */
export const meetingDigestSource: DigestSource = {
  notificationKinds: ['meeting_reminder'],
  async listWaitingItems({ id, orgId }, today) {
    const oneOnOnes = await Promise.all(
      ['managerId', 'reportId'].map((field) =>
        listDocuments(queryOrganisation('oneOnOnes', orgId).where(field, '==', id), oneOnOneSchema),
      ),
    );
    const remindedMeetings = oneOnOnes
      .flat()
      .flatMap(({ meetings }) => meetings)
      .filter(
        ({ meetingDate, time, isSkipped }) => meetingDate === today && time?.reminderMinutes && !isSkipped,
      );
    if (remindedMeetings.length === 0) return [];

    const title = `${formatCount(remindedMeetings.length, '1:1')} today`;
    return [{ title, detail: 'Have a look at the agenda.', path: '/one-on-ones' }];
  },
};
