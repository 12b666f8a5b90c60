import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Analytics } from '@/domain/analytics/analytics';
import { listFindings } from '@/domain/analytics/findings';

import { AttentionSection } from './attention-section';
import { DepartmentsSection } from './departments-section';
import { ScopeFigures } from './scope-figures';
import { TotalsNotice } from './totals-notice';
import { TrendCard } from './trend-card';

interface OrganisationSectionsProps {
  analytics: Analytics;
  organisation: NonNullable<Analytics['organisation']>;
}

export function OrganisationSections({ analytics, organisation }: OrganisationSectionsProps): ReactElement {
  const { months, comparison } = organisation;

  return (
    <>
      <AttentionSection
        findings={listFindings(analytics, comparison?.departments ?? [])}
        scope="organisation"
        emptyMessage={comparison ? 'Nothing stands out at the moment.' : null}
      />
      <ScopeFigures
        analytics={analytics}
        trend={<TrendCard months={months} subtitle="Across the organisation" />}
        comparison={
          comparison ? (
            <DepartmentsSection {...comparison} />
          ) : (
            <Notice icon="domain" message="We’re comparing your departments for the first time." />
          )
        }
      />
      <TotalsNotice />
    </>
  );
}
