import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import type { Goal } from '@/domain/goals/goal';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useCanWriteGoals } from '@/hooks/goals/use-goals';
import { getGoalFormHref } from '@/lib/goals/goal-routes';

import { AddGoalToAgendaButton } from './add-goal-to-agenda-button';
import { GoalRow } from './goal-row';

/** A goal with its reader's next step: a check-in for its owner, and the next 1:1 for their manager. */
export function GoalCard({ goal, showsOwner }: { goal: Goal; showsOwner?: boolean }): ReactElement {
  const canWrite = useCanWriteGoals(goal.ownerId);
  const isManager = useGoalScope(goal.ownerId).access === 'manager';
  const action = canWrite ? (
    <Button
      label="Check in"
      accessibilityLabel={`Check in on ${goal.title}`}
      icon="add-task"
      variant="ghost"
      compact
      onPress={() => router.navigate(getGoalFormHref(goal, 'check-in'))}
    />
  ) : (
    isManager && <AddGoalToAgendaButton goal={goal} />
  );

  return (
    <ListGroup>
      <GoalRow goal={goal} showsOwner={showsOwner} action={goal.outcome === null && action} />
    </ListGroup>
  );
}
