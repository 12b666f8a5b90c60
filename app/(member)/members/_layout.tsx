import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RoleGuard } from '@/components/shell/role-guard';

export default function MembersLayout(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
