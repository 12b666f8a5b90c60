import type { Cycle } from '@/domain/cycles/cycle';
import { DEFAULT_CYCLE_SETTINGS, type CycleSettings } from '@/domain/cycles/cycle-settings';
import type { Member } from '@/domain/members/member';
import { closeCycleContract } from '@/domain/results/results-contracts';
import { getAssignmentId, getSubjectDocumentId, type Answers } from '@/domain/reviews/assignment';
import type { PooledAssignment } from '@/domain/reviews/pooled-assignment';
import type { Release } from '@/domain/sharing/release';

import { listDocuments, readDocument } from './admin';
import { callFunction } from './call-function';
import { createMemberFixture } from './member-fixture';
import { createCycleFixture, grantCycleFixture, VALID_ANSWERS } from './review-fixtures';
import { storeFixture } from './store-fixture';
import { waitUntil } from './wait-until';

type Person = Pick<Member, 'id'>;

export const YEAR_END_SETTINGS: CycleSettings = {
  ...DEFAULT_CYCLE_SETTINGS,
  hasUpwardReviews: true,
  peerReviews: 'pooled',
  hasOverallRating: true,
  hasCalibration: true,
  release: 'by_manager',
  hasAcknowledgement: true,
};

export function createYearEndFixture(orgId: string, participants: Person[], overrides: Partial<Cycle> = {}) {
  return createCycleFixture(orgId, participants, { settings: YEAR_END_SETTINGS, ...overrides });
}

function getSubjectAddress(cycle: Cycle, subject: Person) {
  return {
    id: getSubjectDocumentId(cycle.id, subject.id),
    orgId: cycle.orgId,
    cycleId: cycle.id,
    subjectId: subject.id,
  };
}

/** Creates a pooled assignment, which is submitted unless `answers` is null. */
export async function createPooledReviewFixture(
  cycle: Cycle,
  kind: 'peer' | 'upward',
  reviewer: Person,
  subject: Person,
  answers: Answers | null = VALID_ANSWERS,
  overrides: Partial<PooledAssignment> = {},
) {
  const identity = { cycleId: cycle.id, kind, reviewerId: reviewer.id, subjectId: subject.id };
  const fields = {
    ...identity,
    id: getAssignmentId(identity),
    orgId: cycle.orgId,
    submittedAt: answers && Date.now(),
  };
  await grantCycleFixture(cycle, reviewer);
  if (answers) await storeFixture('pooledAnswers', { ...fields, answers });
  return storeFixture<PooledAssignment>('pooledAssignments', {
    ...fields,
    status: answers ? 'submitted' : 'not_started',
    chosenById: null,
    withdrawal: null,
    ...overrides,
  });
}

/** Creates one member and their pooled peer review for each of `ratings`. Returns the members. */
export function createPoolFixture(cycle: Cycle, subject: Person, ratings: number[]) {
  return Promise.all(
    ratings.map(async (rating, index) => {
      const reviewer = await createMemberFixture({ orgId: cycle.orgId, name: `Pooled Author ${index}` });
      await createPooledReviewFixture(cycle, 'peer', reviewer, subject, {
        qImpact: rating,
        qCraft: 3,
        qNotes: `Comment ${index}`,
      });
      return reviewer;
    }),
  );
}

export function createOverallRatingFixture(cycle: Cycle, manager: Person, subject: Person, rating: number) {
  return storeFixture('overallRatings', {
    ...getSubjectAddress(cycle, subject),
    reviewerId: manager.id,
    proposedRating: rating,
    rating,
    moves: [],
    updatedAt: Date.now(),
  });
}

export function createPendingReleaseFixture(cycle: Cycle, subject: Pick<Member, 'id' | 'managerId'>) {
  return storeFixture('pendingReleases', {
    ...getSubjectAddress(cycle, subject),
    managerId: subject.managerId,
  });
}

export function createReleaseFixture(cycle: Cycle, subject: Person, overrides: Partial<Release> = {}) {
  return storeFixture<Release>('resultReleases', {
    ...getSubjectAddress(cycle, subject),
    releasedById: null,
    releasedAt: Date.now(),
    summary: '',
    overallRating: null,
    acknowledgement: 'requested',
    acknowledgedAt: null,
    comment: '',
    ...overrides,
  });
}

export function waitUntilResultsStage({ id }: Pick<Cycle, 'id'>, resultsStage: Cycle['resultsStage']) {
  return waitUntil(async () =>
    expect(await readDocument(`cycles/${id}`)).toMatchObject({ status: 'closed', resultsStage }),
  );
}

export async function closeCycleAs(admin: Member, cycle: Cycle, expectedStage: Cycle['resultsStage']) {
  await callFunction(admin, closeCycleContract, { cycleId: cycle.id });
  await waitUntilResultsStage(cycle, expectedStage);
}

export async function listNotifiedIds({ id }: Pick<Cycle, 'id'>, kind: string) {
  return (await listDocuments('notifications', { targetId: id, kind })).map(({ recipientId }) => recipientId);
}
