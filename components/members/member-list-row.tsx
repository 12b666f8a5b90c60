import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { Text } from '@/components/ui/text';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { describeManager } from '@/domain/members/describe-manager';
import { ROLE_LABELS } from '@/domain/members/member';
import { useOptionalMember } from '@/hooks/directory/use-directory';

import { StatusBadge } from './status-badge';

export function MemberListRow({ member }: { member: DirectoryMember }): ReactElement {
  const manager = useOptionalMember(member.managerId);

  return (
    <MemberRow
      member={member}
      subtitle={[ROLE_LABELS[member.role], member.department].filter(Boolean).join(' · ')}
      trailing={<StatusBadge member={member} />}
      chevron={false}
      onPress={() => router.navigate({ pathname: '/members/[memberId]', params: { memberId: member.id } })}
    >
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {manager ? `Reports to ${describeManager(manager)}` : 'No manager'}
      </Text>
    </MemberRow>
  );
}
