import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { useOptionalMember } from '@/hooks/directory/use-directory';

export function PendingManagerNotice({ member }: { member: DirectoryMember }): ReactElement | null {
  const manager = useOptionalMember(member.pendingManagerId);
  const currentMemberId = useCurrentMember().id;
  if (!manager || !isAvailableMember(manager) || !isAvailableMember(member)) return null;

  return (
    <Notice
      tone="warning"
      icon="schedule"
      title="Waiting for confirmation"
      message={`${manager.id === currentMemberId ? 'You' : manager.name} asked to manage ${getFirstName(member)}. Nothing changes until it’s confirmed.`}
      action={{ label: 'See request', onPress: () => router.navigate('/manager-changes') }}
    />
  );
}
