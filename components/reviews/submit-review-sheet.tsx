import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToAgendaLauncher } from '@/components/one-on-ones/add-to-agenda-buttons';
import { LowRatingHint } from '@/components/timeline/low-rating-hint';
import { Badge } from '@/components/ui/badge';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createPair, isCurrentPair } from '@/domain/one-on-ones/pair';
import { getRatingLabel, isAnswered } from '@/domain/reviews/answers';
import { formatCount } from '@/domain/text/format-count';
import { hasLowRating } from '@/domain/timeline/low-rating';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';
import { countDraftAnswers } from '@/hooks/reviews/use-review-form';
import type { ReviewDraft } from '@/lib/reviews/review-draft';

interface SubmitReviewSheetProps {
  visible: boolean;
  review: Review;
  draft: ReviewDraft;
  /** The sentence that says who will read the review. */
  readers: string;
  loading: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

// The report reads the agenda, so the suggested item does not mention a rating.
const SUGGESTED_AGENDA_TEXT = 'How things are going, and what could go better';

function RatingLine({
  prompt,
  rating,
  labels,
}: {
  prompt: string;
  rating: number;
  labels: string[] | null;
}): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant="subhead" userContent style={styles.prompt}>
        {prompt}
      </Text>
      <Badge label={`${rating} · ${getRatingLabel(rating, labels)}`} tone="brand" style={styles.badge} />
    </View>
  );
}

function AnswerSummary({ questions, answers, overallRating, ratingLabels }: ReviewDraft): ReactElement {
  const blankQuestions = questions.filter(({ id }) => !isAnswered(answers[id]));

  return (
    <>
      {questions.map(({ id, prompt }) => {
        const answer = answers[id];
        return (
          typeof answer === 'number' && (
            <RatingLine key={id} prompt={prompt} rating={answer} labels={ratingLabels} />
          )
        );
      })}
      {overallRating !== null && (
        <RatingLine prompt="Overall rating" rating={overallRating} labels={ratingLabels} />
      )}
      {blankQuestions.length > 0 && (
        <Notice
          tone="warning"
          icon="edit-off"
          title={`${formatCount(blankQuestions.length, 'answer')} left blank`}
          message={blankQuestions.map(({ prompt }) => `“${prompt}”`).join('\n')}
        />
      )}
    </>
  );
}

/** A submit is irreversible, so its confirmation shows what is about to be sent. */
export function SubmitReviewSheet({
  review,
  draft,
  readers,
  ...sheetProps
}: SubmitReviewSheetProps): ReactElement {
  const { assignment, cycle } = review;
  const reviewer = useMember(assignment.reviewerId);
  const subject = useMember(assignment.subjectId);
  const isAgendaRequestedRef = useRef(false);
  const isBlank = countDraftAnswers(draft) === 0;
  const isLowManagerRating =
    assignment.kind === 'manager' &&
    isCurrentPair(reviewer, subject) &&
    hasLowRating(draft.answers, draft.overallRating);

  function requestAgendaSheet(): void {
    isAgendaRequestedRef.current = true;
    sheetProps.onClose();
  }

  return (
    <AddToAgendaLauncher
      pair={createPair(reviewer.id, subject.id)}
      source={{ id: assignment.id, text: SUGGESTED_AGENDA_TEXT }}
      renderControl={(openAgendaSheet) => (
        <ConfirmSheet
          {...sheetProps}
          title={isBlank ? 'Submit a blank review?' : 'Submit this review?'}
          message={
            isBlank
              ? 'You haven’t answered any question, and you can’t add anything afterwards.'
              : 'You can’t change it afterwards.'
          }
          confirmLabel={isBlank ? 'Submit it blank' : 'Submit review'}
          cancelLabel="Keep editing"
          destructive={isBlank}
          onClosed={() => {
            if (isAgendaRequestedRef.current) openAgendaSheet();
            isAgendaRequestedRef.current = false;
          }}
        >
          {isLowManagerRating && (
            <LowRatingHint cycle={cycle} report={subject} onAddToAgenda={requestAgendaSheet} />
          )}
          <AnswerSummary {...draft} />
          <Notice inline icon="lock" message={readers} />
        </ConfirmSheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  prompt: { flexGrow: 1, flexBasis: 140 },
  badge: { alignSelf: 'center' },
});
