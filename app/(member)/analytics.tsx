import type { ReactElement } from 'react';

import { AnalyticsScreen } from '@/components/analytics/analytics-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function AnalyticsRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <AnalyticsScreen />
    </RoleGuard>
  );
}
