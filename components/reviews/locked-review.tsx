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
import { formatTimestamp } from '@/domain/dates/format-date';
import { getFirstName } from '@/domain/directory/directory-member';
import { areAnswersEqual } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, type Answers } from '@/domain/reviews/assignment';
import { useNow } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import type { Review } from '@/hooks/reviews/use-review';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';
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
  const nextTask = useReviewTasks().tasks.find(({ id }) => id !== assignment.id);
  const isSubmitted = submittedAnswers !== undefined || assignment.status === 'submitted';
  const stored = useLiveDocument(isSubmitted ? createOwnAnswersQuery(session, assignment.id) : null);
  const answers = stored.document?.answers ?? submittedAnswers;
  const isDraftSubmitted = !!draft && !!answers && areAnswersEqual(draft.answers, answers);

  // A submit whose response was lost leaves its draft behind.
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
        nextTask && (
          <Button label="Next review" icon="arrow-forward" onPress={() => router.replace(nextTask.href)} />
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
      {answers && <ReadOnlyAnswers questions={cycle.questions} answers={answers} />}
      {isSubmitted && !answers && (
        <LiveStatusView status={stored.status} onRetry={stored.refresh} skeleton={<CardSkeleton />} />
      )}
      {!isSubmitted && !draft && <ReadOnlyAnswers questions={cycle.questions} answers={{}} />}
      {draft && !isDraftSubmitted && (!isSubmitted || answers) && <StoredDraft draft={draft} />}
    </Screen>
  );
}
