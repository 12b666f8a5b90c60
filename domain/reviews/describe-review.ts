import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { formatNameList } from '@/domain/text/format-name-list';

import type { AssignmentKind } from './assignment';
import { MIN_POOL_SIZE } from './pooled-assignment';
import {
  canReadReview,
  isPooledKind,
  listPooledKinds,
  type ReaderRelation,
  type ReviewContent,
} from './review-visibility';

/** What a reviewer is told before they write a pooled review. */
export const POOL_RULES = [
  'Nobody else can see that these answers are yours, or look up whether you’ve submitted. That includes admins.',
  `Answers are published together when the cycle closes, and only if at least ${MIN_POOL_SIZE} people submit. Otherwise only you ever read yours.`,
  'Ratings appear as counts, and comments are shuffled separately for each question.',
  'The person’s manager, and whoever chose the reviewers, can’t be among them.',
  'You could still be recognised by your own words, if everyone gives the same rating, or if reviewers compare notes.',
  'If everyone asked submits, or the cycle is very small, the totals can show that you took part.',
];

/** The promise of `POOL_RULES` and its limits, short enough to leave the first question in view. */
export const POOL_SUMMARY = [
  'Nobody else can see that these answers are yours, not even admins.',
  'You could still be recognised by your own words, or in a very small group.',
];

export function getReviewTitle(kind: AssignmentKind, subject: Pick<DirectoryMember, 'name'>): string {
  return kind === 'self' ? 'Your self-review' : subject.name;
}

/** Lists who reads `content` before its release. A reader whose label is null is omitted. */
function listEarlyReaders(content: ReviewContent, managerLabel: string | null): string {
  const labels: [ReaderRelation, string | null][] = [
    ['admin', 'admins'],
    ['manager', managerLabel],
  ];
  return formatNameList(
    labels.flatMap(([relation, label]) =>
      label !== null && canReadReview(content, { relation, isAuthor: false, isReleased: false }) ? label : [],
    ),
  );
}

export function describeReleaseTime({ release }: CycleSettings): string {
  return release === 'at_close' ? 'when the cycle closes' : 'when the results are shared, after the close';
}

/** Tells a reviewer who will read their answers. */
export function describeReviewReaders(
  kind: AssignmentKind,
  subject: Pick<DirectoryMember, 'name' | 'status' | 'managerId'>,
  settings: CycleSettings,
): string {
  const hasManager = subject.managerId !== null;
  if (kind === 'self') {
    const readers = listEarlyReaders('named_answers', hasManager ? 'your manager' : 'any future manager');
    return `Once you submit, ${readers} can read this.`;
  }

  const name = getFirstName(subject);
  const isPooled = isPooledKind(kind, settings);
  const managerLabel = subject.status === 'deleted' ? null : `whoever manages ${name}`;
  const firstSentence = isPooled
    ? `After the close, ${listEarlyReaders('pool', managerLabel)} can read the combined answers, without names.`
    : `Once you submit, ${listEarlyReaders('named_answers', managerLabel)} can read this.`;

  if (subject.status === 'deleted') return firstSentence;
  if (!isAvailableMember(subject)) {
    return `${firstSentence} ${name} is deactivated, and sees it only if they return.`;
  }
  const content = isPooled ? 'them' : 'it, with your name,';
  return `${firstSentence} ${name} sees ${content} ${describeReleaseTime(settings)}.`;
}

/** Tells an admin who will see what and when, one sentence or two per item. */
export function describeCycleVisibility(settings: CycleSettings): string[] {
  const pooledLabel = formatNameList(listPooledKinds(settings));
  const namedLabel = settings.peerReviews === 'named' ? 'Self, manager and peer' : 'Self and manager';
  const namedReaders = listEarlyReaders('named_answers', 'the person’s manager');

  return [
    `${namedLabel} reviews carry their author’s name. Once one is submitted, ${namedReaders} can read it.`,
    pooledLabel !== '' &&
      `Nobody can see who wrote ${pooledLabel} reviews. They appear together at the close, and only where at least ${MIN_POOL_SIZE} people submitted.`,
    settings.hasOverallRating &&
      (settings.hasCalibration
        ? 'Managers give an overall rating, which admins calibrate after the close. Each person sees only their final rating.'
        : 'Managers give an overall rating, which each person sees with their results.'),
    settings.release === 'at_close'
      ? 'Each person reads their results when the cycle closes.'
      : 'Each person reads their results only when their manager shares them, with a summary.',
    settings.hasAcknowledgement && 'They then confirm that they’ve received them, and can add a comment.',
  ].filter((sentence) => sentence !== false);
}
