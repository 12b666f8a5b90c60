import { cycleSchema } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { countRecipients } from '@/domain/notifications/reach';
import { cycleReminderSchema, remindOutstandingContract } from '@/domain/notifications/review-reminders';

import { measureReach } from '../notifications/read-recipients';
import { getOrganisation } from '../organisations/get-organisation';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, requireDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { remindReviewers } from './remind-reviewers';

export const remindOutstanding = defineMemberCallable(
  remindOutstandingContract,
  { roles: ['admin'] },
  async ({ cycleId }, { orgId }) => {
    const [cycle, lastReminder, { timeZone }] = await Promise.all([
      requireDocument({ collection: 'cycles', id: cycleId, orgId }, cycleSchema),
      findDocument({ collection: 'cycleReminders', id: cycleId, orgId }, cycleReminderSchema),
      getOrganisation(orgId),
    ]);
    if (cycle.status !== 'open') {
      throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is ${cycle.status}; expected open`);
    }
    const today = getCalendarDate(Date.now(), timeZone);
    if (lastReminder?.sentDate === today) {
      return { wasAlreadySent: true, reviewerCount: lastReminder.reviewerCount };
    }

    // The record is written last, so a failed call can resume. The eventKey deduplicates concurrent calls.
    const reach = await measureReach(await remindReviewers(cycle, `${cycleId}_${today}`), 'reviews');
    const reviewerCount = countRecipients(reach);
    if (reviewerCount > 0 || hasPools(cycle.settings)) {
      await firestore
        .collection('cycleReminders')
        .doc(cycleId)
        .set({ orgId, cycleId, sentDate: today, reviewerCount, reach });
    }
    return { wasAlreadySent: false, reviewerCount };
  },
);
