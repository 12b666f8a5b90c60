import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CycleBadge } from '@/components/cycles/cycle-badge';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { NAMED_KINDS, REVIEWER_LABELS } from '@/domain/reviews/assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import { formatInteger } from '@/domain/text/format-count';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useIsOnline } from '@/hooks/session/use-session-state';

const KIND_TONES = { self: 'brand', manager: 'info', peer: 'success' } as const;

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
            : `${formatInteger(submittedCount)} of ${formatInteger(totalCount)}`}
        </Text>
      </View>
      <ProgressBar label={label} progress={totalCount === 0 ? 0 : submittedCount / totalCount} tone={tone} />
    </View>
  );
}

export function CompletionBar({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { data: progress } = useCycleProgress(cycle);
  return progress ? <CountBar label="Submitted" {...progress.overall} /> : null;
}

function ProgressStatus({ isError, onRetry }: { isError: boolean; onRetry: () => unknown }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Notice tone="warning" icon="cloud-off" message="Completion will load as soon as you’re back online." />
    );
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
  const total = progress?.overall;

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
      {!progress && <ProgressStatus isError={isError} onRetry={refetch} />}
      {progress &&
        NAMED_KINDS.filter((kind) => !isPooledKind(kind, cycle.settings)).map((kind) => (
          <CountBar
            key={kind}
            label={REVIEWER_LABELS[kind]}
            tone={KIND_TONES[kind]}
            {...progress.kinds[kind]}
          />
        ))}
      {hasPools(cycle.settings) && (
        <Notice
          inline
          icon="visibility-off"
          message={`Anonymous reviews count only in the overall rate, several at a time, so it can ${cycle.status === 'open' ? 'lag behind' : 'miss a few'}.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
