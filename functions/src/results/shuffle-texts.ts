import { createHash } from 'node:crypto';

/** Ordering by a hash is independent of the authors and of other questions, and a repeat gives the same order. */
export function shuffleTexts(texts: readonly string[], questionId: string): string[] {
  return texts
    .map((text) => ({ text, sortKey: createHash('sha256').update(`${questionId}/${text}`).digest('hex') }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ text }) => text);
}
