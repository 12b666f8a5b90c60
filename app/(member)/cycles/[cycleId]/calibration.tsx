import type { ReactElement } from 'react';

import { CalibrationScreen } from '@/components/calibration/calibration-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function CalibrationRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <CalibrationScreen />
    </RoleGuard>
  );
}
