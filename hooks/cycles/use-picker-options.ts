import { groupMembers } from '@/domain/cycles/member-groups';
import {
  createUnknownMember,
  describeMember,
  type DirectoryMember,
} from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { normaliseText } from '@/domain/text/normalise-text';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

export type PickerTab = 'people' | 'departments' | 'teams';

export interface PickerOption {
  id: string;
  title: string;
  subtitle: string;
  /** The member whose avatar represents the option. */
  member?: DirectoryMember;
  memberIds: string[];
}

function createGroupOption(id: string, title: string, memberIds: string[]): PickerOption {
  return { id, title, subtitle: formatCount(memberIds.length, 'person', 'people'), memberIds };
}

export function usePickerOptions(
  members: readonly DirectoryMember[],
  tab: PickerTab,
  query: string,
): PickerOption[] {
  const membersById = useMembersById();
  const { matches } = useMemberSearch(members, tab === 'people' ? query : '');

  if (tab === 'people') {
    const people = matches.map((member) => ({
      id: member.id,
      title: member.name,
      subtitle: describeMember(member),
      member,
      memberIds: [member.id],
    }));
    if (query.trim() !== '' || people.length === 0) return people;
    return [
      createGroupOption(
        'everyone',
        'Everyone',
        members.map(({ id }) => id),
      ),
      ...people,
    ];
  }

  const groups =
    tab === 'departments'
      ? groupMembers(members, 'department').map(({ id, memberIds }) => createGroupOption(id, id, memberIds))
      : groupMembers(members, 'managerId').map(({ id, memberIds }) => {
          const manager = membersById.get(id) ?? createUnknownMember(id);
          return { ...createGroupOption(id, `${manager.name}’s team`, memberIds), member: manager };
        });
  return groups
    .map((group) => ({ group, sortKey: normaliseText(group.title) }))
    .filter(({ sortKey }) => sortKey.includes(normaliseText(query)))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ group }) => group);
}
