import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';

interface ChipOptionsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipOptions<Value>({ options, value, onChange }: ChipOptionsProps<Value>): ReactElement {
  return (
    <View style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChipField<Value>({
  label,
  hint,
  ...optionsProps
}: FieldProps & ChipOptionsProps<Value>): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <ChipOptions {...optionsProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
