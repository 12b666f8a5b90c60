import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useCurrentMember } from '@/context/identity-context';

interface RoleGuardProps {
  minimumRole: 'manager' | 'admin';
  children: ReactNode;
}

/** Replaces its screens as soon as the member loses the role. The rules and functions enforce the access. */
export function RoleGuard({ minimumRole, children }: RoleGuardProps): ReactElement {
  const { role } = useCurrentMember();
  if (role === 'admin' || role === minimumRole) return <>{children}</>;

  return (
    <Screen>
      <EmptyState
        icon="lock"
        tone="neutral"
        title={minimumRole === 'admin' ? 'This is for admins' : 'This is for managers and admins'}
        message="If you need access, ask an admin in your organisation."
      />
    </Screen>
  );
}
