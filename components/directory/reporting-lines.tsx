import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { useOptionalMember, useReports } from '@/hooks/directory/use-directory';

import { openPerson } from './member-avatar';
import { MemberRow } from './member-row';

const INITIAL_REPORT_COUNT = 4;
const REPORT_PAGE_SIZE = 20;

export function ReportingLines({ person }: { person: DirectoryMember }): ReactElement {
  const manager = useOptionalMember(person.managerId);
  const reports = useReports(person.id);
  const [visibleCount, setVisibleCount] = useState(INITIAL_REPORT_COUNT);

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
      {reports.length > 0 && (
        <>
          <SectionHeader compact title={formatCount(reports.length, 'direct report')} />
          <ListGroup>
            {reports.slice(0, visibleCount).map((report) => (
              <MemberRow key={report.id} member={report} onPress={() => openPerson(report.id)} />
            ))}
            {reports.length > visibleCount && (
              <Button
                label="Show more"
                variant="ghost"
                onPress={() => setVisibleCount(visibleCount + REPORT_PAGE_SIZE)}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
