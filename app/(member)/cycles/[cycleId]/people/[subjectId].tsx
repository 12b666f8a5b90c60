import type { ReactElement } from 'react';

import { ParticipantScreen } from '@/components/cycles/participant-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function ParticipantRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <ParticipantScreen />
    </RoleGuard>
  );
}
