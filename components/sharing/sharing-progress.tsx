import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import type { SharingCounts } from '@/lib/results/result-queries';

export function SharingProgress({ cycle, counts }: { cycle: Cycle; counts: SharingCounts }): ReactElement {
  const { pendingCount, sharedCount, acknowledgedCount } = counts;
  const totalCount = pendingCount + sharedCount;
  const shared = `${sharedCount.toLocaleString('en-GB')} of ${totalCount.toLocaleString('en-GB')} shared`;

  return (
    <>
      <Text variant="label">
        {cycle.settings.hasAcknowledgement
          ? `${shared} · ${acknowledgedCount.toLocaleString('en-GB')} acknowledged`
          : shared}
      </Text>
      <ProgressBar label="Shared" progress={totalCount === 0 ? 1 : sharedCount / totalCount} tone="success" />
    </>
  );
}
