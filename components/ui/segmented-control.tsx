import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();

  function selectValue(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.target, options.length > 2 ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.controlSelected }]}>
              {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
              <Text
                variant="label"
                tone={tone}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button },
  target: { minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  equalWidth: { flex: 1 },
  // A third of a narrow screen is too narrow for a long word.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.button - TRACK_PADDING,
  },
  label: { flexShrink: 1 },
});
