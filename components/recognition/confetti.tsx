import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

export const CONFETTI_WIDTH = 64;

/** Decorates the top right corner of a card. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={CONFETTI_WIDTH} height={56} viewBox="0 0 64 56">
        <Path d="M40 10l3 9 9 3-9 3-3 9-3-9-9-3 9-3z" fill={colors.brand} />
        <Path d="M20 32l1.6 4.4L26 38l-4.4 1.6L20 44l-1.6-4.4L14 38l4.4-1.6z" fill="#F2B632" />
        <Circle cx={20} cy={15} r={2.5} fill="#45BDF0" />
        <Circle cx={55} cy={11} r={2} fill="#F2B632" />
        <Rect x={44} y={40} width={8} height={3.5} rx={1.75} fill="#3FBF8A" transform="rotate(35 48 42)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 8, right: 6, pointerEvents: 'none' },
});
