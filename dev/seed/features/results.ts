import { SAMPLE_ANSWERS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import {
  RESULT_CYCLE_IDS,
  RESULT_QUESTIONS,
  SAMPLE_COMMENT,
  SAMPLE_LOW_RATING_SUMMARY,
  SAMPLE_MOVE_REASON,
  SAMPLE_SUMMARY,
} from '@/dev/seed/demo-results';
import { getPastDate, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import type { OverallRating, Rating } from '@/domain/calibration/overall-rating';
import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import type { Member } from '@/domain/members/member';
import {
  getAssignmentId,
  getSubjectDocumentId,
  type Answers,
  type AssignmentKind,
  type ReviewAnswers,
} from '@/domain/reviews/assignment';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import type { PendingRelease, Release } from '@/domain/sharing/release';
import { buildPoolParts } from '@/functions/src/results/build-pool';

type SubjectAddress = Omit<PendingRelease, 'managerId'>;
type DocumentsByCollection = Record<string, { id: string }[]>;

const RATING_SEQUENCE: Rating[] = [4, 3, 4, 5, 3, 4, 3, 2, 4, 3, 5, 4, 3];
/** Their results are unshared, so the manager and the admin each have a sharing task. */
const UNSHARED_IDS: string[] = [
  MEMBER_IDS.longName,
  'kenji-watanabe',
  MEMBER_IDS.admin,
  'ben-carter',
  'zoe-laurent',
  'helen-zhao',
];

function pickRating(index: number): Rating {
  return RATING_SEQUENCE[index % RATING_SEQUENCE.length] ?? 3;
}

function createCycle(
  orgId: string,
  resultsStage: keyof typeof RESULT_CYCLE_IDS,
  name: string,
  ageInDays: number,
): Cycle {
  return cycleSchema.parse({
    id: RESULT_CYCLE_IDS[resultsStage],
    orgId,
    name,
    status: 'closed',
    resultsStage,
    startDate: getRelativeCalendarDate(-ageInDays - 21),
    dueDate: getRelativeCalendarDate(-ageInDays),
    questions: RESULT_QUESTIONS,
    settings: {
      ...DEFAULT_CYCLE_SETTINGS,
      hasUpwardReviews: true,
      peerReviews: 'pooled',
      hasOverallRating: true,
      hasCalibration: true,
      release: 'by_manager',
      hasAcknowledgement: true,
    },
    createdAt: getPastDate(ageInDays + 22).getTime(),
    updatedAt: getPastDate(ageInDays - 1).getTime(),
  });
}

function createReviews(
  cycle: Cycle,
  subject: Member,
  kind: AssignmentKind,
  reviewers: Member[],
  seed: number,
): ReviewAnswers[] {
  const texts = SAMPLE_ANSWERS[kind];
  return reviewers.map(({ id: reviewerId }, index) => {
    const identity = { orgId: cycle.orgId, cycleId: cycle.id, subjectId: subject.id, reviewerId, kind };
    const ratings = {
      q1: pickRating(seed + index),
      q2: pickRating(seed + index * 2 + 3),
      q3: pickRating(seed + index + 5),
    };
    const answers: Answers =
      kind === 'self' || kind === 'manager'
        ? { q4: texts[0], q5: texts[1] }
        : { [index === 1 ? 'q5' : 'q4']: texts[index] ?? '' };
    return {
      ...identity,
      id: getAssignmentId(identity),
      answers: { ...ratings, ...answers },
      submittedAt: cycle.updatedAt,
    };
  });
}

function createRating(
  cycle: Cycle,
  address: SubjectAddress,
  reviewerId: string,
  seed: number,
): OverallRating {
  const isMoved = address.subjectId === MEMBER_IDS.employee || address.subjectId === MEMBER_IDS.longName;
  const proposedRating = isMoved ? 4 : pickRating(seed);
  const move = {
    adminId: MEMBER_IDS.admin,
    fromRating: proposedRating,
    toRating: 5,
    reason: SAMPLE_MOVE_REASON,
    movedAt: cycle.updatedAt,
  } as const;
  return {
    ...address,
    reviewerId,
    proposedRating,
    rating: isMoved ? 5 : proposedRating,
    moves: isMoved ? [move] : [],
    updatedAt: cycle.updatedAt,
  };
}

function createRelease(address: SubjectAddress, { reviewerId, rating }: OverallRating): Release {
  const isAcknowledged = address.subjectId !== MEMBER_IDS.employee && rating !== 3;
  return {
    ...address,
    releasedById: reviewerId,
    releasedAt: getPastDate(3).getTime(),
    summary: rating > 3 ? SAMPLE_SUMMARY : SAMPLE_LOW_RATING_SUMMARY,
    overallRating: rating,
    acknowledgement: isAcknowledged ? 'given' : 'requested',
    acknowledgedAt: isAcknowledged ? getPastDate(2).getTime() : null,
    comment: isAcknowledged && rating === 4 ? SAMPLE_COMMENT : '',
  };
}

function createSubjectDocuments(
  cycle: Cycle,
  members: Member[],
  subject: Member,
  seed: number,
): DocumentsByCollection {
  const address = {
    id: getSubjectDocumentId(cycle.id, subject.id),
    orgId: cycle.orgId,
    cycleId: cycle.id,
    subjectId: subject.id,
  };
  const managers = members.filter(({ id }) => id === subject.managerId);
  const peers = members.filter(({ id, managerId }) => id !== subject.id && managerId === subject.managerId);
  const reports = members.filter(({ managerId }) => managerId === subject.id);
  const named = [
    ...createReviews(cycle, subject, 'self', [subject], seed + 1),
    ...createReviews(cycle, subject, 'manager', managers, seed),
  ];
  const pools = [
    createReviews(cycle, subject, 'peer', peers.slice(0, MIN_POOL_SIZE), seed + 2),
    createReviews(cycle, subject, 'upward', reports, seed + 4),
  ];
  const ratings = managers.map(({ id }) => createRating(cycle, address, id, seed));
  const isShared = cycle.resultsStage === 'sharing' && !UNSHARED_IDS.includes(subject.id);
  const toAssignment = ({ answers, ...fields }: ReviewAnswers): { id: string; status: string } => ({
    ...fields,
    status: 'submitted',
  });

  return {
    assignments: named.map(toAssignment),
    reviewAnswers: named,
    pooledAssignments: pools.flat().map((review) => ({
      ...toAssignment(review),
      chosenById: review.kind === 'peer' ? subject.managerId : null,
      withdrawal: null,
    })),
    pooledAnswers: pools.flat(),
    reviewPools: pools
      .filter((reviews) => reviews.length >= MIN_POOL_SIZE)
      .map((reviews) => ({
        ...address,
        id: `${address.id}_${reviews[0]?.kind}_0`,
        kind: reviews[0]?.kind,
        ...buildPoolParts(
          cycle.questions,
          reviews.map(({ answers }) => answers),
        )[0],
      })),
    overallRatings: ratings,
    ...(isShared
      ? { resultReleases: ratings.map((rating) => createRelease(address, rating)) }
      : { pendingReleases: [{ ...address, managerId: subject.managerId } as PendingRelease] }),
  };
}

export async function seedFeature({ firestore, orgId, members }: SeededCompany): Promise<void> {
  const participants = members.filter(({ status }) => status === 'active');
  const cycles = [
    createCycle(orgId, 'sharing', 'Mid-year 360', 30),
    createCycle(orgId, 'calibrating', 'Year-end 360', 3),
  ];
  const documents = cycles.flatMap((cycle) =>
    participants.map((subject, index) => createSubjectDocuments(cycle, participants, subject, index)),
  );
  const participantIds = participants.map(({ id }) => id);
  // Both cycles have the same reviewers.
  const pooledReviewCount =
    documents.flatMap(({ pooledAnswers = [] }) => pooledAnswers).length / cycles.length;

  await Promise.all([
    writeDocuments(firestore, 'cycles', cycles),
    writeDocuments(
      firestore,
      'cycleParticipants',
      cycles.map(({ id }) => ({ id, orgId, participantIds, removedIds: [] })),
    ),
    writeDocuments(
      firestore,
      'pooledTallies',
      cycles.map(({ id }) => ({ id, orgId, submittedCount: pooledReviewCount })),
    ),
    ...[...new Set(documents.flatMap(Object.keys))].map((name) =>
      writeDocuments(
        firestore,
        name,
        documents.flatMap((item) => item[name] ?? []),
      ),
    ),
  ]);
}
