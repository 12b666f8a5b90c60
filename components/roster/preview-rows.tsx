import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { PreviewRow } from '@/domain/roster/preview-import';
import { getProblemEffect, type RosterProblem } from '@/domain/roster/roster-problem';
import { useOptionalMember } from '@/hooks/directory/use-directory';

const EFFECT_STYLES = {
  rejected: { icon: 'error-outline', tone: 'error', outcome: 'This row is left out' },
  manager_ignored: { icon: 'warning-amber', tone: 'warning', outcome: 'This manager is left out' },
  start_date_ignored: { icon: 'warning-amber', tone: 'warning', outcome: 'This start date is left out' },
  access_kept: { icon: 'error-outline', tone: 'error', outcome: 'They were not deactivated' },
  skipped: { icon: 'person-off', tone: 'neutral', outcome: null },
} as const;

function describeChanges({ isNew, changes, newManagerName }: PreviewRow): string[] {
  const { jobTitle, department } = changes;
  const startDate = changes.startDate && `Start date: ${formatDateWithYear(changes.startDate)}`;
  const lines = isNew
    ? [[jobTitle, department].filter(Boolean).join(' · '), newManagerName && `Reports to ${newManagerName}`]
    : [
        jobTitle && `New job title: ${jobTitle}`,
        department && `New department: ${department}`,
        newManagerName && `New manager: ${newManagerName}`,
      ];
  return [...lines, startDate].flatMap((line) => line || []);
}

export function PersonPreviewRow({ previewRow }: { previewRow: PreviewRow }): ReactElement {
  const { row, memberId, isManagerPending } = previewRow;
  const member = useOptionalMember(memberId);

  return (
    <ListRow
      title={row.name}
      subtitle={row.email}
      leading={member ? <MemberAvatar member={member} /> : <Avatar name={row.name} colorSeed={memberId} />}
    >
      {describeChanges(previewRow).map((line, index) => (
        <Text key={index} variant="caption">
          {line}
        </Text>
      ))}
      {isManagerPending && (
        <Text variant="captionStrong" tone="info">
          You become their manager once they or another admin confirm it
        </Text>
      )}
    </ListRow>
  );
}

export function ProblemRow({ problem }: { problem: RosterProblem }): ReactElement {
  const { icon, tone, outcome } = EFFECT_STYLES[getProblemEffect(problem)];

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={[`Row ${problem.rowNumber}`, problem.name].filter(Boolean).join(' · ')}
      subtitle={problem.message}
    >
      {outcome && (
        <Text variant="captionStrong" tone={tone}>
          {outcome}
        </Text>
      )}
    </ListRow>
  );
}
