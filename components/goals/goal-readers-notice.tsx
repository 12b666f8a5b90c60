import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { describeGoalReaders } from '@/domain/goals/describe-goal-readers';
import type { Goal } from '@/domain/goals/goal';
import { useOptionalMember } from '@/hooks/directory/use-directory';

export function GoalReadersNotice({
  ownerId,
  visibility,
}: Pick<Goal, 'ownerId' | 'visibility'>): ReactElement {
  const { memberId } = useSession();
  const owner = useOptionalMember(ownerId);
  const manager = useOptionalMember(owner?.managerId);

  return (
    <Notice
      inline
      icon={visibility === 'everyone' ? 'public' : 'lock'}
      message={describeGoalReaders({ visibility, viewerId: memberId, owner, manager })}
    />
  );
}
