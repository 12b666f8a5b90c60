import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { ASSIGNMENT_KIND_LABELS, type Answers } from '@/domain/reviews/assignment';
import { useMember } from '@/hooks/directory/use-directory';
import { useReview } from '@/hooks/reviews/use-review';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { getReviewDraftKey, type ReviewDraft } from '@/lib/reviews/review-draft';

import { LockedReview } from './locked-review';
import { ReviewForm } from './review-form';
import { ReviewHeader } from './review-header';
import { StoredDraft } from './stored-draft';

function UnassignedDraft({ draft, isConfirmed }: { draft: ReviewDraft; isConfirmed: boolean }): ReactElement {
  const subject = useMember(draft.subjectId);
  const message = isConfirmed
    ? 'This review is no longer assigned to you.'
    : 'We can’t reach this review just now, so you can’t change it.';

  return (
    <Screen title={ASSIGNMENT_KIND_LABELS[draft.kind]} subtitle={draft.cycleName}>
      <ReviewHeader subject={subject} caption="Unsent draft" />
      <Notice icon="lock" tone="warning" message={message} />
      <StoredDraft draft={draft} />
    </Screen>
  );
}

interface MissingReviewProps {
  assignmentId: string;
  status: LiveQueryStatus;
  onRetry: () => unknown;
}

function MissingReview({ assignmentId, status, onRetry }: MissingReviewProps): ReactElement {
  const draft = useStoredValue(getReviewDraftKey(assignmentId));
  if (draft && status !== 'loading') {
    return <UnassignedDraft draft={draft} isConfirmed={status !== 'unavailable'} />;
  }
  return (
    <Screen title="Review">
      <LiveStatusView status={status} onRetry={onRetry} skeleton={<CardSkeleton />} />
    </Screen>
  );
}

// It does not subscribe to the draft, which changes on every keystroke in the form.
export function ReviewScreen(): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const { status, review, refresh } = useReview(assignmentId);
  // Locks the form between the server's response and the listener's update.
  const [submittedAnswers, setSubmittedAnswers] = useState<Answers>();

  if (!review) return <MissingReview assignmentId={assignmentId} status={status} onRetry={refresh} />;

  const isEditable =
    !submittedAnswers && review.assignment.status !== 'submitted' && review.cycle.status === 'open';
  return isEditable ? (
    <ReviewForm key={assignmentId} review={review} onSubmitted={setSubmittedAnswers} />
  ) : (
    <LockedReview review={review} submittedAnswers={submittedAnswers} />
  );
}
