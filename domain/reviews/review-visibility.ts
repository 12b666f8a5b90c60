import type { Cycle } from '@/domain/cycles/cycle';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';

import { assignmentKindSchema, type AssignmentKind } from './assignment';

/** What the product stores about a subject, each with its own readers. */
export type ReviewContent =
  | 'named_answers'
  | 'pooled_answers'
  | 'pool'
  | 'minimum_pool'
  | 'overall_rating'
  | 'final_rating'
  | 'release';

/** The subject's relation comes first: an admin who is the subject reads as the subject. */
export type ReaderRelation = 'subject' | 'manager' | 'admin' | 'colleague';

type Access = 'always' | 'once_released' | 'never';

const IS_POOLED: Record<AssignmentKind, (settings: CycleSettings) => boolean> = {
  self: () => false,
  manager: () => false,
  peer: ({ peerReviews }) => peerReviews === 'pooled',
  upward: () => true,
};

// tests/rules/review-visibility.test.ts holds firestore.rules to this table.
const ACCESS: Record<ReviewContent, Record<'author' | ReaderRelation, Access>> = {
  named_answers: {
    author: 'always',
    subject: 'once_released',
    manager: 'always',
    admin: 'always',
    colleague: 'never',
  },
  pooled_answers: {
    author: 'always',
    subject: 'never',
    manager: 'never',
    admin: 'never',
    colleague: 'never',
  },
  pool: { author: 'never', subject: 'once_released', manager: 'always', admin: 'always', colleague: 'never' },
  minimum_pool: {
    author: 'never',
    subject: 'once_released',
    manager: 'always',
    admin: 'always',
    colleague: 'never',
  },
  // It holds the manager's first rating and the history. The subject reads the final value in the release.
  overall_rating: {
    author: 'never',
    subject: 'never',
    manager: 'always',
    admin: 'always',
    colleague: 'never',
  },
  final_rating: {
    author: 'never',
    subject: 'once_released',
    manager: 'always',
    admin: 'always',
    colleague: 'never',
  },
  release: { author: 'never', subject: 'always', manager: 'always', admin: 'always', colleague: 'never' },
};

export function isPooledKind(kind: AssignmentKind, settings: CycleSettings): boolean {
  return IS_POOLED[kind](settings);
}

export function listPooledKinds(settings: CycleSettings): AssignmentKind[] {
  return assignmentKindSchema.options.filter(
    (kind) => isPooledKind(kind, settings) && (kind !== 'upward' || settings.hasUpwardReviews),
  );
}

export function getReaderRelation(
  reader: { id: string; role: string },
  subject: { id: string; managerId: string | null },
): ReaderRelation {
  if (reader.id === subject.id) return 'subject';
  if (reader.id === subject.managerId) return 'manager';
  return reader.role === 'admin' ? 'admin' : 'colleague';
}

/** The close locks a cycle's reviews. It releases them too, unless managers share them one by one. */
export function areResultsReleased(cycle: Pick<Cycle, 'status' | 'settings'>, hasRelease: boolean): boolean {
  return hasRelease || (cycle.status === 'closed' && cycle.settings.release === 'at_close');
}

interface ReviewReader {
  relation: ReaderRelation;
  isAuthor: boolean;
  /** Whether the subject's results in this cycle are released. */
  isReleased: boolean;
  /** Whether the reader has a pooled assignment about the subject that `isPoolMembership` accepts. */
  isPoolMember?: boolean;
}

export function canReadReview(
  content: ReviewContent,
  { relation, isAuthor, isReleased, isPoolMember = false }: ReviewReader,
): boolean {
  // Subtracting their own answers from a pool of `MIN_POOL_SIZE` would leave too few authors.
  if (content === 'minimum_pool' && isPoolMember) return false;

  const accesses = [ACCESS[content][relation], isAuthor ? ACCESS[content].author : 'never'];
  return accesses.includes('always') || (isReleased && accesses.includes('once_released'));
}
