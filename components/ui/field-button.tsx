import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFieldStyle } from '@/components/ui/use-field-style';
import { spacing } from '@/constants/theme';

type FieldButtonProps = {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  hasError?: boolean;
  disabled?: boolean;
};

/** A closed field that opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  hasError = false,
  disabled,
}: FieldButtonProps): ReactElement {
  const fieldStyle = useFieldStyle({ hasError, isDisabled: disabled });

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText ?? placeholder}
      disabled={disabled}
      onPress={handlePress}
      style={[fieldStyle, styles.button]}
    >
      <Text tone={valueText === undefined ? 'secondary' : 'primary'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={20} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
