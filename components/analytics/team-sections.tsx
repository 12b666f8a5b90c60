import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ExpandableList } from '@/components/ui/expandable-list';
import type { Analytics } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { listFindings } from '@/domain/analytics/findings';
import { useNudges } from '@/hooks/analytics/use-nudges';

import { AttentionSection } from './attention-section';
import { NudgeRow } from './nudge-row';
import { ScopeFigures } from './scope-figures';
import { TotalsNotice } from './totals-notice';
import { TrendCard } from './trend-card';

const INITIAL_NUDGE_COUNT = 3;

interface TeamSectionsProps {
  analytics: Analytics;
  team: NonNullable<Analytics['team']>;
}

export function TeamSections({ analytics, team }: TeamSectionsProps): ReactElement {
  const { nudges, isComplete } = useNudges(team.unrecognisedReportIds);

  if (team.reportCount === 0) {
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
      <AttentionSection
        findings={listFindings(analytics, [])}
        scope="team"
        emptyMessage={
          isComplete
            ? `Everyone has had recognition, and a 1:1 scheduled, in the last ${WINDOW_DAY_COUNT} days.`
            : null
        }
      >
        {nudges.length > 0 && (
          <ExpandableList
            items={nudges}
            initialRowCount={INITIAL_NUDGE_COUNT}
            renderItem={(nudge) => <NudgeRow key={nudge.report.id} {...nudge} />}
          />
        )}
      </AttentionSection>
      <ScopeFigures
        analytics={analytics}
        trend={<TrendCard months={team.months} subtitle="Recognition, for the people in your team now" />}
      />
      <TotalsNotice isTeamOfOne={team.reportCount === 1} />
    </>
  );
}
