import { cycleSchema } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { cycleReminderSchema, remindOutstandingContract } from '@/domain/notifications/review-reminders';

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
    const reviewerCount = await remindReviewers(cycle, `${cycleId}_${today}`);
    if (reviewerCount > 0 || hasPools(cycle.settings)) {
      await firestore
        .collection('cycleReminders')
        .doc(cycleId)
        .set({ orgId, cycleId, sentDate: today, reviewerCount });
    }
    return { wasAlreadySent: false, reviewerCount };
  },
);
