import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextFieldProps } from '@/components/forms/field-props';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { navigateBack, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useErrorScroll } from '@/components/ui/use-error-scroll';
import { spacing } from '@/constants/theme';
import { MAX_CHECK_IN_NOTE_LENGTH } from '@/domain/goals/check-in';
import { findValueProblem } from '@/domain/goals/check-in-form';
import { formatKeyResultValue } from '@/domain/goals/format-key-result';
import { goalStatusSchema, type Goal, type GoalStatus } from '@/domain/goals/goal';
import type { KeyResult } from '@/domain/goals/key-result';
import { useCheckInForm } from '@/hooks/goals/use-check-in-form';

import { ChoiceTile } from './choice-tile';
import { STATUS_APPEARANCES } from './goal-appearance';
import { GoalHeading } from './goal-heading';
import { GoalLoader } from './goal-loader';
import { GoalReadersNotice } from './goal-readers-notice';
import { NumberField } from './number-field';

interface ValueFieldProps {
  keyResult: KeyResult;
  /** Blank leaves the value as it is. */
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

function ValueField({ keyResult, text, error, onChange }: ValueFieldProps): ReactElement {
  const { kind, title, currentValue, targetValue } = keyResult;

  if (kind === 'binary') {
    const isDone = (text === '' ? currentValue : Number(text)) >= targetValue;
    return (
      <Checkbox label={title} checked={isDone} onChange={(isChecked) => onChange(isChecked ? '1' : '0')}>
        <Text variant="label" userContent style={styles.checkboxLabel}>
          {title}
        </Text>
      </Checkbox>
    );
  }
  return (
    <NumberField
      label={title}
      placeholder="New value"
      hint={`Now ${formatKeyResultValue(keyResult, currentValue)} · Target ${formatKeyResultValue(keyResult, targetValue)}`}
      value={text}
      onChangeText={onChange}
      error={error}
    />
  );
}

function CheckInForm({ goal }: { goal: Goal }): ReactElement {
  const { form } = useCheckInForm(goal, navigateBack);
  const { scrollRef, submitForm } = useErrorScroll(form, 'valueTexts');

  function submitCheckIn(status: GoalStatus): void {
    form.setFieldValue('status', status);
    void submitForm();
  }

  return (
    <Screen
      title="Check in"
      scrollRef={scrollRef}
      footer={
        <>
          <Text variant="captionStrong" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
            How is it going? Tap one to check in.
          </Text>
          <View style={styles.statuses}>
            {goalStatusSchema.options.map((status) => (
              <ChoiceTile
                key={status}
                {...STATUS_APPEARANCES[status]}
                onPress={() => submitCheckIn(status)}
              />
            ))}
          </View>
        </>
      }
    >
      <GoalHeading goal={goal} />
      <GoalReadersNotice ownerId={goal.ownerId} visibility={goal.visibility} />
      {goal.keyResults.length > 0 && (
        <form.Field name="valueTexts">
          {({ state: { value: valueTexts, meta }, handleChange }) => (
            <Card style={styles.values}>
              {goal.keyResults.map((keyResult) => (
                <ValueField
                  key={keyResult.id}
                  keyResult={keyResult}
                  text={valueTexts[keyResult.id] ?? ''}
                  error={meta.isValid ? undefined : findValueProblem(valueTexts[keyResult.id])}
                  onChange={(text) => handleChange({ ...valueTexts, [keyResult.id]: text })}
                />
              ))}
            </Card>
          )}
        </form.Field>
      )}
      <form.Field name="note">
        {(field) => (
          <TextField
            label="Note (optional)"
            placeholder="What moved, and what’s in the way?"
            multiline
            characterLimit={MAX_CHECK_IN_NOTE_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </Screen>
  );
}

export function CheckInScreen(): ReactElement {
  return (
    <GoalLoader title="Check in" isForm>
      {(goal) => <CheckInForm goal={goal} />}
    </GoalLoader>
  );
}

const styles = StyleSheet.create({
  values: { gap: spacing.lg },
  statuses: { flexDirection: 'row', gap: spacing.sm },
  checkboxLabel: { flex: 1 },
});
