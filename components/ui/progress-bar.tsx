import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
};

export function ProgressBar({ label, progress, tone = 'brand' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillColor = tone === 'brand' ? colors.brand : tones[tone].foreground;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
