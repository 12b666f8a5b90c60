import { getCountFromServer, limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import type * as z from 'zod/mini';

import { overallRatingSchema, type OverallRating } from '@/domain/calibration/overall-rating';
import { MAX_IN_FILTER_SIZE } from '@/domain/collections/split-into-batches';
import { cycleSchema, MAX_OPEN_CYCLE_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { reviewPoolSchema, type ReviewPool } from '@/domain/results/review-pool';
import {
  assignmentSchema,
  reviewAnswersSchema,
  type Assignment,
  type ReviewAnswers,
} from '@/domain/reviews/assignment';
import { pooledAssignmentSchema, type PooledAssignment } from '@/domain/reviews/pooled-assignment';
import type { ReaderRelation } from '@/domain/reviews/review-visibility';
import {
  pendingReleaseSchema,
  releaseSchema,
  type PendingRelease,
  type Release,
} from '@/domain/sharing/release';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import {
  createAdminCacheKey,
  createManagerCacheKey,
  createMemberCacheKey,
  createReportCacheKey,
} from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type Identified, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

const LATEST_RATING_COUNT = 20;

export interface SubjectAddress {
  cycleId: string;
  subjectId: string;
  /** Why the member may read about the subject, which decides when the stored copy is dropped. */
  relation: Exclude<ReaderRelation, 'colleague'>;
}

export interface SharingCounts {
  pendingCount: number;
  sharedCount: number;
  acknowledgedCount: number;
}

/** A list query, because the rules deny reading a document that does not exist yet. */
function createSubjectQuery<Item extends Identified>(
  context: MemberContext,
  collection: string,
  schema: z.ZodMiniType<Item>,
  { cycleId, subjectId, relation }: SubjectAddress,
  filters: Record<string, string | boolean> = {},
): LiveQuery<Item> {
  const name = [collection, cycleId, subjectId, ...Object.keys(filters)].join('/');
  const cacheKeys = {
    subject: createMemberCacheKey(name),
    manager: createReportCacheKey(subjectId, name),
    admin: createAdminCacheKey(name),
  };
  return {
    cacheKey: cacheKeys[relation],
    schema,
    source: queryOrganisation(
      context,
      collection,
      ...Object.entries({ cycleId, subjectId, ...filters }).map(([field, value]) =>
        where(field, '==', value),
      ),
    ),
  };
}

export function createNamedReviewsQuery(
  context: MemberContext,
  address: SubjectAddress,
): LiveQuery<ReviewAnswers> {
  return createSubjectQuery(context, 'reviewAnswers', reviewAnswersSchema, address);
}

/** The member's own pooled assignments about the subject. */
export function createPoolMembershipQuery(
  context: MemberContext,
  address: SubjectAddress,
): LiveQuery<PooledAssignment> {
  return createSubjectQuery(context, 'pooledAssignments', pooledAssignmentSchema, address, {
    reviewerId: context.memberId,
  });
}

export function createPoolsQuery(
  context: MemberContext,
  address: SubjectAddress,
  includesMinimumPools: boolean,
): LiveQuery<ReviewPool> {
  const filters = includesMinimumPools ? undefined : { hasMinimumSize: false };
  return createSubjectQuery(context, 'reviewPools', reviewPoolSchema, address, filters);
}

export function createOverallRatingQuery(
  context: MemberContext,
  address: SubjectAddress,
): LiveQuery<OverallRating> {
  return createSubjectQuery(context, 'overallRatings', overallRatingSchema, address);
}

export function createReleaseQuery(context: MemberContext, address: SubjectAddress): LiveQuery<Release> {
  return createSubjectQuery(context, 'resultReleases', releaseSchema, address);
}

export function createPendingReleaseQuery(
  context: MemberContext,
  address: SubjectAddress,
): LiveQuery<PendingRelease> {
  return createSubjectQuery(context, 'pendingReleases', pendingReleaseSchema, address);
}

/** One of the results that the member has to share, from the first cycle after `afterCycleId` that has any. */
export function createSharingTaskQuery(
  context: MemberContext,
  afterCycleId: string,
  subjectIds?: readonly string[],
): LiveQuery<PendingRelease> {
  const filters = subjectIds ? [where('subjectId', 'in', subjectIds.slice(0, MAX_IN_FILTER_SIZE))] : [];
  return {
    cacheKey: createManagerCacheKey(`sharing-task/${afterCycleId}/${subjectIds?.join() ?? ''}`),
    schema: pendingReleaseSchema,
    source: queryOrganisation(
      context,
      'pendingReleases',
      where('managerId', '==', context.memberId),
      ...filters,
      where('cycleId', '>', afterCycleId),
      orderBy('cycleId'),
      limit(1),
    ),
  };
}

export function createTeamPendingReleasesQuery(
  context: MemberContext,
  cycleId: string,
): LiveQuery<PendingRelease> {
  return {
    cacheKey: createManagerCacheKey(`pending-releases/${cycleId}`),
    schema: pendingReleaseSchema,
    source: queryOrganisation(
      context,
      'pendingReleases',
      where('cycleId', '==', cycleId),
      where('managerId', '==', context.memberId),
    ),
  };
}

export function createUnacknowledgedReleasesQuery(context: MemberContext): LiveQuery<Release> {
  return {
    cacheKey: createMemberCacheKey('unacknowledged-releases'),
    schema: releaseSchema,
    source: queryOrganisation(
      context,
      'resultReleases',
      where('subjectId', '==', context.memberId),
      where('acknowledgement', '==', 'requested'),
      limit(HOME_READ_LIMITS.unacknowledgedReleases),
    ),
  };
}

// The remaining queries are for admins.

/** Ordered so that one manager's reports are adjacent. */
export function createCyclePendingReleasesQuery(
  context: MemberContext,
  cycleId: string,
): LiveQuery<PendingRelease> {
  return {
    cacheKey: createAdminCacheKey(`pending-releases/${cycleId}`),
    schema: pendingReleaseSchema,
    source: queryOrganisation(
      context,
      'pendingReleases',
      where('cycleId', '==', cycleId),
      orderBy('managerId'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createCycleReleasesQuery(
  context: MemberContext,
  cycleId: string,
  acknowledgement: Release['acknowledgement'],
): LiveQuery<Release> {
  return {
    cacheKey: createAdminCacheKey(`releases/${cycleId}/${acknowledgement}`),
    schema: releaseSchema,
    source: queryOrganisation(
      context,
      'resultReleases',
      where('cycleId', '==', cycleId),
      where('acknowledgement', '==', acknowledgement),
      orderBy('releasedAt', 'desc'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

/** The ratings that changed last, other than the member's own. */
export function createLatestRatingsQuery(context: MemberContext, cycleId: string): LiveQuery<OverallRating> {
  return {
    cacheKey: createAdminCacheKey(`latest-ratings/${cycleId}`),
    schema: overallRatingSchema,
    source: queryOrganisation(
      context,
      'overallRatings',
      where('cycleId', '==', cycleId),
      where('subjectId', '!=', context.memberId),
      orderBy('updatedAt', 'desc'),
      limit(LATEST_RATING_COUNT),
    ),
  };
}

export function createAllOpenCyclesQuery(context: MemberContext): LiveQuery<Cycle> {
  return {
    cacheKey: createAdminCacheKey('open-cycles'),
    schema: cycleSchema,
    source: queryOrganisation(
      context,
      'cycles',
      where('status', '==', 'open'),
      orderBy('dueDate'),
      limit(MAX_OPEN_CYCLE_COUNT),
    ),
  };
}

/** A reviewer's named assignments in `cycleIds`, which must not be empty. */
export function createNamedAssignmentsQuery(
  context: MemberContext,
  reviewerId: string,
  cycleIds: readonly string[],
): LiveQuery<Assignment> {
  return {
    cacheKey: createAdminCacheKey(`named-assignments/${reviewerId}/${cycleIds.join()}`),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('reviewerId', '==', reviewerId),
      where('cycleId', 'in', cycleIds),
    ),
  };
}

export async function fetchSharingCounts(context: MemberContext, cycleId: string): Promise<SharingCounts> {
  async function countDocuments(collection: string, ...filters: QueryConstraint[]): Promise<number> {
    const source = queryOrganisation(context, collection, where('cycleId', '==', cycleId), ...filters);
    return (await getCountFromServer(source)).data().count;
  }
  const [pendingCount, sharedCount, acknowledgedCount] = await Promise.all([
    countDocuments('pendingReleases'),
    countDocuments('resultReleases'),
    countDocuments('resultReleases', where('acknowledgement', '==', 'given')),
  ]);
  return { pendingCount, sharedCount, acknowledgedCount };
}
