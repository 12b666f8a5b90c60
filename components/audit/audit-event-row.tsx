import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { ListRow } from '@/components/ui/list-row';
import type { AuditEvent } from '@/domain/audit/audit-event';
import { getDisplayName } from '@/domain/directory/directory-member';
import { useAuditEventDescription } from '@/hooks/audit/use-audit-events';
import { useMember } from '@/hooks/directory/use-directory';

export function AuditEventRow({ event }: { event: AuditEvent }): ReactElement {
  const actor = useMember(event.actorId);
  const description = useAuditEventDescription(event);

  return (
    <ListRow
      leading={<MemberAvatarLink member={actor} size={40} />}
      title={description}
      subtitle={`${getDisplayName(actor)} · ${format(event.createdAt, 'd MMM yyyy, HH:mm')}`}
    />
  );
}
