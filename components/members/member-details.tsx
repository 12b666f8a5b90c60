import { useState, type ReactElement } from 'react';

import { openPerson } from '@/components/directory/member-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { describeManager } from '@/domain/members/describe-manager';
import { isAvailableMember, ROLE_LABELS } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useOptionalMember, useReports } from '@/hooks/directory/use-directory';

import { DepartmentSheet } from './department-sheet';
import { ManagerSheet } from './manager-sheet';
import { NameSheet } from './name-sheet';
import { RoleSheet } from './role-sheet';
import { StartDateSheet } from './start-date-sheet';

type SheetName = 'name' | 'role' | 'manager' | 'department' | 'startDate';

export function MemberDetails({ member }: { member: DirectoryMember }): ReactElement {
  const manager = useOptionalMember(member.managerId);
  const reports = useReports(member.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function createOpenHandler(sheetName: SheetName): (() => void) | undefined {
    return isAvailableMember(member) ? () => setOpenSheet(sheetName) : undefined;
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ListGroup>
        {member.status === 'invited' && (
          <ListRow icon="edit" title="Name" subtitle={member.name} onPress={createOpenHandler('name')} />
        )}
        <ListRow
          icon="badge"
          title="Role"
          subtitle={ROLE_LABELS[member.role]}
          onPress={createOpenHandler('role')}
        />
        <ListRow
          icon="account-tree"
          title="Manager"
          subtitle={manager ? describeManager(manager) : 'None'}
          onPress={createOpenHandler('manager')}
        />
        <ListRow
          icon="apartment"
          title="Department"
          subtitle={member.department ?? 'None'}
          onPress={createOpenHandler('department')}
        />
        <ListRow
          icon="event"
          title="Start date"
          subtitle={member.startDate ? formatDateWithYear(member.startDate) : 'Not set'}
          onPress={createOpenHandler('startDate')}
        />
        {reports.length > 0 && (
          <ListRow
            icon="groups"
            title={formatCount(reports.length, 'direct report')}
            subtitle={formatNameList(reports.map(({ name }) => name))}
            onPress={() => openPerson(member.id)}
          />
        )}
      </ListGroup>
      <NameSheet member={member} visible={openSheet === 'name'} onClose={closeSheet} />
      <RoleSheet member={member} visible={openSheet === 'role'} onClose={closeSheet} />
      <ManagerSheet member={member} visible={openSheet === 'manager'} onClose={closeSheet} />
      <DepartmentSheet member={member} visible={openSheet === 'department'} onClose={closeSheet} />
      <StartDateSheet member={member} visible={openSheet === 'startDate'} onClose={closeSheet} />
    </>
  );
}
