import type { ReactElement } from 'react';

import { OrganisationSettingsScreen } from '@/components/organisations/organisation-settings-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function OrganisationSettingsRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <OrganisationSettingsScreen />
    </RoleGuard>
  );
}
