import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import type { Goal } from '@/domain/goals/goal';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useCanWriteGoals } from '@/hooks/goals/use-goals';

import { AddGoalToAgendaButton } from './add-goal-to-agenda-button';
import { GoalRow } from './goal-row';
import { QuickCheckIn } from './quick-check-in';

/** A goal with the viewer's primary action: a check-in for its owner, and the next 1:1 for their manager. */
export function GoalCard({ goal, showsOwner }: { goal: Goal; showsOwner?: boolean }): ReactElement {
  const canWrite = useCanWriteGoals(goal.ownerId);
  const isManager = useGoalScope(goal.ownerId).access === 'manager';
  const isOpen = goal.outcome === null;

  return (
    <ListGroup>
      <GoalRow
        goal={goal}
        showsOwner={showsOwner}
        action={isOpen && isManager && <AddGoalToAgendaButton goal={goal} />}
      />
      {isOpen && canWrite && <QuickCheckIn key={goal.id} goal={goal} />}
    </ListGroup>
  );
}
