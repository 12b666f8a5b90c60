import type { ReactElement } from 'react';

import { CycleEditorScreen } from '@/components/cycles/cycle-editor-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function CycleEditorRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <CycleEditorScreen />
    </RoleGuard>
  );
}
