import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/context/session-context';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createClosedCyclesQuery } from '@/lib/reviews/review-queries';

export function PastCycles(): ReactElement {
  const result = useLiveQuery(createClosedCyclesQuery(useSession()));

  return (
    <LiveList
      result={result}
      layout="rows"
      renderItem={({ item: cycle, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === result.items.length - 1}>
          <ListRow
            icon="fact-check"
            iconTone="success"
            title={cycle.name}
            subtitle={formatCycleDates(cycle)}
            onPress={() => router.navigate(`/reviews/results/${cycle.id}`)}
          />
        </ListGroupItem>
      )}
      empty={
        <EmptyState
          icon="history"
          title="No past cycles yet"
          message="When a cycle closes, you can read your reviews here."
        />
      }
    />
  );
}
