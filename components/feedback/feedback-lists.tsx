import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useSession } from '@/context/session-context';
import type { Feedback } from '@/domain/feedback/feedback';
import { useGivenFeedback } from '@/hooks/feedback/use-given-feedback';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createReceivedFeedbackQuery, NO_FEEDBACK_FILTER } from '@/lib/feedback/feedback-queries';

import { ActiveFilters, type FilterProps } from './active-filters';
import { renderFeedbackCard } from './feedback-card';

type FeedbackListProps = FilterProps & { result: LiveQueryResult<Feedback>; empty: ReactElement };

export function FeedbackList({ result, empty, filter, onFilterChange }: FeedbackListProps): ReactElement {
  const isFiltered = filter.tone !== null || filter.personId !== null;

  return (
    <LiveList
      result={result}
      renderItem={renderFeedbackCard}
      header={isFiltered ? <ActiveFilters filter={filter} onFilterChange={onFilterChange} /> : undefined}
      empty={
        isFiltered ? (
          <EmptyState
            icon="filter-list"
            tone="neutral"
            title="Nothing matches"
            message="No feedback here fits those filters."
            action={{ label: 'Clear filters', onPress: () => onFilterChange(NO_FEEDBACK_FILTER) }}
          />
        ) : (
          empty
        )
      }
    />
  );
}

export function ReceivedFeedbackList(filterProps: FilterProps): ReactElement {
  const result = useLiveQuery(createReceivedFeedbackQuery(useSession(), filterProps.filter));

  return (
    <FeedbackList
      {...filterProps}
      result={result}
      empty={
        <EmptyState
          icon="inbox"
          title="No feedback yet"
          message="Feedback from colleagues arrives here. You can ask for some, too."
          action={{ label: 'Request feedback', onPress: () => router.navigate('/feedback/request') }}
        />
      }
    />
  );
}

export function GivenFeedbackList(filterProps: FilterProps): ReactElement {
  const result = useGivenFeedback(filterProps.filter);

  return (
    <FeedbackList
      {...filterProps}
      result={result}
      empty={
        <EmptyState
          icon="chat-bubble-outline"
          title="You haven’t given feedback yet"
          message="A couple of specific sentences can make someone’s week."
          action={{ label: 'Give feedback', onPress: () => router.navigate('/feedback/give') }}
        />
      }
    />
  );
}
