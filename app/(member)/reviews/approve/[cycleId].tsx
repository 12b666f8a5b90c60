import type { ReactElement } from 'react';

import { ApprovalScreen } from '@/components/nominations/approval-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function TeamApprovalRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ApprovalScreen />
    </RoleGuard>
  );
}
