import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Cycle, Question } from '@/domain/cycles/cycle';
import { addReviewToResults, createEmptyResults } from '@/domain/cycles/cycle-results';
import { getRatingLabel } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, compareByKind, type ReviewAnswers } from '@/domain/reviews/assignment';
import { useSubjectReviews } from '@/hooks/reviews/use-subject-reviews';

import { Author, AuthoredText } from './authored-text';
import { RatingColumns } from './rating-columns';

interface AnswersProps {
  question: Question;
  reviews: readonly ReviewAnswers[];
  hasLinks: boolean;
}

function RatingAnswers({ question, reviews, hasLinks }: AnswersProps): ReactElement {
  const results = createEmptyResults([question]);
  for (const review of reviews) addReviewToResults(results, review);

  return (
    <>
      {results.questions.map(({ questionId, distributions }) => (
        <RatingColumns key={questionId} distributions={distributions} />
      ))}
      {reviews
        .filter(({ kind }) => kind !== 'self')
        .map(({ id, reviewerId, kind, answers }) => (
          <View key={id} accessible style={styles.rating}>
            <Author isLink={hasLinks} authorId={reviewerId} caption={ASSIGNMENT_KIND_LABELS[kind]} />
            <Text
              variant="captionStrong"
              tone="secondary"
              align="right"
              maxFontSizeMultiplier={1.2}
              style={styles.ratingLabel}
            >
              {`${answers[question.id]} · ${getRatingLabel(Number(answers[question.id]))}`}
            </Text>
          </View>
        ))}
    </>
  );
}

function TextAnswers({ question, reviews, hasLinks }: AnswersProps): ReactElement {
  const answeredReviews = reviews.filter(({ answers }) => answers[question.id]);
  if (answeredReviews.length === 0) return <Text tone="secondary">Nobody answered this one.</Text>;

  return (
    <View style={styles.texts}>
      {answeredReviews.map(({ id, reviewerId, kind, answers }) => (
        <AuthoredText
          key={id}
          isLink={hasLinks}
          authorId={reviewerId}
          caption={ASSIGNMENT_KIND_LABELS[kind]}
          text={String(answers[question.id])}
        />
      ))}
    </View>
  );
}

interface SubjectResultsProps {
  cycle: Cycle;
  subjectId: string;
  /** In a sheet the avatars open nothing, because the sheet would cover that page. */
  isInSheet?: boolean;
}

/** The submitted self, manager and peer answers about one subject, together for each question. */
export function SubjectResults({ cycle, subjectId, isInSheet = false }: SubjectResultsProps): ReactElement {
  const { access, status, items, refresh } = useSubjectReviews(cycle, subjectId);
  const isOwn = subjectId === useSession().memberId;

  if (access === null) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={isOwn ? 'Your results aren’t out yet' : 'These reviews are private'}
        message={
          isOwn
            ? 'You can read your reviews once the cycle closes.'
            : 'Only the person, their manager and admins can read them.'
        }
      />
    );
  }
  if (items.length === 0) {
    const title = cycle.status === 'closed' ? 'No reviews in this cycle' : 'No reviews yet';
    const message = `Submitted reviews about ${isOwn ? 'you' : 'this person'} appear here.`;
    return (
      <LiveStatusView
        status={status}
        onRetry={refresh}
        skeleton={<CardSkeleton />}
        empty={<EmptyState icon="rate-review" tone="neutral" title={title} message={message} />}
      />
    );
  }

  const reviews = [...items].sort(compareByKind);
  return (
    <>
      {cycle.questions.map((question) => (
        <Card key={question.id}>
          <Text role="heading" variant="headline" userContent>
            {question.prompt}
          </Text>
          {question.kind === 'rating' ? (
            <RatingAnswers question={question} reviews={reviews} hasLinks={!isInSheet} />
          ) : (
            <TextAnswers question={question} reviews={reviews} hasLinks={!isInSheet} />
          )}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  ratingLabel: { flexShrink: 0, maxWidth: '45%' },
  texts: { gap: spacing.lg },
});
