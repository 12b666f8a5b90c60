import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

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

export type PickerTab = 'people' | 'departments' | 'teams' | 'start-dates';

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

function createStartDateOptions(members: readonly DirectoryMember[], cutOffDate: string): PickerOption[] {
  const dateLabel = format(parseISO(cutOffDate), 'd MMM yyyy');
  const createOption = (
    id: string,
    title: string,
    isIncluded: (startDate: string | null) => boolean,
  ): PickerOption =>
    createGroupOption(
      id,
      title,
      members.flatMap((member) => (isIncluded(member.startDate) ? member.id : [])),
    );

  return [
    createOption('earlier', `Started by ${dateLabel}`, (date) => date !== null && date <= cutOffDate),
    createOption('later', `Started after ${dateLabel}`, (date) => date !== null && date > cutOffDate),
    createOption('unknown', 'No start date', (date) => date === null),
  ].filter(({ memberIds }) => memberIds.length > 0);
}

export function usePickerOptions(
  members: readonly DirectoryMember[],
  { tab, query, cutOffDate }: { tab: PickerTab; query: string; cutOffDate: string },
): PickerOption[] {
  const membersById = useMembersById();
  const { matches } = useMemberSearch(members, tab === 'people' ? query : '');

  if (tab === 'start-dates') return createStartDateOptions(members, cutOffDate);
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
