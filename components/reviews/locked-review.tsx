import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { getQuestionsForKind } from '@/domain/cycles/cycle';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getFirstName } from '@/domain/directory/directory-member';
import { areAnswersEqual } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, type Answers } from '@/domain/reviews/assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import { useNow } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import type { Review } from '@/hooks/reviews/use-review';
import { useOpenReviews } from '@/hooks/reviews/use-open-reviews';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';
import { createOwnAnswersQuery } from '@/lib/reviews/review-queries';

import { ReadOnlyAnswers } from './question-card';
import { ReviewHeader } from './review-header';
import { StatusBadge } from './status-badge';
import { StoredDraft } from './stored-draft';

interface LockedReviewProps {
  review: Review;
  /** The answers that this screen has just submitted. */
  submittedAnswers: Answers | undefined;
}

export function LockedReview({
  review: { assignment, cycle },
  submittedAnswers,
}: LockedReviewProps): ReactElement {
  const session = useSession();
  const subject = useMember(assignment.subjectId);
  const draft = useStoredValue(getReviewDraftKey(assignment.id));
  const now = useNow();
  const nextAssignment = useOpenReviews()
    .groups.flatMap(({ assignments }) => assignments)
    .find(({ id, status }) => id !== assignment.id && status !== 'submitted');
  const form = {
    questions: getQuestionsForKind(cycle.questions, assignment.kind),
    ratingLabels: cycle.settings.ratingLabels,
  };
  const isPooled = isPooledKind(assignment.kind, cycle.settings);
  const isSubmitted = submittedAnswers !== undefined || assignment.status === 'submitted';
  const stored = useLiveDocument(
    isSubmitted ? createOwnAnswersQuery(session, assignment.id, isPooled) : null,
  );
  const answers = stored.document?.answers ?? submittedAnswers;
  const isDraftSubmitted = !!draft && !!answers && areAnswersEqual(draft.answers, answers);

  // The draft still exists if the submit's response was lost.
  useEffect(() => {
    if (!isDraftSubmitted) return;
    session.storage.remove(getReviewDraftKey(assignment.id)).catch(session.crashReporter.reportError);
  }, [isDraftSubmitted, session, assignment.id]);

  return (
    <Screen
      title={ASSIGNMENT_KIND_LABELS[assignment.kind]}
      subtitle={cycle.name}
      footer={
        submittedAnswers &&
        nextAssignment && (
          <Button
            label="Next review"
            icon="arrow-forward"
            onPress={() => router.replace(`/reviews/${nextAssignment.id}`)}
          />
        )
      }
    >
      <ReviewHeader
        subject={subject}
        badge={<StatusBadge status={isSubmitted ? 'submitted' : 'locked'} />}
        caption={isSubmitted ? formatTimestamp(assignment.submittedAt ?? now, now) : 'Cycle closed'}
      >
        <Notice
          inline
          icon="lock"
          message={
            isSubmitted
              ? 'A submitted review can’t be changed.'
              : 'The cycle closed before this review was submitted, so it’s read-only.'
          }
        />
        {isSubmitted && isPooled && (
          <Notice
            inline
            icon="visibility-off"
            message="Only you can see that you’ve submitted it, and which answers are yours."
          />
        )}
      </ReviewHeader>
      {subject.managerId === session.memberId && (
        <ListGroup>
          <ListRow
            icon="fact-check"
            iconTone="success"
            title={`All reviews of ${getFirstName(subject)}`}
            subtitle="Self, manager and peers together"
            onPress={() => router.navigate(`/reviews/results/${cycle.id}/${subject.id}`)}
          />
        </ListGroup>
      )}
      {answers && <ReadOnlyAnswers {...form} answers={answers} />}
      {isSubmitted && !answers && (
        <LiveStatusView status={stored.status} onRetry={stored.refresh} skeleton={<CardSkeleton />} />
      )}
      {!isSubmitted && !draft && <ReadOnlyAnswers {...form} answers={{}} />}
      {draft && !isDraftSubmitted && (!isSubmitted || answers) && <StoredDraft draft={draft} />}
    </Screen>
  );
}
