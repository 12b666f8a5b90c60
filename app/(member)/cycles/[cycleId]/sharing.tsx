import type { ReactElement } from 'react';

import { SharingScreen } from '@/components/sharing/sharing-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function SharingRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <SharingScreen />
    </RoleGuard>
  );
}
