import type { ReactElement } from 'react';

import { ReportProgressScreen } from '@/components/cycle-progress/report-progress-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function ReportProgressRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ReportProgressScreen />
    </RoleGuard>
  );
}
