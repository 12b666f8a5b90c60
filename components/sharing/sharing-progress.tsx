import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatInteger } from '@/domain/text/format-count';
import type { SharingCounts } from '@/lib/results/result-queries';

export function SharingProgress({ cycle, counts }: { cycle: Cycle; counts: SharingCounts }): ReactElement {
  const { pendingCount, sharedCount, acknowledgedCount } = counts;
  const totalCount = pendingCount + sharedCount;
  const shared = `${formatInteger(sharedCount)} of ${formatInteger(totalCount)} shared`;

  return (
    <>
      <Text variant="label">
        {cycle.settings.hasAcknowledgement
          ? `${shared} · ${formatInteger(acknowledgedCount)} acknowledged`
          : shared}
      </Text>
      <ProgressBar label="Shared" progress={totalCount === 0 ? 1 : sharedCount / totalCount} tone="success" />
    </>
  );
}
