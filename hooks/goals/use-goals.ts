import { useCurrentMember, useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { getDisplayName } from '@/domain/directory/directory-member';
import { createCheckIn } from '@/domain/goals/apply-goal-change';
import type { CheckIn } from '@/domain/goals/check-in';
import type { Goal } from '@/domain/goals/goal';
import { sortByAttention, type Clock } from '@/domain/goals/goal-attention';
import { useNow, useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import {
  useLiveDocument,
  useLiveQuery,
  type LiveDocumentResult,
  type LiveQueryResult,
} from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems, useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import { applyGoalItems, changeGoalOperation, type GoalItem } from '@/lib/goals/goal-operations';
import {
  createCheckInsQuery,
  createEndedGoalsQuery,
  createGoalQuery,
  createOpenGoalsQuery,
  createParentGoalQuery,
} from '@/lib/goals/goal-queries';
import { prependOptimisticItems } from '@/lib/outbox/prepend-optimistic-items';

import { useGoalScope } from './use-goal-scope';

export type GoalState = 'open' | 'ended';

export function useClock(): Clock {
  return { now: useNow(), today: useToday() };
}

export function useCanWriteGoals(ownerId: string | null): boolean {
  const { id, role } = useCurrentMember();
  return ownerId === null ? role === 'admin' : ownerId === id;
}

export function useOwnerName(ownerId: string | null): string {
  const organisation = useOrganisation();
  const owner = useMember(ownerId ?? '');
  return ownerId === null ? organisation.name : getDisplayName(owner);
}

/** Returns the queued and recently delivered changes to one goal, oldest first. */
export function useGoalItems(goalId: string): GoalItem[] {
  return useOptimisticItems(changeGoalOperation).filter(({ payload }) => payload.change.goalId === goalId);
}

/** Includes the changes that are still in the outbox. */
export function useGoals(ownerId: string | null, state: GoalState): LiveQueryResult<Goal> {
  const session = useSession();
  const scope = useGoalScope(ownerId);
  const clock = useClock();
  const items = useOptimisticItems(changeGoalOperation).filter(({ payload }) => payload.ownerId === ownerId);
  const queries = {
    open: createOpenGoalsQuery(session, scope),
    ended: createEndedGoalsQuery(session, scope),
  };
  const result = useLiveQuery(queries[state]);
  // A queued edit that ends or reopens a goal moves it here from the other list.
  const isMovingGoal = items.some(
    ({ payload: { change } }) =>
      change.kind === 'edit' && change.fields.outcome !== change.baseFields.outcome,
  );
  const otherResult = useLiveQuery(isMovingGoal ? queries[state === 'open' ? 'ended' : 'open'] : null);
  const goals = applyGoalItems(session.orgId, [...otherResult.items, ...result.items], items);

  return {
    ...result,
    items:
      state === 'open'
        ? sortByAttention(
            goals.filter(({ outcome }) => outcome === null),
            clock,
          )
        : goals
            .filter(({ outcome }) => outcome !== null)
            .sort((first, second) => (second.endedAt ?? 0) - (first.endedAt ?? 0)),
  };
}

/** Until the server answers, it uses the newest copy on this phone, so that a listed goal opens offline. */
export function useGoal(ownerId: string | null, goalId: string): LiveDocumentResult<Goal> {
  const session = useSession();
  const scope = useGoalScope(ownerId);
  const items = useGoalItems(goalId);
  // The rules deny a listener on a goal that does not exist yet, and it would not start again.
  const isUnsent = useQueuedItem(goalId) !== undefined;
  const result = useLiveDocument(isUnsent ? null : createGoalQuery(session, scope, goalId));
  const isAnswered = result.isSynced || result.status === 'denied';
  const listedGoals = [createOpenGoalsQuery(session, scope), createEndedGoalsQuery(session, scope)].flatMap(
    (liveQuery) => (isAnswered ? [] : session.liveQueries.getObserver(liveQuery).getState().items),
  );
  const newestCopies = [...(result.document ? [result.document] : []), ...listedGoals]
    .filter(({ id }) => id === goalId)
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, 1);

  const [goal] = applyGoalItems(session.orgId, newestCopies, items);
  return { ...result, document: goal?.ownerId === ownerId ? goal : undefined };
}

/** Has no document once the parent is private or deleted. */
export function useParentGoal(parentId: string | null): LiveDocumentResult<Goal> {
  const session = useSession();
  return useLiveDocument(parentId ? createParentGoalQuery(session, parentId) : null);
}

/** Newest first, with those that are still in the outbox. */
export function useCheckIns(goal: Goal): LiveQueryResult<CheckIn> {
  const session = useSession();
  const scope = useGoalScope(goal.ownerId);
  const isUnsent = useQueuedItem(goal.id) !== undefined;
  const result = useLiveQuery(isUnsent ? null : createCheckInsQuery(session, scope, goal.id));
  const optimisticCheckIns = useGoalItems(goal.id).flatMap(({ id, payload: { change } }) =>
    change.kind === 'check_in' ? [createCheckIn(goal, id, change)] : [],
  );

  const checkIns = [...prependOptimisticItems(result.items, optimisticCheckIns)];
  return { ...result, items: checkIns.sort((first, second) => second.checkedInAt - first.checkedInAt) };
}
