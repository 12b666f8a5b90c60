import Fuse from 'fuse.js';

import { normaliseText } from '@/domain/text/normalise-text';

import type { DirectoryMember } from './directory-member';

/** Both strings start each word with a space, so that `includes(' ' + term)` is a word-prefix test. */
interface SearchText {
  name: string;
  allFields: string;
}

const FUZZY_CHUNK_SIZE = 200;
const MIN_FUZZY_QUERY_LENGTH = 3;
const FUZZY_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };

const searchTextCache = new WeakMap<DirectoryMember, SearchText>();

function toWords(text: string): string {
  return ` ${normaliseText(text.replace(/['’]/g, '').replace(/[-.@_]/g, ' '))}`;
}

function getSearchText(member: DirectoryMember): SearchText {
  let searchText = searchTextCache.get(member);
  if (!searchText) {
    const name = toWords(member.name);
    const details = toWords([member.jobTitle, member.department, member.email].join(' '));
    searchText = { name, allFields: name + details };
    searchTextCache.set(member, searchText);
  }
  return searchText;
}

/** Compares normalised names directly: `Intl.Collator` crosses into native code on each Hermes comparison. */
export function sortMembersByName(members: Iterable<DirectoryMember>): DirectoryMember[] {
  return Array.from(members, (member) => ({ member, name: getSearchText(member).name }))
    .sort((first, second) => (first.name < second.name ? -1 : Number(first.name > second.name)))
    .map(({ member }) => member);
}

/** Returns the members for whom each word of `query` starts a word. Name matches come first. */
export function findPrefixMatches(members: readonly DirectoryMember[], query: string): DirectoryMember[] {
  const terms = toWords(query).match(/ \S+/g) ?? [];
  const nameMatches: DirectoryMember[] = [];
  const detailMatches: DirectoryMember[] = [];
  for (const member of members) {
    const { name, allFields } = getSearchText(member);
    if (!terms.every((term) => allFields.includes(term))) continue;
    (terms.every((term) => name.includes(term)) ? nameMatches : detailMatches).push(member);
  }
  return nameMatches.concat(detailMatches);
}

/** Returns the members whose name resembles `query`, best first. Yields between chunks, so typing continues. */
export async function findFuzzyMatches(
  members: readonly DirectoryMember[],
  query: string,
  signal: AbortSignal,
): Promise<DirectoryMember[]> {
  const pattern = toWords(query).trim();
  if (pattern.length < MIN_FUZZY_QUERY_LENGTH) return [];

  const matches: { member: DirectoryMember; score: number }[] = [];
  for (let offset = 0; offset < members.length && !signal.aborted; offset += FUZZY_CHUNK_SIZE) {
    await new Promise((resolve) => setTimeout(resolve));
    const chunk = members.slice(offset, offset + FUZZY_CHUNK_SIZE);
    const names = chunk.map((member) => getSearchText(member).name);
    for (const { refIndex, score = 0 } of new Fuse(names, FUZZY_OPTIONS).search(pattern)) {
      const member = chunk[refIndex];
      if (member) matches.push({ member, score });
    }
  }
  return matches.sort((first, second) => first.score - second.score).map(({ member }) => member);
}
