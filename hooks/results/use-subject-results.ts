import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { OverallRating } from '@/domain/calibration/overall-rating';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { createSubjectReport, type SubjectReport } from '@/domain/results/subject-report';
import { isPoolMembership } from '@/domain/reviews/pooled-assignment';
import {
  areResultsReleased,
  canReadReview,
  getReaderRelation,
  type ReaderRelation,
  type ReviewContent,
} from '@/domain/reviews/review-visibility';
import { hasReleases, type Release } from '@/domain/sharing/release';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument, useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import {
  createNamedReviewsQuery,
  createOverallRatingQuery,
  createPendingReleaseQuery,
  createPoolMembershipQuery,
  createPoolsQuery,
  createReleaseQuery,
  type SubjectAddress,
} from '@/lib/results/result-queries';

export interface ReleaseState {
  status: LiveQueryStatus;
  relation: ReaderRelation;
  release: Release | undefined;
  /** The subject took part, and a manager or an admin has yet to share their results. */
  isPending: boolean;
  refresh(): Promise<unknown>;
}

export interface SubjectResultsState extends ReleaseState {
  /** False when the member may not read the reviews, or not yet. */
  canRead: boolean;
  report: SubjectReport;
  /** The member was asked for a pooled review of the subject, so `report` leaves out the smallest pools. */
  isPoolMember: boolean;
  /** With its history. The subject never has it. */
  overallRating: OverallRating | undefined;
}

function combineStatuses(results: readonly { status: LiveQueryStatus }[]): LiveQueryStatus {
  return results.find(({ status }) => status !== 'ready')?.status ?? 'ready';
}

function toAddress(cycle: Cycle, subjectId: string, relation: ReaderRelation): SubjectAddress | null {
  return relation === 'colleague' ? null : { cycleId: cycle.id, subjectId, relation };
}

export function useReleaseState(cycle: Cycle, subjectId: string): ReleaseState {
  const session = useSession();
  const relation = getReaderRelation(useCurrentMember(), useMember(subjectId));
  const address =
    cycle.status === 'closed' && hasReleases(cycle.settings) && toAddress(cycle, subjectId, relation);
  const release = useLiveDocument(address ? createReleaseQuery(session, address) : null);
  const pending = useLiveDocument(
    address && cycle.settings.release === 'by_manager' ? createPendingReleaseQuery(session, address) : null,
  );

  return {
    status: combineStatuses([release, pending]),
    relation,
    release: release.document,
    isPending: pending.document !== undefined && release.document === undefined,
    refresh: () => Promise.all([release.refresh(), pending.refresh()]),
  };
}

/** Listens only to what `canReadReview` lets the member read about the subject. */
export function useSubjectResults(cycle: Cycle, subjectId: string): SubjectResultsState {
  const session = useSession();
  const releaseState = useReleaseState(cycle, subjectId);
  const { relation, release } = releaseState;
  const isReleased = areResultsReleased(cycle, release !== undefined);
  const getAddress = (content: ReviewContent): SubjectAddress | null =>
    canReadReview(content, { relation, isReleased, isAuthor: false })
      ? toAddress(cycle, subjectId, relation)
      : null;

  const reviewsAddress = getAddress('named_answers');
  const poolsAddress = cycle.status === 'closed' && hasPools(cycle.settings) ? getAddress('pool') : null;
  const ratingAddress = cycle.settings.hasOverallRating ? getAddress('overall_rating') : null;
  const reviews = useLiveQuery(reviewsAddress && createNamedReviewsQuery(session, reviewsAddress));
  const memberships = useLiveQuery(
    poolsAddress && relation !== 'subject' ? createPoolMembershipQuery(session, poolsAddress) : null,
  );
  const isPoolMember = memberships.items.some(isPoolMembership);
  const includesMinimumPools = canReadReview('minimum_pool', {
    relation,
    isReleased,
    isAuthor: false,
    isPoolMember,
  });
  const pools = useLiveQuery(
    poolsAddress && memberships.status === 'ready'
      ? createPoolsQuery(session, poolsAddress, includesMinimumPools)
      : null,
  );
  const rating = useLiveDocument(ratingAddress && createOverallRatingQuery(session, ratingAddress));
  const results = [releaseState, reviews, memberships, pools, rating];

  return {
    ...releaseState,
    status: combineStatuses(results),
    canRead: reviewsAddress !== null,
    report: createSubjectReport(cycle, reviews.items, pools.items),
    isPoolMember,
    overallRating: rating.document,
    refresh: () => Promise.all(results.map((result) => result.refresh())),
  };
}
