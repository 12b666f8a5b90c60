import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { MAX_QUESTION_COUNT, type Question } from '@/domain/cycles/cycle';

const KIND_OPTIONS = [
  { value: 'rating', label: 'Rating', icon: 'star-outline' },
  { value: 'text', label: 'Text', icon: 'notes' },
] as const;

interface QuestionListEditorProps {
  questions: readonly Question[];
  onChange: (questions: Question[]) => void;
  getError: (index: number) => string | undefined;
  /** Receives the top of a question's card, relative to the parent view. */
  onQuestionLayout: (questionId: string, offset: number) => void;
}

export function QuestionListEditor({
  questions,
  onChange,
  getError,
  onQuestionLayout,
}: QuestionListEditorProps): ReactElement {
  const { createClientId } = useSession();
  const [addedId, setAddedId] = useState<string>();
  const [removal, setRemoval] = useState<{ question: Question; isVisible: boolean }>();

  function addQuestion(): void {
    const id = `q${createClientId()}`;
    setAddedId(id);
    onChange([...questions, { id, kind: 'rating', prompt: '' }]);
  }

  function updateQuestion(id: string, changes: Partial<Question>): void {
    onChange(questions.map((question) => (question.id === id ? { ...question, ...changes } : question)));
  }

  function moveQuestion(question: Question, index: number): void {
    const otherQuestions = questions.filter(({ id }) => id !== question.id);
    onChange([...otherQuestions.slice(0, index), question, ...otherQuestions.slice(index)]);
  }

  function closeRemoval(): void {
    setRemoval(removal && { ...removal, isVisible: false });
  }

  function removeQuestion(questionId: string | undefined): void {
    onChange(questions.filter(({ id }) => id !== questionId));
    closeRemoval();
  }

  return (
    <>
      {questions.map((question, index) => {
        const label = `question ${index + 1}`;
        return (
          <View
            key={question.id}
            onLayout={({ nativeEvent }) => onQuestionLayout(question.id, nativeEvent.layout.y)}
          >
            <Card style={styles.card}>
              <View style={styles.header}>
                <Text variant="label" style={styles.title}>{`Question ${index + 1}`}</Text>
                <IconButton
                  icon="arrow-upward"
                  label={`Move ${label} up`}
                  tone="secondary"
                  disabled={index === 0}
                  onPress={() => moveQuestion(question, index - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  label={`Move ${label} down`}
                  tone="secondary"
                  disabled={index === questions.length - 1}
                  onPress={() => moveQuestion(question, index + 1)}
                />
                <IconButton
                  icon="delete-outline"
                  label={`Remove ${label}`}
                  tone="secondary"
                  onPress={() =>
                    question.prompt.trim()
                      ? setRemoval({ question, isVisible: true })
                      : removeQuestion(question.id)
                  }
                />
              </View>
              <TextField
                label={`Question ${index + 1}`}
                hideLabel
                multiline
                autoFocus={question.id === addedId}
                placeholder={
                  question.kind === 'rating'
                    ? 'What should be rated from 1 to 5?'
                    : 'What would you like to ask?'
                }
                value={question.prompt}
                onChangeText={(prompt) => updateQuestion(question.id, { prompt })}
                error={getError(index)}
                style={styles.prompt}
              />
              <SegmentedControl
                accessibilityLabel={`Kind of ${label}`}
                options={KIND_OPTIONS}
                value={question.kind}
                onChange={(kind) => updateQuestion(question.id, { kind })}
              />
            </Card>
          </View>
        );
      })}
      {questions.length < MAX_QUESTION_COUNT ? (
        <Button label="Add a question" icon="add" variant="secondary" onPress={addQuestion} />
      ) : (
        <Notice message={`A cycle can have up to ${MAX_QUESTION_COUNT} questions.`} />
      )}
      <ConfirmSheet
        visible={removal?.isVisible ?? false}
        title="Remove this question?"
        message={removal?.question.prompt ?? ''}
        confirmLabel="Remove"
        destructive
        onConfirm={() => removeQuestion(removal?.question.id)}
        onClose={closeRemoval}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm, marginBottom: -spacing.sm },
  title: { flex: 1 },
  prompt: { minHeight: 76 },
});
