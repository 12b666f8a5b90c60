import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import {
  createKeyResultDraft,
  findKeyResultProblems,
  type GoalDraft,
  type KeyResultDraft,
  type KeyResultProblems,
} from '@/domain/goals/goal-form';
import { MAX_KEY_RESULT_COUNT } from '@/domain/goals/key-result';
import type { SchemaForm } from '@/hooks/forms/use-schema-form';

import { NumberField } from './number-field';

const KIND_OPTIONS = [
  { value: 'number', label: 'A number' },
  { value: 'binary', label: 'Done or not' },
] as const;

const NUMBER_FIELDS = [
  { name: 'startText', label: 'Start' },
  { name: 'targetText', label: 'Target' },
] as const;

interface KeyResultCardProps {
  keyResult: KeyResultDraft;
  position: number;
  errors: KeyResultProblems;
  onChange: (changes: Partial<KeyResultDraft>) => void;
  onRemove: () => void;
}

function KeyResultCard({
  keyResult,
  position,
  errors,
  onChange,
  onRemove,
}: KeyResultCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label">{`Key result ${position}`}</Text>
        <IconButton
          icon="delete-outline"
          tone="secondary"
          label={`Remove key result ${position}`}
          onPress={onRemove}
        />
      </View>
      <TextField
        label={`Key result ${position}`}
        hideLabel
        placeholder="What will you measure?"
        value={keyResult.title}
        onChangeText={(title) => onChange({ title })}
        error={errors.title}
      />
      <SegmentedControl
        accessibilityLabel={`How key result ${position} is measured`}
        options={KIND_OPTIONS}
        value={keyResult.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {keyResult.kind === 'number' && (
        <View style={styles.numbers}>
          {NUMBER_FIELDS.map(({ name, label }) => (
            <View key={name} style={[styles.number, !!errors[name] && styles.invalidNumber]}>
              <NumberField
                label={label}
                value={keyResult[name]}
                onChangeText={(text) => onChange({ [name]: text })}
                error={errors[name]}
              />
            </View>
          ))}
          <View style={[styles.number, !!errors.unit && styles.invalidNumber]}>
            <TextField
              label="Unit"
              placeholder="%, £, days"
              autoCapitalize="none"
              value={keyResult.unit}
              onChangeText={(unit) => onChange({ unit })}
              error={errors.unit}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

export function KeyResultFields({ form }: { form: SchemaForm<GoalDraft> }): ReactElement {
  const { createClientId } = useSession();

  return (
    <form.Field name="keyResults">
      {({ state: { value: keyResults, meta }, handleChange }) => (
        <>
          <SectionHeader
            compact
            title="Key results"
            subtitle={`Optional. Up to ${MAX_KEY_RESULT_COUNT} ways to measure progress.`}
          />
          {keyResults.map((keyResult, index) => (
            <KeyResultCard
              key={keyResult.id}
              keyResult={keyResult}
              position={index + 1}
              errors={meta.isValid ? {} : findKeyResultProblems(keyResult)}
              onChange={(changes) =>
                handleChange(
                  keyResults.map((other) => (other === keyResult ? { ...other, ...changes } : other)),
                )
              }
              onRemove={() => handleChange(keyResults.filter((other) => other !== keyResult))}
            />
          ))}
          {keyResults.length > MAX_KEY_RESULT_COUNT && (
            <FieldError
              message={`A goal can have up to ${MAX_KEY_RESULT_COUNT} key results. Remove some to save it.`}
            />
          )}
          {keyResults.length < MAX_KEY_RESULT_COUNT && (
            <Button
              label="Add a key result"
              icon="add"
              variant="secondary"
              compact
              onPress={() => handleChange([...keyResults, createKeyResultDraft(createClientId())])}
            />
          )}
        </>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  number: { flexGrow: 1, flexBasis: 96 },
  invalidNumber: { flexBasis: '100%' },
});
