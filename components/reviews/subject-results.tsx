import type { ReactElement, ReactNode } from 'react';

import { RatingCard } from '@/components/calibration/rating-card';
import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { PoolMemberNotice } from '@/components/results/pool-member-notice';
import { ResultsReport } from '@/components/results/results-report';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { CardSkeleton } from '@/components/ui/skeleton';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName } from '@/domain/directory/directory-member';
import { isReportEmpty } from '@/domain/results/subject-report';
import { getMoveDraftKey } from '@/hooks/calibration/use-move-rating-form';
import { useMember } from '@/hooks/directory/use-directory';
import { useSubjectResults, type SubjectResultsState } from '@/hooks/results/use-subject-results';

interface SubjectResultsProps {
  cycle: Cycle;
  subjectId: string;
  /** In a sheet nothing opens another page or sheet, because this one would cover it. */
  isInSheet?: boolean;
  /** Follows the summary. */
  children?: ReactNode;
}

function WithheldResults({ cycle, results }: { cycle: Cycle; results: SubjectResultsState }): ReactElement {
  if (results.relation !== 'subject') {
    return (
      <EmptyState
        icon="lock"
        tone="neutral"
        title="These reviews are private"
        message="Only the person, their manager and admins can read them."
      />
    );
  }
  if (cycle.status === 'closed' && cycle.resultsStage !== 'preparing' && !results.isPending) {
    return (
      <EmptyState
        icon="rate-review"
        tone="neutral"
        title="No results for you"
        message="You weren’t reviewed in this cycle."
      />
    );
  }
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title="Your results aren’t out yet"
      message={
        cycle.settings.release === 'at_close'
          ? 'You can read your reviews once the cycle closes.'
          : 'Your manager or an admin will share them with you. We’ll let you know.'
      }
    />
  );
}

/** What the member may read about one subject. */
export function SubjectResults({
  cycle,
  subjectId,
  isInSheet = false,
  children,
}: SubjectResultsProps): ReactElement {
  const results = useSubjectResults(cycle, subjectId);
  const { status, relation, canRead, report, release, overallRating, isPending, refresh } = results;
  const subject = useMember(subjectId);
  const isOwn = relation === 'subject';

  if (status !== 'ready')
    return <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />;
  if (!canRead) return <WithheldResults cycle={cycle} results={results} />;

  const hasRatingCard =
    !isOwn && cycle.settings.hasOverallRating && (overallRating !== undefined || isPending);
  return (
    <>
      {cycle.status === 'closed' && cycle.resultsStage === 'preparing' && (
        <Notice
          icon="hourglass-top"
          message="The cycle has just closed, and its results are still being prepared."
        />
      )}
      {release && !isInSheet && (
        <UnsentTextCard
          draftKey={getMoveDraftKey(cycle.id, subjectId)}
          selectText={({ reason }) => reason}
          savedText={overallRating?.moves.at(-1)?.reason}
          message="These results were shared before you saved your change to the rating."
        />
      )}
      {hasRatingCard && (
        <RatingCard
          cycle={cycle}
          subject={subject}
          overallRating={overallRating}
          isReleased={release !== undefined}
          isMovable={isPending && !isInSheet}
        />
      )}
      <ResultsReport
        cycle={cycle}
        report={report}
        shared={release && hasRatingCard ? { ...release, overallRating: null } : release}
        subjectName={isOwn ? null : getFirstName(subject)}
        hasLinks={!isInSheet}
      >
        {children}
        {results.isPoolMember && <PoolMemberNotice subjectName={getFirstName(subject)} />}
        {isReportEmpty(report) && (
          <EmptyState
            icon="rate-review"
            tone="neutral"
            title={cycle.status === 'closed' ? 'No reviews in this cycle' : 'No reviews yet'}
            message={`Submitted reviews about ${isOwn ? 'you' : 'this person'} appear here.`}
          />
        )}
      </ResultsReport>
    </>
  );
}
