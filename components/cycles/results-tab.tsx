import type { ReactElement } from 'react';

import { QueryStatusView } from '@/components/live-queries/query-status-view';
import { DepartmentComparison } from '@/components/results/department-comparison';
import { DistributionChart } from '@/components/results/distribution-chart';
import { RatingColumns } from '@/components/reviews/rating-columns';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { sumDistributions, sumNumbers, type CycleResults } from '@/domain/cycles/cycle-results';
import { formatCount } from '@/domain/text/format-count';
import { useCycleResults } from '@/hooks/results/use-cycle-results';
import { useExportCycle } from '@/hooks/results/use-export-cycle';

function Results({ cycle, results }: { cycle: Cycle; results: CycleResults }): ReactElement {
  const exportCycle = useExportCycle(cycle);
  const { reviewCount, overallRatings } = results;
  if (reviewCount === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title="No results yet"
        message="Ratings appear here as reviews are submitted."
      />
    );
  }
  const questions = results.questions.filter(
    ({ distributions }) => sumNumbers(sumDistributions(Object.values(distributions))) > 0,
  );
  const poolNote =
    cycle.status === 'closed'
      ? ' Anonymous reviews count only where enough were submitted.'
      : ' Anonymous reviews count after the close.';

  return (
    <>
      <DepartmentComparison cycle={cycle} results={results} />
      {sumNumbers(overallRatings) > 0 && (
        <Card>
          <Text role="heading" variant="headline">
            People by overall rating
          </Text>
          <DistributionChart
            unit="count"
            series={[{ label: 'Overall rating', distribution: overallRatings, tone: 'brand' }]}
          />
        </Card>
      )}
      {questions.length > 0 && <SectionHeader title="By question" />}
      {questions.map(({ questionId, distributions }) => (
        <Card key={questionId}>
          <Text role="heading" variant="headline" userContent>
            {cycle.questions.find(({ id }) => id === questionId)?.prompt}
          </Text>
          <RatingColumns distributions={distributions} />
        </Card>
      ))}
      <Text variant="subhead" tone="secondary">
        {`From ${formatCount(reviewCount, 'submitted review')}. Written answers are under People.`}
        {hasPools(cycle.settings) && poolNote}
      </Text>
      <Button
        label="Export results as CSV"
        icon="ios-share"
        variant="secondary"
        onPress={() => exportCycle.run('results')}
      />
    </>
  );
}

export function ResultsTab({ cycle }: { cycle: Cycle }): ReactElement {
  const query = useCycleResults(cycle);
  const { data: results, isRefetching, refetch } = query;

  return (
    <ScreenBody onRefresh={refetch} refreshing={isRefetching}>
      {results?.isOwnWithheld && (
        <Notice
          inline
          icon="lock"
          message="What others said about you is left out until your results are released."
        />
      )}
      {results ? (
        <Results cycle={cycle} results={results} />
      ) : (
        <QueryStatusView query={query} skeleton={<CardSkeleton />} />
      )}
    </ScreenBody>
  );
}
