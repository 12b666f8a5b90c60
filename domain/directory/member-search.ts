import Fuse from 'fuse.js';

import { normaliseText } from '@/domain/text/normalise-text';

import type { DirectoryMember } from './directory-member';

const FUZZY_CHUNK_SIZE = 200;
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

function cacheByMember(getText: (member: DirectoryMember) => string): (member: DirectoryMember) => string {
  const cache = new WeakMap<DirectoryMember, string>();
  return (member) => {
    let text = cache.get(member);
    if (text === undefined) {
      text = getText(member);
      cache.set(member, text);
    }
    return text;
  };
}

// Opening a screen only sorts by name, so the other fields are not normalised until the first keystroke.
const getNameWords = cacheByMember(({ name }) => joinUnspacedWords(toWords(name)));
const getAllWords = cacheByMember(
  (member) => getNameWords(member) + toWords([member.jobTitle, member.department, member.email].join(' ')),
);

/** Compares normalised names directly: `Intl.Collator` crosses into native code on each Hermes comparison. */
export function sortMembersByName(members: Iterable<DirectoryMember>): DirectoryMember[] {
  return Array.from(members, (member) => ({ member, name: getNameWords(member) }))
    .sort((first, second) => (first.name < second.name ? -1 : Number(first.name > second.name)))
    .map(({ member }) => member);
}

/** Returns the members for whom each word of `query` starts a word. Name matches come first. */
export function findPrefixMatches(members: readonly DirectoryMember[], query: string): DirectoryMember[] {
  const terms = toWords(query).match(/ \S+/g)?.map(joinUnspacedWords) ?? [];
  if (terms.length === 0) return [...members];

  const nameMatches: DirectoryMember[] = [];
  const detailMatches: DirectoryMember[] = [];
  for (const member of members) {
    const allWords = getAllWords(member);
    if (!terms.every((term) => allWords.includes(term))) continue;
    const name = getNameWords(member);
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
    const names = chunk.map((member) => getNameWords(member));
    for (const { refIndex, score = 0 } of new Fuse(names, FUZZY_OPTIONS).search(pattern)) {
      const member = chunk[refIndex];
      if (member) matches.push({ member, score });
    }
  }
  return matches.sort((first, second) => first.score - second.score).map(({ member }) => member);
}
