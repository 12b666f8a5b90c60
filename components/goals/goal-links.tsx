import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import type { Goal } from '@/domain/goals/goal';
import { useOwnerName, useParentGoal } from '@/hooks/goals/use-goals';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createSupportingGoalsQuery } from '@/lib/goals/goal-queries';
import { getGoalHref, getNewGoalHref } from '@/lib/goals/goal-routes';

import { GoalRow } from './goal-row';

export function ParentGoalLink({ parentId }: Pick<Goal, 'parentId'>): ReactElement | null {
  const { document: parent } = useParentGoal(parentId);
  const ownerName = useOwnerName(parent?.ownerId ?? null);
  if (!parent) return null;

  return (
    <>
      <SectionHeader compact title="Supports" />
      <ListGroup>
        <ListRow
          icon="account-tree"
          title={parent.title}
          subtitle={ownerName}
          onPress={() => router.navigate(getGoalHref(parent))}
        />
      </ListGroup>
    </>
  );
}

/** For a goal that everyone can see. It lists only goals that everyone can see, whoever reads it. */
export function SupportingGoals({ goal }: { goal: Goal }): ReactElement | null {
  const session = useSession();
  const { items, hasMore, loadMore } = useLiveQuery(createSupportingGoalsQuery(session, goal.id));
  const isOpen = goal.outcome === null;
  if (items.length === 0 && !isOpen) return null;

  return (
    <>
      <SectionHeader
        compact
        title="Supporting goals"
        subtitle="Only goals that everyone can see are listed."
      />
      <ListGroup>
        {items.map((supportingGoal) => (
          <GoalRow key={supportingGoal.id} goal={supportingGoal} showsOwner />
        ))}
        {hasMore && <Button label="Show more" variant="ghost" compact onPress={loadMore} />}
        {isOpen && (
          <ListRow
            icon="add"
            title="Set a goal that supports this"
            onPress={() => router.navigate(getNewGoalHref(session.memberId, goal.id))}
          />
        )}
      </ListGroup>
    </>
  );
}
