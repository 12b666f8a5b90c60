import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { openPerson } from '@/components/directory/member-avatar';
import { MemberRow } from '@/components/directory/member-row';
import { Badge } from '@/components/ui/badge';
import { createGroupRenderer } from '@/components/ui/list-group';
import { listContentStyle } from '@/components/ui/screen-body';
import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';

export function PersonRow({ member }: { member: DirectoryMember }): ReactElement {
  const isSelf = useSession().memberId === member.id;
  return (
    <MemberRow
      member={member}
      trailing={isSelf && <Badge label="You" tone="brand" />}
      onPress={() => openPerson(member.id)}
    />
  );
}

function renderPersonRow(member: DirectoryMember): ReactElement {
  return <PersonRow member={member} />;
}

interface PeopleListProps {
  members: readonly DirectoryMember[];
  renderRow?: (member: DirectoryMember) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** Give it a new `key` with each new result set, which then starts at its top. */
export function PeopleList({
  members,
  renderRow = renderPersonRow,
  header,
  footer,
  empty,
}: PeopleListProps): ReactElement {
  return (
    <FlashList
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={createGroupRenderer(members, renderRow)}
      contentContainerStyle={listContentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
