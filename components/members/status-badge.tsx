import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { hasUnsentInvitation } from '@/domain/members/invitations';

export function StatusBadge({ member }: { member: DirectoryMember }): ReactElement {
  if (hasUnsentInvitation(member)) return <Badge label="Not sent" tone="warning" />;
  if (member.status === 'invited') return <Badge label="Invited" tone="info" />;
  if (member.status === 'active') return <Badge label="Active" tone="success" />;
  return <Badge label="Deactivated" />;
}
