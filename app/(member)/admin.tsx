import type { ReactElement } from 'react';

import { AdminScreen } from '@/components/admin/admin-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function AdminRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <AdminScreen />
    </RoleGuard>
  );
}
