import type { ReactElement } from 'react';

import { CycleScreen } from '@/components/cycles/cycle-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function CycleRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <CycleScreen />
    </RoleGuard>
  );
}
