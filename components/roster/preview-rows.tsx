import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { PreviewRow } from '@/domain/roster/preview-import';
import { getProblemEffect, type RosterProblem } from '@/domain/roster/roster-problem';

const EFFECT_STYLES = {
  rejected: { icon: 'error-outline', tone: 'error', outcome: 'This row is left out' },
  manager_ignored: { icon: 'warning-amber', tone: 'warning', outcome: 'This manager is left out' },
  skipped: { icon: 'person-off', tone: 'neutral', outcome: null },
} as const;

function describeChanges({ isNew, changes: { jobTitle, department }, newManagerName }: PreviewRow): string[] {
  const lines = isNew
    ? [[jobTitle, department].filter(Boolean).join(' · '), newManagerName && `Reports to ${newManagerName}`]
    : [
        jobTitle && `New job title: ${jobTitle}`,
        department && `New department: ${department}`,
        newManagerName && `New manager: ${newManagerName}`,
      ];
  return lines.flatMap((line) => line || []);
}

export function PersonPreviewRow({ previewRow }: { previewRow: PreviewRow }): ReactElement {
  const { row, memberId } = previewRow;

  return (
    <ListRow
      title={row.name}
      subtitle={row.email}
      leading={<Avatar name={row.name} colorSeed={memberId} size={40} />}
    >
      {describeChanges(previewRow).map((line, index) => (
        <Text key={index} variant="caption">
          {line}
        </Text>
      ))}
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
