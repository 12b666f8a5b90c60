import Fuse from 'fuse.js';

import {
  BACKGROUND_SLICE_DURATION_MS,
  runSteps,
  runStepsInSlices,
  waitForRender,
  type Steps,
} from '@/domain/scheduling/steps';
import { normaliseText } from '@/domain/text/normalise-text';

import type { DirectoryMember } from './directory-member';
import { MEMBERS_PER_STEP } from './directory-sync';

const FUZZY_CHUNK_SIZE = 25;
const MIN_FUZZY_QUERY_LENGTH = 3;
// Two swapped letters are two errors, which is 0.4 of a five-letter name.
const FUZZY_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };

// Thai, Lao, Burmese, Korean, Khmer, Japanese and Chinese, in which a name need not have spaces.
const SPACE_BEFORE_UNSPACED_SCRIPT =
  / (?=[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3005-\u9fff\ud840-\ud8bf])/g;

/** Starts each word with a space, so that `includes(' ' + term)` is a word-prefix test. */
function toWords(text: string): string {
  return ` ${normaliseText(text.replace(/['’]/g, '').replace(/[-.@_]/g, ' '))}`;
}

/** Without its leading space a term matches inside a word, as 太郎 must in 田中太郎. */
function joinUnspacedWords(words: string): string {
  return words.replace(SPACE_BEFORE_UNSPACED_SCRIPT, '');
}

interface SearchText {
  nameWords: string;
  allWords: string;
}

const searchTextCache = new WeakMap<DirectoryMember, SearchText>();

/** Normalising costs more than sorting and matching together, so the directory does it before a list opens. */
export function indexMember(member: DirectoryMember): SearchText {
  let searchText = searchTextCache.get(member);
  if (!searchText) {
    const nameWords = joinUnspacedWords(toWords(member.name));
    const detailWords = toWords([member.jobTitle, member.department, member.email].join(' '));
    // Unlike `+`, join leaves no rope for the first keystroke to flatten.
    searchText = { nameWords, allWords: [nameWords, detailWords].join('') };
    searchTextCache.set(member, searchText);
  }
  return searchText;
}

/**
 * Sorts the names of one initial at a time. It compares normalised names directly, because `Intl.Collator`
 * crosses into native code on each Hermes comparison.
 */
export function* sortMembersInSteps(members: Iterable<DirectoryMember>): Steps<DirectoryMember[]> {
  const entriesByInitial = new Map<string, { member: DirectoryMember; name: string }[]>();
  let memberCount = 0;
  for (const member of members) {
    const name = indexMember(member).nameWords;
    // nameWords starts with a space.
    const initial = name.slice(0, 2);
    const entries = entriesByInitial.get(initial) ?? [];
    entries.push({ member, name });
    entriesByInitial.set(initial, entries);
    memberCount += 1;
    if (memberCount % MEMBERS_PER_STEP === 0) yield;
  }

  const sortedMembers: DirectoryMember[] = [];
  for (const initial of [...entriesByInitial.keys()].sort()) {
    const entries = entriesByInitial.get(initial) ?? [];
    entries.sort((first, second) => (first.name < second.name ? -1 : Number(first.name > second.name)));
    for (const { member } of entries) sortedMembers.push(member);
    if (memberCount >= MEMBERS_PER_STEP) yield;
  }
  return sortedMembers;
}

export function sortMembersByName(members: Iterable<DirectoryMember>): DirectoryMember[] {
  return runSteps(sortMembersInSteps(members));
}

/** Returns the members for whom each word of `query` starts a word. Name matches come first. */
export function findPrefixMatches(members: readonly DirectoryMember[], query: string): DirectoryMember[] {
  const terms = toWords(query).match(/ \S+/g)?.map(joinUnspacedWords) ?? [];
  if (terms.length === 0) return members.slice();

  let matches = members;
  for (const term of terms) matches = matches.filter((member) => indexMember(member).allWords.includes(term));

  const nameMatches: DirectoryMember[] = [];
  const detailMatches: DirectoryMember[] = [];
  for (const member of matches) {
    const { nameWords } = indexMember(member);
    (terms.every((term) => nameWords.includes(term)) ? nameMatches : detailMatches).push(member);
  }
  return nameMatches.concat(detailMatches);
}

function* rankSimilarNames(
  members: readonly DirectoryMember[],
  pattern: string,
  signal: AbortSignal,
): Steps<DirectoryMember[]> {
  const matches: { member: DirectoryMember; score: number }[] = [];
  for (let offset = 0; offset < members.length && !signal.aborted; offset += FUZZY_CHUNK_SIZE) {
    const chunk = members.slice(offset, offset + FUZZY_CHUNK_SIZE);
    const names = chunk.map((member) => indexMember(member).nameWords);
    for (const { refIndex, score = 0 } of new Fuse(names, FUZZY_OPTIONS).search(pattern)) {
      const member = chunk[refIndex];
      if (member) matches.push({ member, score });
    }
    yield;
  }
  return matches.sort((first, second) => first.score - second.score).map(({ member }) => member);
}

/** Returns the members whose name resembles `query`, best first. It runs in slices, so typing continues. */
export async function findFuzzyMatches(
  members: readonly DirectoryMember[],
  query: string,
  signal: AbortSignal,
): Promise<DirectoryMember[]> {
  const pattern = toWords(query).trim();
  if (pattern.length < MIN_FUZZY_QUERY_LENGTH) return [];

  await waitForRender();
  return runStepsInSlices(rankSimilarNames(members, pattern, signal), BACKGROUND_SLICE_DURATION_MS);
}
