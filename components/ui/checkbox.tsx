import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The circle alone, for a row that is itself the control. */
export function CheckboxIndicator({ checked }: { checked: boolean }): ReactElement {
  const { colors } = useTheme();
  const colorStyle = checked
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { borderColor: colors.outline };

  return (
    <View style={[styles.indicator, colorStyle]}>
      {checked && <Icon name="check" size={17} color={colors.onBrand} />}
    </View>
  );
}

type CheckboxProps = {
  /** Read by screen readers. Pass visible content as `children`. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  children,
  style,
}: CheckboxProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!checked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.checkbox, !children && styles.centered, disabled && styles.disabled, style]}
    >
      <CheckboxIndicator checked={checked} />
      {!!children && <View style={styles.content}>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  centered: { justifyContent: 'center' },
  disabled: { opacity: 0.6 },
  content: { flex: 1 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
