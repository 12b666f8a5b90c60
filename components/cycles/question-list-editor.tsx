import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';

interface KindOption<Kind> {
  value: Kind;
  label: string;
  icon?: IconName;
  placeholder: string;
}

interface EditedQuestion<Kind> {
  id: string;
  kind: Kind;
  prompt: string;
}

interface QuestionListEditorProps<Kind> {
  /** A question's other fields are kept. */
  questions: readonly EditedQuestion<Kind>[];
  /** A new question has the first kind. */
  kinds: readonly [KindOption<Kind>, ...KindOption<Kind>[]];
  maxCount: number;
  onChange: (questions: EditedQuestion<Kind>[]) => void;
  getError: (index: number) => string | undefined;
  /** Receives the top of a question's card, relative to the parent view. */
  onQuestionLayout: (index: number, offset: number) => void;
  /** Further controls at the end of a question's card. */
  renderOptions?: (item: {
    question: EditedQuestion<Kind>;
    index: number;
    replaceQuestion: (question: EditedQuestion<Kind>) => void;
  }) => ReactNode;
}

export function QuestionListEditor<Kind extends string>({
  questions,
  kinds,
  maxCount,
  onChange,
  getError,
  onQuestionLayout,
  renderOptions,
}: QuestionListEditorProps<Kind>): ReactElement {
  const { createClientId } = useSession();
  const [addedId, setAddedId] = useState<string>();
  const [removal, setRemoval] = useState<{ question: EditedQuestion<Kind>; isVisible: boolean }>();

  function addQuestion(): void {
    const id = `q${createClientId()}`;
    setAddedId(id);
    onChange([...questions, { id, kind: kinds[0].value, prompt: '' }]);
  }

  function replaceQuestion(replacement: EditedQuestion<Kind>): void {
    onChange(questions.map((question) => (question.id === replacement.id ? replacement : question)));
  }

  function moveQuestion(question: EditedQuestion<Kind>, index: number): void {
    const otherQuestions = questions.filter(({ id }) => id !== question.id);
    onChange([...otherQuestions.slice(0, index), question, ...otherQuestions.slice(index)]);
  }

  function closeRemovalSheet(): void {
    setRemoval(removal && { ...removal, isVisible: false });
  }

  function removeQuestion(questionId: string | undefined): void {
    onChange(questions.filter(({ id }) => id !== questionId));
    closeRemovalSheet();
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
                placeholder={kinds.find(({ value }) => value === question.kind)?.placeholder}
                value={question.prompt}
                onChangeText={(prompt) => replaceQuestion({ ...question, prompt })}
                error={getError(index)}
                style={styles.prompt}
              />
              <SegmentedControl
                accessibilityLabel={`Kind of ${label}`}
                options={kinds}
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
        onClose={closeRemovalSheet}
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
