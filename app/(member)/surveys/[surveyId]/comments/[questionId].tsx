import type { ReactElement } from 'react';

import { RoleGuard } from '@/components/shell/role-guard';
import { CommentsScreen } from '@/components/surveys/comments-screen';

export default function CommentsRoute(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <CommentsScreen />
    </RoleGuard>
  );
}
