import type { ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type FieldState = { hasError: boolean; isFocused?: boolean; isDisabled?: boolean };

type FieldStyle = Pick<
  ViewStyle,
  | 'minHeight'
  | 'paddingHorizontal'
  | 'paddingVertical'
  | 'borderWidth'
  | 'borderRadius'
  | 'borderColor'
  | 'backgroundColor'
>;

/** The box shared by text, select and date fields. */
export function useFieldStyle({ hasError, isFocused, isDisabled }: FieldState): FieldStyle {
  const { colors, tones } = useTheme();
  // The brand colour is too close to the error colour to mark focus.
  const validBorderColor = isFocused ? colors.text : colors.fieldBorder;

  return {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: hasError ? tones.error.foreground : validBorderColor,
    backgroundColor: isDisabled ? colors.control : colors.card,
  };
}
