import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { EVENT_KINDS } from '@/domain/analytics/analytics';

const BAR_HEIGHTS = [70, 120, 95, 160, 130];

function FindingSkeleton(): ReactElement {
  return (
    <View style={styles.finding}>
      <Skeleton width={40} height={40} radius={12} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="90%" />
        <Skeleton width="45%" />
      </View>
    </View>
  );
}

export function AnalyticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.heading}>
        <Skeleton width="48%" height={22} />
      </View>
      <ListGroup>
        <FindingSkeleton />
        <FindingSkeleton />
      </ListGroup>
      <View style={styles.heading}>
        <Skeleton width="38%" height={22} />
      </View>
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
  heading: { paddingTop: spacing.md, paddingBottom: 2 },
  finding: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  totals: { flexDirection: 'row', gap: spacing.md },
  totalCard: { flex: 1 },
  bars: { height: 220, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
