import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { CardSkeleton } from '@/components/ui/skeleton';
import type { Analytics } from '@/domain/analytics/analytics';
import { listFindings } from '@/domain/analytics/findings';
import { formatFetchTime } from '@/domain/analytics/format-analytics';
import { useOrganisationSummary } from '@/hooks/analytics/use-organisation-summary';

import { AttentionSection } from './attention-section';
import { DepartmentsSection } from './departments-section';
import { ScopeFigures } from './scope-figures';
import { TotalsNotice } from './totals-notice';
import { TrendCard } from './trend-card';

export function OrganisationSections({ analytics }: { analytics: Analytics }): ReactElement {
  const { document: summary, status, refresh } = useOrganisationSummary();
  const timeLabel = summary ? `Counted on ${formatFetchTime(summary.computedAt)}` : '';

  return (
    <>
      <AttentionSection
        findings={listFindings(analytics, summary?.departments ?? [])}
        scope="organisation"
        emptyMessage={summary ? 'Nothing stands out at the moment.' : null}
      />
      <ScopeFigures
        analytics={analytics}
        trend={
          summary ? (
            <TrendCard months={summary.months} subtitle={timeLabel} />
          ) : (
            <LiveStatusView
              // A missing summary is being computed.
              status={status === 'ready' ? 'loading' : status}
              onRetry={refresh}
              skeleton={<CardSkeleton />}
            />
          )
        }
        comparison={summary && <DepartmentsSection summary={summary} subtitle={timeLabel} />}
      />
      <TotalsNotice />
    </>
  );
}
