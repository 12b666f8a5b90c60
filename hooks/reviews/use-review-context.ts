import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Feedback } from '@/domain/feedback/feedback';
import { useClosedCycles } from '@/hooks/cycles/use-member-cycles';
import { useLiveDocument, useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import {
  createGivenFeedbackQuery,
  createReceivedFeedbackQuery,
  createReportFeedbackQuery,
  NO_FEEDBACK_FILTER,
} from '@/lib/feedback/feedback-queries';
import { createLatestReportReviewQuery } from '@/lib/reviews/review-queries';

type LastCycleResult = Pick<LiveQueryResult<Cycle>, 'status' | 'refresh'> & { cycle: Cycle | undefined };

/** The feedback to `subject` that the member received, wrote, or may read as their manager. Newest first. */
export function useReadableFeedback(subject: DirectoryMember): LiveQueryResult<Feedback> {
  const session = useSession();
  const own = useLiveQuery(
    subject.id === session.memberId
      ? createReceivedFeedbackQuery(session, NO_FEEDBACK_FILTER)
      : createGivenFeedbackQuery(session, { tone: null, personId: subject.id }),
  );
  const shared = useLiveQuery(
    subject.managerId === session.memberId ? createReportFeedbackQuery(session, subject.id, null) : null,
  );
  const feedbackById = new Map([...own.items, ...shared.items].map((feedback) => [feedback.id, feedback]));

  return {
    status: own.status === 'ready' ? shared.status : own.status,
    items: [...feedbackById.values()].sort((first, second) => second.createdAt - first.createdAt),
    isSynced: own.isSynced && shared.isSynced,
    hasMore: own.hasMore || shared.hasMore,
    loadMore() {
      own.loadMore();
      shared.loadMore();
    },
    async refresh() {
      await Promise.all([own.refresh(), shared.refresh()]);
    },
  };
}

/** The most recent closed cycle in which the report was reviewed. */
export function useLastCycle(reportId: string): LastCycleResult {
  const session = useSession();
  const cycles = useClosedCycles();
  const cycleIds = cycles.items.map(({ id }) => id);
  const review = useLiveDocument(
    cycleIds.length > 0 ? createLatestReportReviewQuery(session, reportId, cycleIds) : null,
  );

  return {
    status: cycles.status === 'ready' ? review.status : cycles.status,
    cycle: cycles.items.find(({ id }) => id === review.document?.cycleId),
    async refresh() {
      await Promise.all([cycles.refresh(), review.refresh()]);
    },
  };
}
