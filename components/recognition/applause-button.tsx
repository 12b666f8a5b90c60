import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import type { Recognition } from '@/domain/recognition/recognition';
import { formatInteger } from '@/domain/text/format-count';
import { useApplause } from '@/hooks/recognition/use-applause';
import { useTheme } from '@/hooks/use-theme';

export function ApplauseButton({ recognition }: { recognition: Recognition }): ReactElement {
  const { colors, tones } = useTheme();
  const { count, hasApplauded, applaud } = useApplause(recognition);
  // Reanimated skips these animations when the system's reduced motion setting is on.
  const progress = useSharedValue(0);
  const handsStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + progress.get() * 0.7 }, { rotate: `${progress.get() * -18}deg` }],
  }));

  function handlePress(): void {
    if (hasApplauded) return;
    progress.set(withSequence(withTiming(1, { duration: 120 }), withSpring(0, { dampingRatio: 0.4 })));
    playSuccessHaptic();
    void applaud();
  }

  return (
    <Touchable
      aria-label={`${hasApplauded ? 'Applauded' : 'Applaud'}, ${count} so far`}
      aria-selected={hasApplauded}
      onPress={handlePress}
      style={[
        styles.button,
        hasApplauded
          ? { backgroundColor: tones.brand.background, borderColor: colors.brand }
          : { borderColor: colors.separator },
      ]}
    >
      <Animated.View style={handsStyle}>
        <Text maxFontSizeMultiplier={1.4}>👏</Text>
      </Animated.View>
      <Text variant="label" tone={hasApplauded ? 'brand' : 'secondary'} maxFontSizeMultiplier={1.4}>
        {formatInteger(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
