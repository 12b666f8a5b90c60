import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { Analytics } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { sumNumbers } from '@/domain/cycles/cycle-results';
import { formatInteger } from '@/domain/text/format-count';

import { MeterRow } from './meter-row';

interface ValueTagsSectionProps {
  valueTags: Analytics['valueTags'];
  receivedCount: number;
}

export function ValueTagsSection({ valueTags, receivedCount }: ValueTagsSectionProps): ReactElement | null {
  if (valueTags.length === 0) return null;

  const rankedTags = [...valueTags].sort((first, second) => second.count - first.count);
  const otherCount = receivedCount - sumNumbers(valueTags.map(({ count }) => count));

  return (
    <>
      <SectionHeader
        title="Recognition by value"
        subtitle={`Received in the last ${WINDOW_DAY_COUNT} days`}
      />
      <ListGroup>
        {receivedCount === 0 ? (
          <ListRow
            icon="emoji-events"
            title="No recent recognition"
            subtitle="Is there someone you’d like to thank?"
            onPress={() => router.navigate('/recognition/give')}
          />
        ) : (
          rankedTags.map(({ valueTag, count }) => (
            <MeterRow
              key={valueTag}
              label={valueTag}
              value={formatInteger(count)}
              progress={count / receivedCount}
            />
          ))
        )}
        {otherCount > 0 && (
          <MeterRow
            label="Other or no value"
            value={formatInteger(otherCount)}
            progress={otherCount / receivedCount}
            tone="neutral"
          />
        )}
      </ListGroup>
    </>
  );
}
