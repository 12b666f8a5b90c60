import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';

import type { Goal } from './goal';

interface GoalReaders {
  visibility: Goal['visibility'];
  viewerId: string;
  owner: DirectoryMember | undefined;
  manager: DirectoryMember | undefined;
}

export function describeGoalReaders({ visibility, viewerId, owner, manager }: GoalReaders): string {
  if (visibility === 'everyone')
    return 'Everyone in your organisation can see this goal and all its check-ins.';
  if (owner && owner.id !== viewerId)
    return `Only ${getFirstName(owner)} and you, as their manager, can see this goal.`;
  return manager
    ? `Only you and your current manager, ${manager.name}, can see this goal and its check-ins.`
    : 'Only you can see this goal and its check-ins, until you have a manager.';
}
