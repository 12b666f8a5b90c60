import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import {
  FIELD_LABELS,
  getColumns,
  ROSTER_FIELDS,
  type ColumnMapping,
  type RosterField,
} from '@/domain/roster/column-mapping';
import { describeSamples, getColumnLabel, type RosterColumn } from '@/domain/roster/sample-columns';

import { ColumnSheet } from './column-sheet';

/** Listed even without a column, so that the admin notices what the file lacks. */
const ESSENTIAL_FIELDS: readonly RosterField[] = ['email', 'jobTitle', 'department', 'manager'];

function isInitiallyListed(field: RosterField, mapping: ColumnMapping): boolean {
  if (mapping[field]) return true;
  if (field === 'name') return !mapping.firstName;
  if (field === 'manager') return !mapping.managerLastName;
  return ESSENTIAL_FIELDS.includes(field);
}

interface FieldListProps {
  columns: readonly RosterColumn[];
  mapping: ColumnMapping;
  isRemembered: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

export function FieldList({ columns, mapping, isRemembered, onChange }: FieldListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<RosterField>('email');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const fields = ROSTER_FIELDS.filter((field) => isExpanded || isInitiallyListed(field, mapping));

  function editField(field: RosterField): void {
    setEditedField(field);
    setIsSheetVisible(true);
  }

  return (
    <>
      <SectionHeader
        compact
        title="What goes where"
        subtitle={
          isRemembered
            ? 'The same columns as your last import. Tap one to change it.'
            : 'Tap one to change its column.'
        }
      />
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            subtitle={mapping[field] ? undefined : 'No column'}
            onPress={() => editField(field)}
          >
            {getColumns(mapping, field)
              .flatMap((index) => columns[index] ?? [])
              .map((column) => (
                <Text key={column.index} variant="caption" tone="secondary" numberOfLines={3}>
                  <Text variant="captionStrong" tone="brand">{`${getColumnLabel(column)}: `}</Text>
                  {describeSamples(column)}
                </Text>
              ))}
          </ListRow>
        ))}
        {!isExpanded && (
          <Button variant="ghost" compact label="Show all fields" onPress={() => setIsExpanded(true)} />
        )}
      </ListGroup>
      <ColumnSheet
        visible={isSheetVisible}
        field={editedField}
        columns={columns}
        mapping={mapping}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
