import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { RatingColumns } from '@/components/reviews/rating-columns';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen-body';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import type { CycleResults } from '@/domain/cycles/cycle-results';
import { formatCount } from '@/domain/text/format-count';
import { useCycleResults } from '@/hooks/results/use-cycle-results';

import { ExportButton } from './export-button';
import { RatingDistribution } from './rating-distribution';

function Results({ cycle, results }: { cycle: Cycle; results: CycleResults }): ReactElement {
  if (results.reviewCount === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title="No results yet"
        message="Ratings appear here as reviews are submitted."
      />
    );
  }
  return (
    <>
      <Text variant="subhead" tone="secondary">
        {`From ${formatCount(results.reviewCount, 'submitted review')}. Written answers are under People.`}
      </Text>
      <ExportButton cycle={cycle} kind="results" />
      {results.questions.map(({ questionId, distributions }) => (
        <Card key={questionId}>
          <Text role="heading" variant="headline" userContent>
            {cycle.questions.find(({ id }) => id === questionId)?.prompt}
          </Text>
          <RatingColumns distributions={distributions} />
          <RatingDistribution distributions={distributions} />
        </Card>
      ))}
    </>
  );
}

export function ResultsTab({ cycle }: { cycle: Cycle }): ReactElement {
  const { data: results, isError, isRefetching, refetch } = useCycleResults(cycle);

  return (
    <ScreenBody onRefresh={refetch} refreshing={isRefetching}>
      {!!results?.withheldCount && (
        <Notice icon="lock" message="Others’ reviews of you are left out until the cycle closes." />
      )}
      {results ? (
        <Results cycle={cycle} results={results} />
      ) : (
        <LiveStatusView
          status={isError ? 'unavailable' : 'loading'}
          onRetry={refetch}
          skeleton={<CardSkeleton />}
        />
      )}
    </ScreenBody>
  );
}
