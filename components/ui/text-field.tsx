import { use, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useFieldStyle } from '@/components/ui/use-field-style';
import { typography } from '@/constants/theme';
import { InputEventsContext } from '@/context/input-events-context';
import { formatInteger } from '@/domain/text/format-count';
import { toWellFormed } from '@/domain/text/to-well-formed';
import { useTheme } from '@/hooks/use-theme';

// `maxLength` is omitted because it silently truncates pasted text.
type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'maxLength'> & {
    value: string;
    /** Shows a counter that turns red past the limit. The form's validation rejects the excess. */
    characterLimit?: number;
    ref?: Ref<TextInput>;
  };

function CharacterCounter({ count, limit }: { count: number; limit: number }): ReactElement {
  const isOverLimit = count > limit;
  const formattedCount = formatInteger(count);
  const formattedLimit = formatInteger(limit);

  return (
    <Text
      aria-label={`${formattedCount} of ${formattedLimit} characters`}
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      tone={isOverLimit ? 'error' : 'secondary'}
      align="right"
      style={styles.counter}
    >
      {`${formattedCount} / ${formattedLimit}`}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  characterLimit,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { notifyInput } = use(InputEventsContext);
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({
    hasError: !!error,
    isFocused,
    isDisabled: inputProps.editable === false,
  });
  const counter = characterLimit !== undefined && (
    <CharacterCounter count={inputProps.value.length} limit={characterLimit} />
  );

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        {...inputProps}
        onChangeText={(text) => {
          notifyInput();
          onChangeText?.(toWellFormed(text));
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  // maxHeight keeps the caret of a long text above the keyboard; the input scrolls internally.
  multiline: {
    minHeight: 128,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { fontVariant: ['tabular-nums'] },
});
