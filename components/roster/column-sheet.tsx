import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import {
  assignColumn,
  FIELD_LABELS,
  getMappedField,
  type ColumnMapping,
  type RosterField,
} from '@/domain/roster/column-mapping';
import { describeSamples, getColumnLabel, type RosterColumn } from '@/domain/roster/sample-columns';

const FIELD_HINTS: Partial<Record<RosterField, string>> = {
  email: 'With several columns, a blank falls back to the next one you ticked.',
  manager: 'Tick every column with the manager’s address, ID or name.',
  employeeId: 'Used only to find managers. It stays on this phone.',
  status: 'Next you’ll see each value, and can choose who is skipped.',
  activeFlag: 'People marked “no” are skipped.',
  leftFlag: 'People marked “yes” are skipped.',
  leavingDate: 'People whose leaving date has passed are skipped.',
};

interface ColumnSheetProps {
  visible: boolean;
  field: RosterField;
  columns: readonly RosterColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnSheet({
  visible,
  field,
  columns,
  mapping,
  onChange,
  onClose,
}: ColumnSheetProps): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={FIELD_LABELS[field]}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text variant="subhead" tone="secondary">
        {FIELD_HINTS[field] ?? 'Tick the column that holds it.'}
      </Text>
      {columns
        .filter(({ index, samples }) => samples.length > 0 || getMappedField(mapping, index))
        .map((column) => {
          const mappedField = getMappedField(mapping, column.index);
          return (
            <Checkbox
              key={column.index}
              label={getColumnLabel(column)}
              checked={mappedField === field}
              onChange={(isChecked) =>
                onChange(assignColumn(mapping, column.index, isChecked ? field : undefined))
              }
            >
              <Text variant="bodyStrong">{getColumnLabel(column)}</Text>
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {describeSamples(column)}
              </Text>
              {mappedField && mappedField !== field && (
                <Text variant="caption" tone="brand">{`Used for: ${FIELD_LABELS[mappedField]}`}</Text>
              )}
            </Checkbox>
          );
        })}
    </BottomSheet>
  );
}
