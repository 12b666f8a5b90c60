import { doc, limit, orderBy, where } from 'firebase/firestore';

import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import {
  assignmentSchema,
  reviewAnswersSchema,
  type Assignment,
  type ReviewAnswers,
} from '@/domain/reviews/assignment';
import { getReviewCollections, pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey, createReportCacheKey } from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export function createCycleQuery({ firestore }: MemberContext, cycleId: string): LiveQuery<Cycle> {
  return {
    cacheKey: createMemberCacheKey(`launched-cycle/${cycleId}`),
    schema: cycleSchema,
    source: doc(firestore, 'cycles', cycleId),
  };
}

/** The member's own assignments, submitted ones last. `cycleIds` must not be empty. */
export function createReviewerAssignmentsQuery(
  context: MemberContext,
  cycleIds: readonly string[],
  isPooled = false,
): LiveQuery<Assignment> {
  const collection = getReviewCollections(isPooled).assignments;
  return {
    cacheKey: createMemberCacheKey(`reviewer-${collection}/${[...cycleIds].sort().join()}`),
    schema: isPooled ? pooledAssignmentSchema : assignmentSchema,
    source: queryOrganisation(
      context,
      collection,
      where('reviewerId', '==', context.memberId),
      where('cycleId', 'in', cycleIds),
      orderBy('submittedAt'),
    ),
  };
}

export function createAssignmentQuery(
  { firestore }: MemberContext,
  assignmentId: string,
  isPooled: boolean,
): LiveQuery<Assignment> {
  const collection = getReviewCollections(isPooled).assignments;
  return {
    cacheKey: createMemberCacheKey(`${collection}/${assignmentId}`),
    schema: isPooled ? pooledAssignmentSchema : assignmentSchema,
    source: doc(firestore, collection, assignmentId),
  };
}

/** The answers that the member submitted. */
export function createOwnAnswersQuery(
  { firestore }: MemberContext,
  assignmentId: string,
  isPooled: boolean,
): LiveQuery<ReviewAnswers> {
  return {
    cacheKey: createMemberCacheKey(`own-answers/${assignmentId}`),
    schema: reviewAnswersSchema,
    source: doc(firestore, getReviewCollections(isPooled).answers, assignmentId),
  };
}

/** The newest review about a report in `cycleIds`, which must not be empty. */
export function createLatestReportReviewQuery(
  context: MemberContext,
  reportId: string,
  cycleIds: readonly string[],
): LiveQuery<ReviewAnswers> {
  return {
    cacheKey: createReportCacheKey(reportId, `latest-review/${cycleIds.join()}`),
    schema: reviewAnswersSchema,
    source: queryOrganisation(
      context,
      'reviewAnswers',
      where('subjectId', '==', reportId),
      where('cycleId', 'in', cycleIds),
      orderBy('submittedAt', 'desc'),
      limit(1),
    ),
  };
}
