import type { ReactElement } from 'react';

import { DeleteOrganisationScreen } from '@/components/privacy/delete-organisation-screen';
import { RoleGuard } from '@/components/shell/role-guard';

export default function DeleteOrganisationRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <DeleteOrganisationScreen />
    </RoleGuard>
  );
}
