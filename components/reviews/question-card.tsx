import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { RatingScale } from '@/components/ui/rating-scale';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import type { Question } from '@/domain/cycles/cycle';
import { getRatingLabel, MAX_ANSWER_LENGTH } from '@/domain/reviews/answers';
import type { Answers } from '@/domain/reviews/assignment';
import { useTheme } from '@/hooks/use-theme';

interface AnswerProps {
  question: Question;
  answer: Answers[string] | undefined;
  ratingLabels: readonly string[] | null;
  /** Without it, the answer is read-only. */
  onChange?: (answer: Answers[string]) => void;
  /** Only a text answer takes the focus. */
  onFocus?: () => void;
  error?: string;
}

const BORDER_WIDTH = 1.5;

function AnswerControl({
  question,
  answer,
  ratingLabels,
  onChange,
  onFocus,
  error,
}: AnswerProps): ReactElement {
  if (question.kind === 'rating') {
    return (
      <RatingScale
        label={question.prompt}
        value={typeof answer === 'number' ? answer : null}
        minLabel={getRatingLabel(1, ratingLabels)}
        maxLabel={getRatingLabel(5, ratingLabels)}
        readOnly={!onChange}
        onChange={onChange}
        error={error}
      />
    );
  }

  const text = String(answer ?? '');
  if (!onChange)
    return text.trim() ? <ExpandableText text={text} /> : <Text tone="secondary">No answer</Text>;
  return (
    <TextField
      label={question.prompt}
      hideLabel
      multiline
      placeholder="Specific examples help most"
      characterLimit={MAX_ANSWER_LENGTH}
      value={text}
      onChangeText={onChange}
      onFocus={onFocus}
      error={error}
    />
  );
}

export function QuestionCard({ caption, ...answerProps }: AnswerProps & { caption: string }): ReactElement {
  const { question, answer, ratingLabels, onChange, error } = answerProps;
  const { tones } = useTheme();
  const isOptional = question.kind === 'text' && onChange !== undefined;

  return (
    <Card testID="question-card" style={[styles.card, !!error && { borderColor: tones.error.foreground }]}>
      <View style={styles.heading}>
        <View style={styles.details}>
          <Text variant="caption" tone="secondary">
            {isOptional ? `${caption} · Optional` : caption}
          </Text>
          {typeof answer === 'number' && (
            <Text variant="captionStrong" tone="brand" aria-live="polite">
              {getRatingLabel(answer, ratingLabels)}
            </Text>
          )}
        </View>
        <Text variant="headline" userContent>
          {question.prompt}
        </Text>
      </View>
      <AnswerControl {...answerProps} />
    </Card>
  );
}

const OVERALL_RATING_QUESTION: Question = { id: 'overallRating', kind: 'rating', prompt: 'Overall rating' };

export function OverallRatingCard(answerProps: Omit<AnswerProps, 'question'>): ReactElement {
  return (
    <QuestionCard caption="Taking everything together" question={OVERALL_RATING_QUESTION} {...answerProps} />
  );
}

interface ReadOnlyAnswersProps {
  questions: readonly Question[];
  ratingLabels: readonly string[] | null;
  answers: Answers;
  overallRating?: number | null;
}

export function ReadOnlyAnswers({
  questions,
  ratingLabels,
  answers,
  overallRating,
}: ReadOnlyAnswersProps): ReactElement {
  return (
    <>
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          caption={`Question ${index + 1}`}
          question={question}
          ratingLabels={ratingLabels}
          answer={answers[question.id]}
        />
      ))}
      {!!overallRating && <OverallRatingCard ratingLabels={ratingLabels} answer={overallRating} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg - BORDER_WIDTH, borderWidth: BORDER_WIDTH, borderColor: 'transparent' },
  heading: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
