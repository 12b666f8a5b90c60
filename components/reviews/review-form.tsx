import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { playErrorHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useToast } from '@/context/toast-context';
import type { Question } from '@/domain/cycles/cycle';
import { getFirstName } from '@/domain/directory/directory-member';
import { countAnswers } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, type Answers } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { describeReviewReaders } from '@/domain/reviews/describe-review';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';
import { useReviewForm } from '@/hooks/reviews/use-review-form';
import { useSubmitReview } from '@/hooks/reviews/use-submit-review';

import { ContextButton } from './context-button';
import { ContextSheet } from './context-sheet';
import { QuestionCard } from './question-card';
import { ReviewFormFooter } from './review-form-footer';
import { ReviewHeader } from './review-header';
import { StatusBadge } from './status-badge';

interface ReviewFormProps {
  review: Review;
  onSubmitted: (answers: Answers) => void;
}

export function ReviewForm({ review, onSubmitted }: ReviewFormProps): ReactElement {
  const { assignment, cycle } = review;
  const subject = useMember(assignment.subjectId);
  const today = useToday();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<'context' | 'confirm' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const questionOffsetsRef = useRef(new Map<string, number>());

  function openSheet(name: 'context' | 'confirm'): void {
    Keyboard.dismiss();
    setSheet(name);
  }

  function revealQuestion({ id, prompt }: Question): void {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(`Check your answer to: ${prompt}`);
    scrollRef.current?.scrollTo({ y: (questionOffsetsRef.current.get(id) ?? 0) - spacing.sm });
  }

  const { form, saveDraft } = useReviewForm(review, {
    onValid: () => openSheet('confirm'),
    onInvalid: revealQuestion,
  });
  const submit = useSubmitReview(assignment.id, () => form.state.values, onSubmitted);
  const save = useAction(
    async () => {
      await saveDraft();
      showToast({ message: 'Draft saved on this phone' });
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );
  const readers = describeReviewReaders(assignment.kind, subject, cycle.settings);

  return (
    <Screen
      title={assignment.kind === 'self' ? 'About you' : getFirstName(subject)}
      subtitle={ASSIGNMENT_KIND_LABELS[assignment.kind]}
      scrollRef={scrollRef}
      actions={<ContextButton onPress={() => openSheet('context')} />}
      footer={
        <form.Subscribe selector={({ values }) => countAnswers(values)}>
          {(answerCount) => (
            <ReviewFormFooter
              answerCount={answerCount}
              questionCount={cycle.questions.length}
              onSave={() => save.run()}
              onSubmit={() => form.handleSubmit()}
            />
          )}
        </form.Subscribe>
      }
    >
      <ReviewHeader
        subject={subject}
        caption={`${cycle.name} · ${describeDueDate(cycle.dueDate, today)}`}
        badge={<StatusBadge status={getDisplayStatus(assignment, cycle, today)} />}
      >
        <Notice inline icon="lock" message={readers} />
      </ReviewHeader>
      {cycle.questions.map((question, index) => (
        <View
          key={question.id}
          onLayout={({ nativeEvent }) => questionOffsetsRef.current.set(question.id, nativeEvent.layout.y)}
        >
          <form.Field name={question.id}>
            {(field) => (
              <QuestionCard
                index={index}
                question={question}
                answer={field.state.value}
                onChange={submit.isPending ? undefined : field.handleChange}
                error={field.state.meta.errors[0]?.message}
              />
            )}
          </form.Field>
        </View>
      ))}
      <Notice inline icon="save" message="Your draft saves on this phone as you write." style={styles.hint} />
      <ContextSheet visible={sheet === 'context'} review={review} onClose={() => setSheet(null)} />
      <ConfirmSheet
        visible={sheet === 'confirm'}
        title="Submit this review?"
        message={`You can’t change it afterwards. ${readers}`}
        confirmLabel="Submit review"
        cancelLabel="Keep editing"
        loading={submit.isPending}
        onConfirm={() => submit.run()}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
