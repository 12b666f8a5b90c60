import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { MemberSearch } from '@/components/directory/member-search';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { listManagerCandidates } from '@/domain/members/manager-candidates';
import { useAvailableMembers, useOptionalMember } from '@/hooks/directory/use-directory';

interface ManagerFieldProps {
  /** The member who gets the manager, or whose reports do. They are not offered. */
  member: DirectoryMember;
  managerId: string | null;
  onChange: (managerId: string | null) => void;
}

export function ManagerField({ member, managerId, onChange }: ManagerFieldProps): ReactElement {
  const manager = useOptionalMember(managerId);
  const candidates = listManagerCandidates(useAvailableMembers(), member);

  if (!manager) return <MemberSearch members={candidates} onSelect={({ id }) => onChange(id)} />;

  return (
    <>
      <ListGroup>
        <MemberRow
          member={manager}
          trailing={<Button label="Change" variant="secondary" compact onPress={() => onChange(null)} />}
        />
      </ListGroup>
      {manager.role === 'employee' && (
        <Notice inline message={`${getFirstName(manager)} will become a manager.`} />
      )}
    </>
  );
}
