import type { ReactElement } from 'react';

import { DeletionRequestsScreen } from '@/components/privacy/deletion-requests-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function DeletionRequestsRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <DeletionRequestsScreen />
    </RoleGuard>
  );
}
