import type { ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { insertMonthHeadings } from '@/domain/timeline/merge-timeline';
import type { Timeline } from '@/hooks/timeline/use-timeline';

import type { EntryOptions } from './entry-card';
import { TimelineEntryCard } from './entry-cards';

interface TimelineListProps extends EntryOptions {
  timeline: Timeline;
  header: ReactElement;
  emptyTitle?: string;
}

export function TimelineList({
  timeline,
  header,
  emptyTitle = 'Nothing here yet',
  ...options
}: TimelineListProps): ReactElement {
  return (
    <LiveList
      result={{ ...timeline, items: insertMonthHeadings(timeline.items) }}
      header={header}
      // FlashList recycles cards; the key resets the state that belongs to one entry.
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <SectionHeader compact title={item.title} />
        ) : (
          <TimelineEntryCard key={item.id} entry={item} {...options} />
        )
      }
      empty={
        <EmptyState
          icon="timeline"
          title={emptyTitle}
          message="Recognition, feedback, goals, finished 1:1 actions and reviews collect here, month by month."
        />
      }
    />
  );
}
