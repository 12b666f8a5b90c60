import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { createGroupRenderer } from '@/components/ui/list-group';
import { listContentStyle } from '@/components/ui/screen-body';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { GUTTER, spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { groupMembersByFilter, type MemberFilter } from '@/domain/members/member-filters';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { MemberListRow } from './member-list-row';
import { UnsentInvitationsNotice } from './unsent-invitations-notice';

const FILTERS: readonly { value: MemberFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'not_sent', label: 'Not sent' },
  { value: 'no_manager', label: 'No manager' },
  { value: 'deactivated', label: 'Deactivated' },
];

function NoMatches({ query, onReset }: { query: string; onReset: () => void }): ReactElement {
  return (
    <EmptyState
      icon={query ? 'search-off' : 'groups'}
      tone="neutral"
      title={query ? 'No one matches' : 'No one here'}
      message={
        query ? 'Try a name, address, job title or department.' : 'No member has this status right now.'
      }
      action={{ label: 'Show everyone', onPress: onReset }}
    />
  );
}

export function MemberList({ members }: { members: readonly DirectoryMember[] }): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const deferredQuery = useDeferredValue(query.trim());
  const membersByFilter = groupMembersByFilter(members);
  const { matches, isSearching } = useMemberSearch(membersByFilter[filter], deferredQuery);

  const filterOptions = FILTERS.map((option) => ({ ...option, count: membersByFilter[option.value].length }));
  const showsUnsentNotice = deferredQuery === '' && ['all', 'invited', 'not_sent'].includes(filter);

  function resetFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search members" value={query} onChangeText={setQuery} />
        <ChipTabs
          options={filterOptions.filter(
            ({ value, count }) => value !== 'not_sent' || count > 0 || value === filter,
          )}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        // A new result set starts at its top.
        key={`${filter}:${deferredQuery}`}
        data={matches}
        keyExtractor={(member) => member.id}
        renderItem={createGroupRenderer(matches, (item) => (
          <MemberListRow member={item} />
        ))}
        contentContainerStyle={listContentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          showsUnsentNotice ? <UnsentInvitationsNotice members={membersByFilter.not_sent} /> : null
        }
        ListEmptyComponent={
          isSearching ? (
            <ListSkeleton count={3} />
          ) : (
            <NoMatches query={deferredQuery} onReset={resetFilters} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
