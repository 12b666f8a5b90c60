import type { ReactElement } from 'react';

import { AuditLogScreen } from '@/components/audit/audit-log-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function AuditLogRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <AuditLogScreen />
    </RoleGuard>
  );
}
