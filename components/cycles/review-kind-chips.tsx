import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Question } from '@/domain/cycles/cycle';
import { listReviewKinds, type CycleSettings } from '@/domain/cycles/cycle-settings';
import { assignmentKindSchema, REVIEWER_LABELS, type AssignmentKind } from '@/domain/reviews/assignment';

interface ReviewKindChipsProps {
  question: Question;
  /** Names the question for screen readers. */
  label: string;
  settings: CycleSettings;
  onChange: (question: Question) => void;
  error?: string;
}

/** Chooses the kinds of review that answer a question. */
export function ReviewKindChips({
  question,
  label,
  settings,
  onChange,
  error,
}: ReviewKindChipsProps): ReactElement {
  const { reviewKinds = assignmentKindSchema.options, ...fields } = question;

  function toggleKind(toggledKind: AssignmentKind): void {
    const kinds = assignmentKindSchema.options.filter(
      (kind) => reviewKinds.includes(kind) !== (kind === toggledKind),
    );
    onChange(
      kinds.length === assignmentKindSchema.options.length ? fields : { ...fields, reviewKinds: kinds },
    );
  }

  return (
    <View>
      <Text variant="caption" tone="secondary">
        Answered by
      </Text>
      <View style={styles.chips}>
        {listReviewKinds(settings).map((kind) => {
          const isSelected = reviewKinds.includes(kind);
          return (
            <Chip
              key={kind}
              label={REVIEWER_LABELS[kind]}
              accessibilityLabel={`${REVIEWER_LABELS[kind]}: ${isSelected ? 'answers' : 'skips'} ${label}`}
              tone={isSelected ? 'brand' : 'neutral'}
              icon={isSelected ? 'check' : 'add'}
              onPress={() => toggleKind(kind)}
            />
          );
        })}
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
