import { goalSchema, type Goal } from '@/domain/goals/goal';
import { isGoalStale } from '@/domain/goals/goal-attention';
import type { Member } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';

/** Returns the stalest first. */
export async function listStaleGoals(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  now: number,
): Promise<Goal[]> {
  const query = queryOrganisation('goals', orgId).where('ownerId', '==', id).where('outcome', '==', null);
  const goals = await listDocuments(query, goalSchema);
  return goals
    .filter((goal) => isGoalStale(goal, now))
    .sort((first, second) => first.activeAt - second.activeAt);
}
