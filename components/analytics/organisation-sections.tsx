import type { ReactElement } from 'react';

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
        findings={listFindings(analytics, comparison.departments)}
        scope="organisation"
        emptyMessage="Nothing stands out at the moment."
      />
      <ScopeFigures
        analytics={analytics}
        trend={<TrendCard months={months} subtitle="Across the organisation" />}
        comparison={<DepartmentsSection {...comparison} />}
      />
      <TotalsNotice />
    </>
  );
}
