import type { ReactElement } from 'react';

import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { useOptionalMember, useReports } from '@/hooks/directory/use-directory';

import { openPerson } from './member-avatar';
import { MemberRow } from './member-row';

export function DirectReports({ managerId }: { managerId: string }): ReactElement | null {
  const reports = useReports(managerId);
  if (reports.length === 0) return null;

  return (
    <>
      <SectionHeader compact title={formatCount(reports.length, 'direct report')} />
      <ExpandableList
        items={reports}
        renderItem={(report) => (
          <MemberRow key={report.id} member={report} onPress={() => openPerson(report.id)} />
        )}
      />
    </>
  );
}

export function ReportingLines({ person }: { person: DirectoryMember }): ReactElement {
  const manager = useOptionalMember(person.managerId);

  return (
    <>
      {manager && (
        <>
          <SectionHeader compact title="Reports to" />
          <ListGroup>
            <MemberRow member={manager} onPress={() => openPerson(manager.id)} />
          </ListGroup>
        </>
      )}
      <DirectReports managerId={person.id} />
    </>
  );
}
