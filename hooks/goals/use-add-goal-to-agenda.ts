import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { formatAgendaText, type Goal } from '@/domain/goals/goal';
import { formatLongMeetingStart } from '@/domain/one-on-ones/format-schedule';
import { findNextMeeting, type Meeting } from '@/domain/one-on-ones/meeting';
import type { Pair } from '@/domain/one-on-ones/pair';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { usePairOverview } from '@/hooks/one-on-ones/use-pairs';
import { appendAgendaItem, updateMeeting } from '@/stores/one-on-ones/note-edits';

interface AgendaAddition {
  isAdded: boolean;
  /** Undefined while the pair has no next meeting. */
  addToNextMeeting: (() => void) | undefined;
}

/** Adds a report's goal to their next 1:1 without a question, and offers Undo. */
export function useAddGoalToAgenda(goal: Goal, pair: Pair): AgendaAddition {
  const session = useSession();
  const { showToast } = useToast();
  const reportName = getFirstName(useMember(pair.reportId));
  const nextMeeting = findNextMeeting(usePairOverview(pair).meetings, useToday());
  const [itemId] = useState(session.createClientId);
  const [isAdded, setIsAdded] = useState(false);
  const options = { failureMessage: STORAGE_FAILURE_MESSAGE };

  const removal = useAction(async (meeting: Meeting) => {
    await updateMeeting(session, meeting, ({ agenda }) => ({
      agenda: agenda.filter(({ id }) => id !== itemId),
    }));
    setIsAdded(false);
  }, options);

  const addition = useAction(async (meeting: Meeting) => {
    await appendAgendaItem(session, meeting, formatAgendaText(goal), itemId);
    setIsAdded(true);
    showToast({
      message: `Added to your 1:1 with ${reportName} on ${formatLongMeetingStart(meeting)}`,
      action: { label: 'Undo', onPress: () => void removal.run(meeting) },
    });
  }, options);

  return { isAdded, addToNextMeeting: nextMeeting && (() => void addition.run(nextMeeting)) };
}
