import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';

import { MemberAvatar } from './member-avatar';

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading' | 'icon'> & {
  member: DirectoryMember;
};

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  return (
    <ListRow
      title={member.name}
      subtitle={describeMember(member)}
      leading={<MemberAvatar member={member} size={40} />}
      {...rowProps}
    />
  );
}
