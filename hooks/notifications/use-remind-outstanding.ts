import { useSession } from '@/context/session-context';
import { useToast, type ToastOptions } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { countRecipients, describeReach, type Reach } from '@/domain/notifications/reach';
import { remindOutstandingContract } from '@/domain/notifications/review-reminders';
import { formatCount } from '@/domain/text/format-count';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { callFunction } from '@/lib/callables/call-function';
import { createCycleReminderQuery } from '@/lib/notifications/notification-queries';

function describeOutcome(cycle: Cycle, wasAlreadySent: boolean, reviewerCount: number): ToastOptions {
  if (wasAlreadySent) return { message: 'Today’s reminder has already been sent.', tone: 'info' };
  // The count excludes anonymous reviewers, who are reminded too.
  if (hasPools(cycle.settings)) return { message: 'Reminder sent to anyone who needs one' };
  if (reviewerCount === 0) return { message: 'No one needs a reminder.', tone: 'info' };
  return { message: `Reminder sent to ${formatCount(reviewerCount, 'person', 'people')}` };
}

function describeTodaysReach(cycle: Cycle, reach: Reach | undefined): string | null {
  if (!reach || countRecipients(reach) === 0) return null;
  const poolNote = hasPools(cycle.settings)
    ? ' Anonymous reviewers are reminded too, but aren’t counted.'
    : '';
  return describeReach(reach) + poolNote;
}

interface RemindOutstanding extends Action<void> {
  isSentToday: boolean;
  /** The recipient counts of today's reminder, by delivery channel. */
  reachSummary: string | null;
}

export function useRemindOutstanding(cycle: Cycle): RemindOutstanding {
  const cycleId = cycle.id;
  const session = useSession();
  const { showToast } = useToast();
  const today = useToday();
  const { document: lastReminder } = useLiveDocument(createCycleReminderQuery(session, cycleId));
  const action = useAction(async () => {
    const outcome = await callFunction(session, remindOutstandingContract, { cycleId });
    showToast(describeOutcome(cycle, outcome.wasAlreadySent, outcome.reviewerCount));
  });

  const isSentToday = lastReminder?.sentDate === today;
  return {
    ...action,
    isSentToday,
    reachSummary: isSentToday ? describeTodaysReach(cycle, lastReminder.reach) : null,
  };
}
