import * as z from 'zod/mini';

import { goalSchema } from '@/domain/goals/goal';
import { isGoalStale } from '@/domain/goals/goal-attention';
import type { Member } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';

// Owners write their goals, and the rules accept values that goalSchema rejects, such as a dueDate of 30 February.
// These fields are fully validated by the rules, so one member's goal cannot fail a run for everyone.
const goalActivitySchema = z.pick(goalSchema, { id: true, outcome: true, activeAt: true });

/** Returns the stalest first. */
export async function listStaleGoals(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  now: number,
): Promise<z.infer<typeof goalActivitySchema>[]> {
  const query = queryOrganisation('goals', orgId)
    .where('ownerId', '==', id)
    .where('outcome', '==', null)
    .select('outcome', 'activeAt');
  const goals = await listDocuments(query, goalActivitySchema);
  return goals
    .filter((goal) => isGoalStale(goal, now))
    .sort((first, second) => first.activeAt - second.activeAt);
}
