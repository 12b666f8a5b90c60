import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFieldProps, getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { navigateBack, Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useErrorScroll } from '@/components/ui/use-error-scroll';
import { spacing } from '@/constants/theme';
import { MAX_REFLECTION_LENGTH, type Goal } from '@/domain/goals/goal';
import { useToday } from '@/hooks/dates/use-now';
import { useEndGoalForm } from '@/hooks/goals/use-end-goal-form';

import { ChoiceTile } from './choice-tile';
import { OUTCOME_APPEARANCES } from './goal-appearance';
import { GoalHeading } from './goal-heading';
import { GoalLoader } from './goal-loader';
import { GoalReadersNotice } from './goal-readers-notice';

const CHOICE_LABEL = 'How did it turn out?';

const CHOICE_ROWS = [
  ['achieved', 'partly_achieved'],
  ['dropped', 'carried'],
] as const;

const CHOICE_APPEARANCES = {
  ...OUTCOME_APPEARANCES,
  carried: { label: 'Carry to a new date', icon: 'update', tone: 'brand' },
} as const;

function EndGoalForm({ goal, itemId }: { goal: Goal; itemId: string | undefined }): ReactElement {
  const today = useToday();
  const { form } = useEndGoalForm(goal, itemId, navigateBack);
  const { scrollRef, submitForm } = useErrorScroll(form, 'choice');
  const isCarried = useStore(form.store, ({ values }) => values.choice === 'carried');
  const endLabel = goal.outcome === null ? 'End goal' : 'Save outcome';

  return (
    <Screen
      title="Wrap up"
      scrollRef={scrollRef}
      footer={<Button label={isCarried ? 'Carry it over' : endLabel} onPress={submitForm} />}
    >
      <GoalHeading goal={goal} />
      <GoalReadersNotice ownerId={goal.ownerId} visibility={goal.visibility} />
      <form.Field name="choice">
        {(field) => (
          <Field label={CHOICE_LABEL} error={field.state.meta.errors[0]?.message}>
            <View role="radiogroup" aria-label={CHOICE_LABEL} style={styles.choices}>
              {CHOICE_ROWS.map((choices) => (
                <View key={choices[0]} style={styles.choiceRow}>
                  {choices.map((choice) => (
                    <ChoiceTile
                      key={choice}
                      {...CHOICE_APPEARANCES[choice]}
                      isSelected={field.state.value === choice}
                      onPress={() => field.handleChange(choice)}
                    />
                  ))}
                </View>
              ))}
            </View>
          </Field>
        )}
      </form.Field>
      <form.Field name="dueDate">
        {(field) =>
          isCarried && (
            <DateField
              label="New due date"
              hint="The goal stays open, with its progress and check-ins."
              minDate={today}
              {...getFieldProps(field)}
            />
          )
        }
      </form.Field>
      <form.Field name="reflection">
        {(field) =>
          !isCarried && (
            <TextField
              label="Reflection"
              placeholder="What worked, and what would you do differently?"
              multiline
              characterLimit={MAX_REFLECTION_LENGTH}
              {...getTextFieldProps(field)}
            />
          )
        }
      </form.Field>
    </Screen>
  );
}

export function EndGoalScreen(): ReactElement {
  return (
    <GoalLoader title="Wrap up" isForm>
      {(goal, itemId) => <EndGoalForm goal={goal} itemId={itemId} />}
    </GoalLoader>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  choiceRow: { flexDirection: 'row', gap: spacing.sm },
});
