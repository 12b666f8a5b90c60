import { Fragment, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useFieldStyle } from '@/components/ui/use-field-style';
import { CODE_GROUP_LENGTH, CODE_LENGTH } from '@/domain/sign-in/sign-in-code';
import { useTheme } from '@/hooks/use-theme';

const LABEL = 'Sign-in code';
const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error?: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

function CodeCell(props: { character?: string; hasError: boolean; isFocused: boolean }): ReactElement {
  return (
    <View style={[useFieldStyle(props), styles.cell, props.isFocused && styles.focusedCell]}>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {props.character}
      </Text>
    </View>
  );
}

/** One transparent input over the cells, so paste, autofill and screen readers see an ordinary field. */
export function CodeField({ code, error, autoFocus, onChangeText, onSubmit }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDEXES.map((index) => (
            <Fragment key={index}>
              {index === CODE_GROUP_LENGTH && (
                <View style={[styles.dash, { backgroundColor: colors.outline }]} />
              )}
              <CodeCell character={code[index]} hasError={!!error} isFocused={index === focusedIndex} />
            </Fragment>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          accessibilityHint={error}
          value={code}
          selection={{ start: code.length, end: code.length }}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
          returnKeyType="go"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  focusedCell: { borderWidth: 2 },
  dash: { width: 8, height: 2, borderRadius: 1 },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
