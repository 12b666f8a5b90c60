import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Analytics } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import { formatCount, formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

const RING_SIZE = 84;
const RING_THICKNESS = 9;
const RING_CENTRE = RING_SIZE / 2;
const RING_RADIUS = RING_CENTRE - RING_THICKNESS / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_SHAPE = {
  cx: RING_CENTRE,
  cy: RING_CENTRE,
  r: RING_RADIUS,
  strokeWidth: RING_THICKNESS,
  fill: 'none',
};

export function ActiveMembersCard({
  recentlyActiveCount,
  activeMemberCount,
}: Analytics['activity']): ReactElement {
  const { colors } = useTheme();
  const percentage = calculatePercentage(recentlyActiveCount, activeMemberCount);
  const description =
    percentage === null
      ? 'No one has signed in yet.'
      : `${formatInteger(recentlyActiveCount)} of ${formatCount(activeMemberCount, 'person', 'people')} opened Peerlight in the last ${WINDOW_DAY_COUNT} days.`;

  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
          <Circle {...RING_SHAPE} stroke={colors.control} />
          {!!percentage && (
            <Circle
              {...RING_SHAPE}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * percentage) / 100, RING_LENGTH]}
            />
          )}
        </Svg>
        <Text variant="headline" maxFontSizeMultiplier={1.2}>
          {formatPercentage(percentage)}
        </Text>
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          Active members
        </Text>
        <Text variant="subhead" tone="secondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { flex: 1, gap: 2 },
});
