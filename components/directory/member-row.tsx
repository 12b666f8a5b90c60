import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { describeMember, isDeactivated, type DirectoryMember } from '@/domain/directory/directory-member';

import { MemberAvatar } from './member-avatar';

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading' | 'icon'> & {
  member: DirectoryMember;
};

/** Marks a deactivated member, unless the row has a `trailing` of its own. */
export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  return (
    <ListRow
      title={member.name}
      subtitle={describeMember(member)}
      leading={<MemberAvatar member={member} size={40} />}
      trailing={isDeactivated(member) && <Badge label="Deactivated" />}
      {...rowProps}
    />
  );
}
