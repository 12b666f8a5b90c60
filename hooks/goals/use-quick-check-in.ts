import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { toCheckInChange } from '@/domain/goals/check-in-form';
import type { Goal, GoalStatus } from '@/domain/goals/goal';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { changeGoalOperation } from '@/lib/goals/goal-operations';

interface QuickCheckIn {
  /** Null until the goal has a check-in from today. */
  todayStatus: GoalStatus | null;
  /** Ignores a `status` equal to `todayStatus`, so that a double tap checks in once. */
  checkIn(status: GoalStatus): void;
}

/** A check-in with a status only. */
export function useQuickCheckIn(goal: Goal): QuickCheckIn {
  const { outbox, createClientId } = useSession();
  const { timeZone } = useOrganisation();
  const today = useToday();
  const showSentToast = useSentToast();
  const isCheckedInToday = goal.checkedInAt !== null && getCalendarDate(goal.checkedInAt, timeZone) >= today;
  const todayStatus = isCheckedInToday ? goal.checkInStatus : null;

  const { run } = useAction(
    async ({ id, status }: { id: string; status: GoalStatus }) => {
      const change = toCheckInChange(goal, { status, valueTexts: {}, note: '' }, Date.now());
      await outbox.enqueue(changeGoalOperation, { ownerId: goal.ownerId, change }, id);
      showSentToast('Check-in', id);
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );

  return {
    todayStatus,
    checkIn(status) {
      if (status !== todayStatus) void run({ id: createClientId(), status });
    },
  };
}
