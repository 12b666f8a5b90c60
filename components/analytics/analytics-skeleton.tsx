import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { EVENT_KINDS } from '@/domain/analytics/analytics';

const BAR_HEIGHTS = [70, 120, 95, 160, 130];

export function AnalyticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.totals}>
        {EVENT_KINDS.map((kind) => (
          <Card key={kind} style={styles.totalCard}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="50%" height={40} />
            <Skeleton width="50%" height={40} />
          </Card>
        ))}
      </View>
      <Card>
        <Skeleton width="45%" height={18} />
        <Skeleton height={44} radius={14} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={36} height={height} radius={8} />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.md },
  totalCard: { flex: 1 },
  bars: { height: 220, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
