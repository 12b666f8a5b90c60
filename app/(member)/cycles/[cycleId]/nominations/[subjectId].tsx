import type { ReactElement } from 'react';

import { ApprovalScreen } from '@/components/nominations/approval-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function ParticipantApprovalRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <ApprovalScreen />
    </RoleGuard>
  );
}
