import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ScreenBody } from '@/components/ui/screen-body';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { useClosedCycles } from '@/hooks/cycles/use-member-cycles';

function CyclePage({ pageIndex }: { pageIndex: number }): ReactElement {
  const { status, items, hasNextPage, refresh } = useClosedCycles(pageIndex);
  const [showsNextPage, setShowsNextPage] = useState(false);

  if (items.length === 0) {
    return (
      <LiveStatusView
        status={status}
        onRetry={refresh}
        empty={
          <EmptyState
            icon="history"
            title="No past cycles yet"
            message="When a cycle that you’re in closes, you can read your reviews here."
          />
        }
      />
    );
  }
  return (
    <>
      <ListGroup>
        {items.map((cycle) => (
          <ListRow
            key={cycle.id}
            icon="fact-check"
            iconTone="success"
            title={cycle.name}
            subtitle={formatCycleDates(cycle)}
            onPress={() => router.navigate(`/reviews/results/${cycle.id}`)}
          />
        ))}
      </ListGroup>
      {hasNextPage && showsNextPage && <CyclePage pageIndex={pageIndex + 1} />}
      {hasNextPage && !showsNextPage && (
        <Button label="Show older cycles" variant="secondary" onPress={() => setShowsNextPage(true)} />
      )}
    </>
  );
}

export function PastCycles(): ReactElement {
  const { refresh } = useClosedCycles();

  return (
    <ScreenBody onRefresh={refresh}>
      <CyclePage pageIndex={0} />
    </ScreenBody>
  );
}
