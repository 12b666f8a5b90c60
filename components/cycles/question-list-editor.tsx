import { useState, type ReactElement, type ReactNode } from 'react';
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
import type { Question } from '@/domain/cycles/cycle';

const KIND_OPTIONS = [
  { value: 'rating', label: 'Rating', icon: 'star-outline' },
  { value: 'text', label: 'Text', icon: 'notes' },
] as const;

interface QuestionListEditorProps {
  questions: readonly Question[];
  maxCount: number;
  onChange: (questions: Question[]) => void;
  getError: (index: number) => string | undefined;
  /** Receives the top of a question's card, relative to the parent view. */
  onQuestionLayout: (index: number, offset: number) => void;
  /** Further controls at the end of a question's card. */
  renderOptions?: (item: {
    question: Question;
    index: number;
    replaceQuestion: (question: Question) => void;
  }) => ReactNode;
}

export function QuestionListEditor({
  questions,
  maxCount,
  onChange,
  getError,
  onQuestionLayout,
  renderOptions,
}: QuestionListEditorProps): ReactElement {
  const { createClientId } = useSession();
  const [addedId, setAddedId] = useState<string>();
  const [removal, setRemoval] = useState<{ question: Question; isVisible: boolean }>();

  function addQuestion(): void {
    const id = `q${createClientId()}`;
    setAddedId(id);
    onChange([...questions, { id, kind: 'rating', prompt: '' }]);
  }

  function replaceQuestion(replacement: Question): void {
    onChange(questions.map((question) => (question.id === replacement.id ? replacement : question)));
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
            onLayout={({ nativeEvent }) => onQuestionLayout(index, nativeEvent.layout.y)}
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
                onChangeText={(prompt) => replaceQuestion({ ...question, prompt })}
                error={getError(index)}
                style={styles.prompt}
              />
              <SegmentedControl
                accessibilityLabel={`Kind of ${label}`}
                options={KIND_OPTIONS}
                value={question.kind}
                onChange={(kind) => replaceQuestion({ ...question, kind })}
              />
              {renderOptions?.({ question, index, replaceQuestion })}
            </Card>
          </View>
        );
      })}
      {questions.length < maxCount ? (
        <Button label="Add a question" icon="add" variant="secondary" onPress={addQuestion} />
      ) : (
        <Notice message={`You can ask up to ${maxCount} questions.`} />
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
