import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.control }]}>
      <Icon name="search" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});
