import { useSession } from '@/context/session-context';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import type { GoalScope } from '@/lib/goals/goal-queries';

/** Returns what the signed-in member may read of `ownerId`'s goals. Null is the company. */
export function useGoalScope(ownerId: string | null): GoalScope {
  const { memberId } = useSession();
  const owner = useOptionalMember(ownerId);

  if (ownerId === memberId) return { access: 'owner', ownerId };
  if (owner?.managerId === memberId) return { access: 'manager', ownerId: owner.id };
  return { access: 'public', ownerId };
}
