import type { ReactElement, ReactNode } from 'react';

import { LatestSurveySection } from '@/components/surveys/latest-survey-section';
import { sumWeeks, type Analytics } from '@/domain/analytics/analytics';

import { ActiveMembersCard } from './active-members-card';
import { CycleCompletionSection } from './cycle-completion-section';
import { EventTotals } from './event-totals';
import { ValueTagsSection } from './value-tags-section';
import { WeeklyChartCard } from './weekly-chart-card';

interface ScopeFiguresProps {
  analytics: Analytics;
  trend: ReactNode;
  comparison?: ReactNode;
}

/** The figures that a team and the organisation have in common. */
export function ScopeFigures({ analytics, trend, comparison }: ScopeFiguresProps): ReactElement {
  const { weeks, previousCounts, activity, cycles, valueTags, team } = analytics;

  return (
    <>
      <EventTotals weeks={weeks} previousCounts={previousCounts} isOrganisation={team === null} />
      <ActiveMembersCard {...activity} />
      <WeeklyChartCard weeks={weeks} />
      {trend}
      {comparison}
      <LatestSurveySection isTeam={team !== null} />
      <CycleCompletionSection cycles={cycles} />
      <ValueTagsSection valueTags={valueTags} receivedCount={sumWeeks(weeks, 'recognition', 'received')} />
    </>
  );
}
