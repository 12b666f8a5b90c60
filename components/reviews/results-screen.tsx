import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberStrip } from '@/components/directory/member-strip';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { getFirstName } from '@/domain/directory/directory-member';
import { compareByKind } from '@/domain/reviews/assignment';
import { useMember, useReports } from '@/hooks/directory/use-directory';
import { useLiveDocument, useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createCycleQuery, createReviewerAssignmentsQuery } from '@/lib/reviews/review-queries';

import { AssignmentRow } from './assignment-row';
import { ReviewHeader } from './review-header';
import { SubjectResults } from './subject-results';

function TeamResults({ cycleId }: { cycleId: string }): ReactElement | null {
  const reports = useReports(useSession().memberId);
  if (reports.length === 0) return null;

  return (
    <>
      <SectionHeader compact title="Your team’s results" />
      <MemberStrip
        members={reports}
        onSelect={({ id }) => router.navigate(`/reviews/results/${cycleId}/${id}`)}
      />
    </>
  );
}

function AssignedReviews({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { items: assignments } = useLiveQuery(createReviewerAssignmentsQuery(useSession(), [cycle.id]));
  if (assignments.length === 0) return null;

  return (
    <>
      <SectionHeader title="Reviews assigned to you" />
      <ListGroup>
        {[...assignments].sort(compareByKind).map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} cycle={cycle} />
        ))}
      </ListGroup>
    </>
  );
}

/** The member's own results or, with `subjectId`, those of a report. */
export function ResultsScreen(): ReactElement {
  const session = useSession();
  const { cycleId, subjectId = session.memberId } = useLocalSearchParams<{
    cycleId: string;
    subjectId?: string;
  }>();
  const { status, document: cycle, refresh } = useLiveDocument(createCycleQuery(session, cycleId));
  const subject = useMember(subjectId);
  const isOwn = subjectId === session.memberId;
  const readers = isOwn ? 'you, your manager' : `${getFirstName(subject)}, their manager`;

  return (
    <Screen title={isOwn ? 'Your results' : 'Results'} subtitle={cycle?.name}>
      {cycle ? (
        <>
          {isOwn && <TeamResults cycleId={cycle.id} />}
          <ReviewHeader subject={subject} caption={formatCycleDates(cycle)}>
            <Notice
              inline
              icon="lock"
              message={`Only ${readers} and admins can read these. Each reviewer can read their own.`}
            />
          </ReviewHeader>
          <SubjectResults cycle={cycle} subjectId={subjectId} />
          {isOwn && <AssignedReviews cycle={cycle} />}
        </>
      ) : (
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />
      )}
    </Screen>
  );
}
