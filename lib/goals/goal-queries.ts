import { doc, documentId, orderBy, Timestamp, where, type QueryConstraint } from 'firebase/firestore';

import { checkInSchema, type CheckIn } from '@/domain/goals/check-in';
import { goalSchema, type Goal } from '@/domain/goals/goal';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey, createReportCacheKey, type CacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

/** Home reads one page of the member's own goals. */
export const GOAL_PAGE_SIZE = 8;
const CHECK_IN_PAGE_SIZE = 30;

/** Whose goals are read, and as whom. `public` leaves out private goals. A null `ownerId` is the company. */
export type GoalScope =
  { access: 'owner' | 'manager'; ownerId: string } | { access: 'public'; ownerId: string | null };

const IS_PUBLIC = where('visibility', '==', 'everyone');

export function createGoalCacheKey({ access, ownerId }: GoalScope, name: string): CacheKey {
  return access === 'manager'
    ? createReportCacheKey(ownerId, `goals/${name}`)
    : createMemberCacheKey(`goals/${access}/${ownerId}/${name}`);
}

/** The filters without which the rules deny a list of `scope`'s goals. */
export function listGoalFilters({ access, ownerId }: GoalScope): QueryConstraint[] {
  return [where('ownerId', '==', ownerId), ...(access === 'public' ? [IS_PUBLIC] : [])];
}

/** The goals that need attention come first: `at_risk` and `off_track` sort before `on_track`, then the stalest. */
export function createOpenGoalsQuery(
  context: MemberContext,
  scope: GoalScope,
  pageSize = GOAL_PAGE_SIZE,
): LiveQuery<Goal> {
  const constraints = [where('outcome', '==', null), orderBy('checkInStatus'), orderBy('activeAt')];
  return {
    cacheKey: createGoalCacheKey(scope, `open/${pageSize}`),
    schema: goalSchema,
    source: queryOrganisation(context, 'goals', ...listGoalFilters(scope), ...constraints),
    pageSize,
  };
}

export function createEndedGoalsQuery(context: MemberContext, scope: GoalScope): LiveQuery<Goal> {
  const constraints = [where('endedAt', '>', Timestamp.fromMillis(0)), orderBy('endedAt', 'desc')];
  return {
    cacheKey: createGoalCacheKey(scope, 'ended'),
    schema: goalSchema,
    source: queryOrganisation(context, 'goals', ...listGoalFilters(scope), ...constraints),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createGoalQuery(
  { firestore }: MemberContext,
  scope: GoalScope,
  goalId: string,
): LiveQuery<Goal> {
  return {
    cacheKey: createGoalCacheKey(scope, `item/${goalId}`),
    schema: goalSchema,
    source: doc(firestore, 'goals', goalId),
  };
}

/** Finds nothing once the parent is private, even for its owner and their manager. */
export function createParentGoalQuery(context: MemberContext, parentId: string): LiveQuery<Goal> {
  return {
    cacheKey: createMemberCacheKey(`goals/parent/${parentId}`),
    schema: goalSchema,
    source: queryOrganisation(context, 'goals', where(documentId(), '==', parentId), IS_PUBLIC),
  };
}

export function createSupportingGoalsQuery(context: MemberContext, parentId: string): LiveQuery<Goal> {
  const constraints = [where('parentId', '==', parentId), IS_PUBLIC, orderBy('createdAt', 'desc')];
  return {
    cacheKey: createMemberCacheKey(`goals/supporting/${parentId}`),
    schema: goalSchema,
    source: queryOrganisation(context, 'goals', ...constraints),
    pageSize: GOAL_PAGE_SIZE,
  };
}

export function createCheckInsQuery(
  context: MemberContext,
  scope: GoalScope,
  goalId: string,
): LiveQuery<CheckIn> {
  const constraints = [where('goalId', '==', goalId), orderBy('checkedInAt', 'desc')];
  return {
    cacheKey: createGoalCacheKey(scope, `check-ins/${goalId}`),
    schema: checkInSchema,
    source: queryOrganisation(context, 'goalCheckIns', ...constraints),
    pageSize: CHECK_IN_PAGE_SIZE,
  };
}
