import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { getRatingLabel, isAnswered } from '@/domain/reviews/answers';
import { formatCount } from '@/domain/text/format-count';
import { countDraftAnswers } from '@/hooks/reviews/use-review-form';
import type { ReviewDraft } from '@/lib/reviews/review-draft';

interface SubmitReviewSheetProps {
  visible: boolean;
  draft: ReviewDraft;
  /** The sentence that says who will read the review. */
  readers: string;
  loading: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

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
export function SubmitReviewSheet({ draft, readers, ...sheetProps }: SubmitReviewSheetProps): ReactElement {
  const isBlank = countDraftAnswers(draft) === 0;

  return (
    <ConfirmSheet
      {...sheetProps}
      title={isBlank ? 'Submit a blank review?' : 'Submit this review?'}
      message={
        isBlank
          ? 'You haven’t answered any question, and you can’t add anything afterwards.'
          : `You can’t change it afterwards. ${readers}`
      }
      confirmLabel={isBlank ? 'Submit it blank' : 'Submit review'}
      cancelLabel="Keep editing"
      destructive={isBlank}
    >
      <AnswerSummary {...draft} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  prompt: { flexGrow: 1, flexBasis: 140 },
  badge: { alignSelf: 'center' },
});
