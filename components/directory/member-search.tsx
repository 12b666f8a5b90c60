import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { MemberRow } from './member-row';

interface MemberSearchProps {
  /** In order of relevance: the first few are suggested while the search field is blank. */
  members: readonly DirectoryMember[];
  onSelect: (member: DirectoryMember) => void;
  suggestionCount?: number;
  /** Shown while the search field is blank, for a caller that draws its own suggestions. */
  children?: ReactNode;
  label?: string;
}

const MAX_RESULT_COUNT = 8;

/** A search field with its best matches under it, for a form or a sheet. */
export function MemberSearch({
  members,
  onSelect,
  suggestionCount = 4,
  children,
  label = 'Search people',
}: MemberSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const { matches, isSearching } = useMemberSearch(members, query);
  const hasQuery = query.trim() !== '';
  const visibleMatches = matches.slice(0, hasQuery ? MAX_RESULT_COUNT : suggestionCount);

  function selectMember(member: DirectoryMember): void {
    setQuery('');
    onSelect(member);
  }

  return (
    <View style={styles.container}>
      <SearchField label={label} value={query} onChangeText={setQuery} />
      {!hasQuery && children}
      {visibleMatches.length > 0 && (
        <ListGroup>
          {visibleMatches.map((member) => (
            <MemberRow key={member.id} member={member} chevron={false} onPress={() => selectMember(member)} />
          ))}
        </ListGroup>
      )}
      {hasQuery && matches.length === 0 && (
        <Text variant="subhead" tone="secondary" aria-live="polite">
          {isSearching ? 'Searching…' : `No one matches “${query.trim()}”.`}
        </Text>
      )}
      {hasQuery && matches.length > MAX_RESULT_COUNT && (
        <Text variant="caption" tone="secondary">
          Keep typing to narrow the list.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
