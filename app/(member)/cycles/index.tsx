import type { ReactElement } from 'react';

import { CyclesScreen } from '@/components/cycles/cycles-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function CyclesRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <CyclesScreen />
    </RoleGuard>
  );
}
