import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 900;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

export function Skeleton({ width = '100%', height = 12, radius = 6 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.control }} />;
}

/** Pulses the Skeleton blocks inside it, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={20} />
      <View style={styles.lines}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" />
      </View>
    </View>
  );
}

export function ListSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.listItem}>
            <SkeletonRow />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

export function CardSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  listItem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
