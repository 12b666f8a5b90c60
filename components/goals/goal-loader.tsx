import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import type { Goal } from '@/domain/goals/goal';
import { useCanWriteGoals, useGoal } from '@/hooks/goals/use-goals';
import { parseOwnerSegment } from '@/lib/goals/goal-routes';

interface GoalLoaderProps {
  title: string;
  isForm?: boolean;
  /** `itemId` names the refused outbox item that a form corrects. */
  children: (goal: Goal, itemId: string | undefined) => ReactElement;
}

export function NotOwnerScreen({ ownerId }: { ownerId: string | null }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="lock"
        tone="neutral"
        title={ownerId === null ? 'This is for admins' : 'This is for the goal’s owner'}
        message={
          ownerId === null
            ? 'Only admins set and update company goals.'
            : 'Everyone sets and updates their own goals.'
        }
      />
    </Screen>
  );
}

/** Renders a screen about the goal in the route, once that goal is on this phone. */
export function GoalLoader({ title, isForm, children }: GoalLoaderProps): ReactElement {
  const { owner, goalId, itemId } = useLocalSearchParams<{
    owner: string;
    goalId: string;
    itemId?: string;
  }>();
  const ownerId = parseOwnerSegment(owner);
  const { status, document: goal, refresh } = useGoal(ownerId, goalId);
  const canWrite = useCanWriteGoals(ownerId);

  if (isForm && !canWrite) return <NotOwnerScreen ownerId={ownerId} />;
  if (goal) return <Fragment key={`${goalId}/${itemId}`}>{children(goal, itemId)}</Fragment>;
  return (
    <Screen title={title}>
      <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton count={2} />} />
    </Screen>
  );
}
