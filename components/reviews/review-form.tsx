import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { playErrorHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useToast } from '@/context/toast-context';
import { needsOverallRating } from '@/domain/calibration/overall-rating';
import { getQuestionsForKind } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { getFirstName } from '@/domain/directory/directory-member';
import { arePeersReplaceable } from '@/domain/nominations/nomination';
import { findFirstInvalidQuestion } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, type Answers } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import {
  describeReleaseTime,
  describeReviewReaders,
  POOL_RULES,
  POOL_SUMMARY,
} from '@/domain/reviews/describe-review';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';
import { countDraftAnswers, useReviewForm } from '@/hooks/reviews/use-review-form';
import { useCitations } from '@/hooks/timeline/use-citations';
import type { ReviewDraft } from '@/lib/reviews/review-draft';

import { ContextButton } from './context-button';
import { ContextSheet } from './context-sheet';
import { DeclineReviewButton } from './decline-review-button';
import { OverallRatingCard, QuestionCard } from './question-card';
import { ReviewFormFooter } from './review-form-footer';
import { ReviewHeader } from './review-header';
import { RuleList } from './rule-list';
import { StatusBadge } from './status-badge';
import { SubmitReviewSheet } from './submit-review-sheet';

interface ReviewFormProps {
  review: Review;
  onSubmitted: (answers: Answers) => void;
}

export function ReviewForm({ review, onSubmitted }: ReviewFormProps): ReactElement {
  const { assignment, cycle } = review;
  const { kind } = assignment;
  const { settings } = cycle;
  const questions = getQuestionsForKind(cycle.questions, kind);
  const hasOverallRating = needsOverallRating(kind, settings);
  const subject = useMember(assignment.subjectId);
  const today = useToday();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<'context' | 'confirm' | null>(null);
  // A copy, so that a keystroke does not render the confirmation sheet.
  const [draftToConfirm, setDraftToConfirm] = useState<ReviewDraft>();
  const scrollRef = useRef<ScrollView>(null);
  const questionOffsetsRef = useRef(new Map<string, number>());

  function openSheet(name: 'context' | 'confirm'): void {
    Keyboard.dismiss();
    setSheet(name);
  }

  function scrollToQuestion(questionId: string): void {
    scrollRef.current?.scrollTo({ y: (questionOffsetsRef.current.get(questionId) ?? 0) - spacing.sm });
  }

  function scrollToError({ answers }: ReviewDraft): void {
    const question = findFirstInvalidQuestion(questions, answers);
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(
      `Check your answer to: ${question?.prompt ?? 'Overall rating'}`,
    );
    if (question) scrollToQuestion(question.id);
    else scrollRef.current?.scrollToEnd();
  }

  const { form, storeDraft, submitConfirmed, isSubmitting } = useReviewForm(review, {
    requestConfirmation(draft) {
      setDraftToConfirm(draft);
      openSheet('confirm');
    },
    onInvalid: scrollToError,
    onSubmitted,
  });
  const citations = useCitations(review, form, (questionId) => {
    setSheet(null);
    scrollToQuestion(questionId);
  });
  const save = useAction(
    async () => {
      await storeDraft();
      showToast({ message: 'Draft saved on this phone' });
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );
  const readers = describeReviewReaders(kind, subject, settings);

  return (
    <Screen
      title={kind === 'self' ? 'About you' : getFirstName(subject)}
      subtitle={ASSIGNMENT_KIND_LABELS[kind]}
      scrollRef={scrollRef}
      actions={<ContextButton onPress={() => openSheet('context')} />}
      footer={
        <form.Subscribe selector={({ values }) => countDraftAnswers(values)}>
          {(answerCount) => (
            <ReviewFormFooter
              answerCount={answerCount}
              questionCount={questions.length + Number(hasOverallRating)}
              onSave={() => save.run()}
              onSubmit={() => form.handleSubmit()}
            />
          )}
        </form.Subscribe>
      }
    >
      <ReviewHeader
        subject={subject}
        caption={`${cycle.name} · ${describeDueDate(getDueDate(cycle, kind), today)}`}
        badge={<StatusBadge status={getDisplayStatus(assignment, cycle, today)} />}
      >
        <Notice inline icon="lock" message={readers} />
      </ReviewHeader>
      {isPooledKind(kind, settings) && (
        <RuleList
          icon="visibility-off"
          title="This review is anonymous"
          rules={POOL_RULES}
          summary={POOL_SUMMARY}
        />
      )}
      {questions.map((question, index) => (
        <View
          key={question.id}
          onLayout={({ nativeEvent }) => questionOffsetsRef.current.set(question.id, nativeEvent.layout.y)}
        >
          <form.Field name={`answers.${question.id}`}>
            {(field) => (
              <QuestionCard
                caption={`Question ${index + 1}`}
                question={question}
                ratingLabels={settings.ratingLabels}
                answer={field.state.value}
                onChange={isSubmitting ? undefined : field.handleChange}
                onFocus={() => citations.selectTarget(question.id)}
                error={field.state.meta.errors[0]?.message}
              />
            )}
          </form.Field>
        </View>
      ))}
      {hasOverallRating && (
        <>
          <form.Field name="overallRating">
            {(field) => (
              <OverallRatingCard
                ratingLabels={settings.ratingLabels}
                answer={field.state.value ?? undefined}
                onChange={isSubmitting ? undefined : (rating) => field.handleChange(Number(rating))}
                error={field.state.meta.errors[0]?.message}
              />
            )}
          </form.Field>
          <Notice
            inline
            icon="lock"
            message={`${settings.hasCalibration ? 'Admins may move it in calibration. ' : ''}${getFirstName(subject)} sees only the final overall rating, ${describeReleaseTime(settings)}.`}
            style={styles.hint}
          />
        </>
      )}
      <Notice inline icon="save" message="Your draft saves on this phone as you write." style={styles.hint} />
      {kind === 'peer' && arePeersReplaceable(settings) && (
        <DeclineReviewButton cycle={cycle} subject={subject} />
      )}
      <ContextSheet
        visible={sheet === 'context'}
        review={review}
        citations={citations}
        onClose={() => setSheet(null)}
      />
      {draftToConfirm && (
        <SubmitReviewSheet
          visible={sheet === 'confirm'}
          review={review}
          draft={draftToConfirm}
          readers={readers}
          loading={isSubmitting}
          onConfirm={submitConfirmed}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
