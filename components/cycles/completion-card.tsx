import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_STYLES } from '@/components/reviews/rating-columns';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import type { Cycle } from '@/domain/cycles/cycle';
import { sumProgress } from '@/domain/cycles/cycle-results';
import { NAMED_KINDS } from '@/domain/reviews/assignment';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useIsOnline } from '@/hooks/session/use-session-state';

import { CycleBadge } from './cycle-badge';

interface CountBarProps {
  label: string;
  submittedCount: number;
  totalCount: number;
  tone?: Tone;
}

function CountBar({ label, submittedCount, totalCount, tone }: CountBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" tone="secondary">
          {totalCount === 0
            ? 'None assigned'
            : `${submittedCount.toLocaleString('en-GB')} of ${totalCount.toLocaleString('en-GB')}`}
        </Text>
      </View>
      <ProgressBar label={label} progress={totalCount === 0 ? 0 : submittedCount / totalCount} tone={tone} />
    </View>
  );
}

export function CompletionBar({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { data: progress } = useCycleProgress(cycle);
  return progress ? <CountBar label="Submitted" {...sumProgress(progress)} /> : null;
}

function ProgressStatus({ isError, onRetry }: { isError: boolean; onRetry: () => unknown }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="warning" icon="cloud-off" message="Completion needs a connection." />;
  if (isError) {
    return (
      <Notice
        tone="error"
        icon="error-outline"
        message="We couldn’t load the completion."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <SkeletonGroup>
      {NAMED_KINDS.map((kind) => (
        <Skeleton key={kind} height={28} />
      ))}
    </SkeletonGroup>
  );
}

export function CompletionCard({ cycle }: { cycle: Cycle }): ReactElement {
  const { data: progress, isError, refetch } = useCycleProgress(cycle);
  const total = progress && sumProgress(progress);

  return (
    <Card>
      <View style={styles.labels}>
        <View accessible>
          <Text variant="largeTitle">
            {formatPercentage(total ? calculatePercentage(total.submittedCount, total.totalCount) : null)}
          </Text>
          <Text variant="caption" tone="secondary">
            Completion rate
          </Text>
        </View>
        <CycleBadge cycle={cycle} />
      </View>
      {progress ? (
        NAMED_KINDS.map((kind) => <CountBar key={kind} {...KIND_STYLES[kind]} {...progress[kind]} />)
      ) : (
        <ProgressStatus isError={isError} onRetry={refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
