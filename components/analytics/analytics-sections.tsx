import type { ReactElement } from 'react';

import { LatestSurveySection } from '@/components/surveys/latest-survey-section';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { sumWeeks, type Analytics } from '@/domain/analytics/analytics';

import { ActiveMembersCard } from './active-members-card';
import { CycleCompletionSection } from './cycle-completion-section';
import { EventTotals } from './event-totals';
import { NudgesSection } from './nudges-section';
import { ValueTagsSection } from './value-tags-section';
import { WeeklyChartCard } from './weekly-chart-card';

export function AnalyticsSections({ analytics }: { analytics: Analytics }): ReactElement {
  const { weeks, previousCounts, activity, cycles, valueTags, team } = analytics;

  if (team?.reportCount === 0) {
    return (
      <EmptyState
        icon="groups"
        title="No direct reports"
        message="When someone reports to you, your team’s figures will appear here."
      />
    );
  }
  return (
    <>
      <EventTotals weeks={weeks} previousCounts={previousCounts} />
      <WeeklyChartCard weeks={weeks} />
      <ActiveMembersCard {...activity} />
      {team && <NudgesSection unrecognisedReportIds={team.unrecognisedReportIds} />}
      <LatestSurveySection isTeam={team !== null} />
      <CycleCompletionSection cycles={cycles} />
      <ValueTagsSection valueTags={valueTags} receivedCount={sumWeeks(weeks, 'recognition', 'received')} />
      <Notice
        inline
        icon="lock-outline"
        message={
          team?.reportCount === 1
            ? 'You have one direct report, so these totals are their own counts. Nothing here shows who gave feedback, or its tone.'
            : 'Feedback is counted only as totals, never by person, sender or tone.'
        }
      />
    </>
  );
}
