import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { FieldProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { formatNumberInput, listNumberReadings } from '@/domain/goals/parse-number';

type NumberFieldProps = FieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
};

// The decimal keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Under the error for text such as "1,200", it offers each number that the text can mean. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const readings = props.error ? listNumberReadings(props.value) : [];

  return (
    <View style={styles.field}>
      <TextField {...props} keyboardType={KEYBOARD_TYPE} autoCorrect={false} selectTextOnFocus />
      {readings.length > 1 && (
        <View style={styles.readings}>
          {readings.map((reading) => (
            <Chip
              key={reading}
              label={String(reading)}
              accessibilityLabel={`Use ${reading}`}
              tone="brand"
              onPress={() => props.onChangeText(formatNumberInput(reading))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
