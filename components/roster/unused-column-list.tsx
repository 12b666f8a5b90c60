import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { RosterField } from '@/domain/roster/column-mapping';
import type { UnusedColumn } from '@/domain/roster/find-unused-columns';
import { describeSamples, getColumnLabel } from '@/domain/roster/sample-columns';

function describeField(field: RosterField): string {
  if (field === 'leavingDate') return 'Looks like a leaving date';
  return field.startsWith('manager') ? 'Looks like a manager' : 'Looks like a status';
}

interface UnusedColumnListProps {
  unusedColumns: readonly UnusedColumn[];
  onUse: (unusedColumn: UnusedColumn) => void;
}

export function UnusedColumnList({ unusedColumns, onUse }: UnusedColumnListProps): ReactElement | null {
  if (unusedColumns.length === 0) return null;

  return (
    <>
      <SectionHeader compact title="Not used, but worth a look" />
      <ExpandableList
        items={unusedColumns}
        renderItem={({ column, field }) => (
          <ListRow
            key={column.index}
            title={getColumnLabel(column)}
            subtitle={describeSamples(column)}
            trailing={
              <Button
                label="Use"
                accessibilityLabel={`Use ${getColumnLabel(column)}`}
                variant="secondary"
                compact
                onPress={() => onUse({ column, field })}
              />
            }
          >
            <Text variant="captionStrong" tone="warning">
              {describeField(field)}
            </Text>
          </ListRow>
        )}
      />
    </>
  );
}
