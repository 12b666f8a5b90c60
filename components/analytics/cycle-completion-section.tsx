import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useCurrentMember } from '@/context/identity-context';
import type { CycleCompletion } from '@/domain/analytics/analytics';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { formatInteger } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';

import { MeterRow } from './meter-row';

function CycleRow({ id, name, status, dueDate, submittedCount, totalCount }: CycleCompletion): ReactElement {
  const today = useToday();
  const isAdmin = useCurrentMember().role === 'admin';
  const percentage = calculatePercentage(submittedCount, totalCount);
  const counts =
    totalCount === 0
      ? 'No reviews'
      : `${formatInteger(submittedCount)} of ${formatInteger(totalCount)} submitted`;

  return (
    <MeterRow
      label={name}
      value={formatPercentage(percentage)}
      progress={(percentage ?? 0) / 100}
      tone={status === 'open' ? 'brand' : 'success'}
      caption={`${counts} · ${status === 'open' ? describeDueDate(dueDate, today) : 'Closed'}`}
      onPress={isAdmin ? () => router.navigate(`/cycles/${id}`) : undefined}
    />
  );
}

export function CycleCompletionSection({ cycles }: { cycles: readonly CycleCompletion[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Review completion" />
      {cycles.length > 0 ? (
        <ExpandableList items={cycles} renderItem={(cycle) => <CycleRow key={cycle.id} {...cycle} />} />
      ) : (
        <ListGroup>
          <ListRow
            icon="event-repeat"
            iconTone="neutral"
            title="No review cycles yet"
            subtitle="Each cycle appears here once it’s launched."
          />
        </ListGroup>
      )}
    </>
  );
}
