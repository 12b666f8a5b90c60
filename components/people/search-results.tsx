import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { PeopleList } from './people-list';

interface SearchResultsProps {
  members: readonly DirectoryMember[];
  query: string;
  onClear: () => void;
}

export function SearchResults({ members, query, onClear }: SearchResultsProps): ReactElement {
  const { matches, isSearching } = useMemberSearch(members, query);

  return (
    <PeopleList
      key={query}
      members={matches}
      empty={
        isSearching ? (
          <ListSkeleton count={3} />
        ) : (
          <EmptyState
            icon="search-off"
            tone="neutral"
            title="No one matches"
            message="Try a name, job title or department."
            action={{ label: 'Clear the search', onPress: onClear }}
          />
        )
      }
    />
  );
}
