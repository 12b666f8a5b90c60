import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import { findFuzzyMatches, findPrefixMatches } from '@/domain/directory/member-search';

interface MemberSearchResult {
  matches: readonly DirectoryMember[];
  /** True while the search for misspelt names runs. */
  isSearching: boolean;
}

/** A blank `query` matches all `members`. Without a prefix match, similar names follow asynchronously. */
export function useMemberSearch(members: readonly DirectoryMember[], query: string): MemberSearchResult {
  const [fuzzyResult, setFuzzyResult] = useState({ query: '', matches: [] as DirectoryMember[] });
  const prefixMatches = findPrefixMatches(members, query);
  const needsFuzzySearch = prefixMatches.length === 0;

  useEffect(() => {
    if (!needsFuzzySearch) return;
    const controller = new AbortController();
    void findFuzzyMatches(members, query, controller.signal).then((matches) => {
      // An unchanged result keeps its identity: a caller may build `members` anew on the render that it causes.
      if (!controller.signal.aborted)
        setFuzzyResult((current) => replaceEqualDeep(current, { query, matches }));
    });
    return () => controller.abort();
  }, [members, query, needsFuzzySearch]);

  if (!needsFuzzySearch) return { matches: prefixMatches, isSearching: false };
  const isSearching = fuzzyResult.query !== query;
  return { matches: isSearching ? [] : fuzzyResult.matches, isSearching };
}
