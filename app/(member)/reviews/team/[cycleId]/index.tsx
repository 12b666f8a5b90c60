import type { ReactElement } from 'react';

import { TeamProgressScreen } from '@/components/cycle-progress/team-progress-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function TeamProgressRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <TeamProgressScreen />
    </RoleGuard>
  );
}
