import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { proposeNextMeeting, REPEAT_LABELS } from '@/domain/one-on-ones/meeting';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { scheduleMeeting, type Schedule } from '@/stores/one-on-ones/note-edits';

/** Offers the next date of a repeating 1:1. Renders nothing while `pair` has a meeting after today. */
export function MeetingProposal({ pair }: { pair: PairOverview }): ReactElement | null {
  const session = useSession();
  const { showToast } = useToast();
  const today = useToday();
  const proposal = proposeNextMeeting(pair.meetings, today);
  const hasFutureMeeting = pair.meetings.some(({ meetingDate }) => meetingDate > today);

  const schedule = useAction(
    async (values: Schedule) => {
      await scheduleMeeting(session, pair.id, values);
      showToast({ message: `Scheduled for ${formatLongCalendarDate(values.meetingDate)}` });
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );
  if (!pair.isCurrent || !proposal || hasFutureMeeting) return null;

  return (
    <Notice
      tone="info"
      icon="repeat"
      title={`${REPEAT_LABELS[proposal.repeat]} 1:1`}
      message={`The next one would be on ${formatLongCalendarDate(proposal.meetingDate)}.`}
      action={{ label: 'Schedule it', onPress: () => schedule.run(proposal) }}
    />
  );
}
