import { useSession } from '@/context/session-context';
import type { Goal } from '@/domain/goals/goal';
import { countInactiveDays, isCheckInDue, isGoalOverdue, type Clock } from '@/domain/goals/goal-attention';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { getGoalFormHref } from '@/lib/goals/goal-routes';

import { useClock, useGoals } from './use-goals';

function listGoalTasks(goal: Goal, { now, today }: Clock): HomeTask[] {
  const task = { id: `goal/${goal.id}`, kind: 'goal' } as const;
  if (isGoalOverdue(goal, today)) {
    const subtitle = 'End it, or carry it to a new date';
    return [
      {
        ...task,
        title: `Wrap up: ${goal.title}`,
        subtitle,
        dueDate: goal.dueDate,
        href: getGoalFormHref(goal, 'end'),
      },
    ];
  }
  if (!isCheckInDue(goal, now)) return [];

  const subtitle =
    goal.checkedInAt === null ? 'No check-in yet' : `No check-in for ${countInactiveDays(goal, now)} days`;
  return [{ ...task, title: `Check in: ${goal.title}`, subtitle, href: getGoalFormHref(goal, 'check-in') }];
}

export function useGoalTasks(): HomeTaskList {
  const { status, items, refresh } = useGoals(useSession().memberId, 'open');
  const clock = useClock();
  return { status, tasks: items.flatMap((goal) => listGoalTasks(goal, clock)), refresh };
}
