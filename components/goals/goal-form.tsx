import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { RestoredDraftNotice } from '@/components/cycles/restored-draft-notice';
import { getFieldProps, getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { playErrorHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { MAX_DESCRIPTION_LENGTH, MAX_GOAL_TITLE_LENGTH } from '@/domain/goals/goal';
import type { GoalDraft } from '@/domain/goals/goal-form';
import { useToday } from '@/hooks/dates/use-now';
import type { DraftForm } from '@/hooks/forms/use-draft-form';

import { GoalReadersNotice } from './goal-readers-notice';
import { KeyResultFields } from './key-result-fields';
import { ParentGoalField } from './parent-goal-field';

const VISIBILITY_LABEL = 'Who can see it?';

const VISIBILITY_OPTIONS = [
  { value: 'owner_manager', label: 'My manager', icon: 'lock' },
  { value: 'everyone', label: 'Everyone', icon: 'public' },
] as const;

interface GoalFormProps {
  title: string;
  ownerId: string | null;
  /** Undefined for a new goal. */
  goalId?: string;
  draftForm: DraftForm<GoalDraft>;
}

export function GoalForm({ title, ownerId, goalId, draftForm }: GoalFormProps): ReactElement {
  const { form, isRestored, discardDraft } = draftForm;
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const keyResultsOffsetRef = useRef(0);

  async function submitForm(): Promise<void> {
    await form.handleSubmit();
    if (form.state.isValid) return;

    playErrorHaptic();
    Keyboard.dismiss();
    if (!form.getFieldMeta('title')?.isValid) scrollRef.current?.scrollTo({ y: 0 });
    else if (form.getFieldMeta('keyResults')?.isValid) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: keyResultsOffsetRef.current });
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={<Button label={goalId ? 'Save changes' : 'Create goal'} onPress={submitForm} />}
    >
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Title"
            placeholder="What do you want to achieve?"
            characterLimit={MAX_GOAL_TITLE_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="dueDate">
        {(field) => <DateField label="Due date" minDate={today} {...getFieldProps(field)} />}
      </form.Field>
      {ownerId === null ? (
        <GoalReadersNotice ownerId={null} visibility="everyone" />
      ) : (
        <>
          <form.Field name="visibility">
            {(field) => (
              <Field label={VISIBILITY_LABEL}>
                <SegmentedControl
                  accessibilityLabel={VISIBILITY_LABEL}
                  options={VISIBILITY_OPTIONS}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
                <GoalReadersNotice ownerId={ownerId} visibility={field.state.value} />
              </Field>
            )}
          </form.Field>
          <form.Field name="parentId">
            {(field) => (
              <ParentGoalField goalId={goalId} parentId={field.state.value} onChange={field.handleChange} />
            )}
          </form.Field>
        </>
      )}
      <View
        onLayout={({ nativeEvent }) => {
          keyResultsOffsetRef.current = nativeEvent.layout.y;
        }}
        style={styles.keyResults}
      >
        <KeyResultFields form={form} />
      </View>
      <form.Field name="description">
        {(field) => (
          <TextField
            label="Description (optional)"
            placeholder="Why does it matter, and how will you get there?"
            multiline
            characterLimit={MAX_DESCRIPTION_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </Screen>
  );
}

const styles = StyleSheet.create({
  keyResults: { gap: spacing.md },
});
