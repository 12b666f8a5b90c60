import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import {
  assignColumn,
  getMappedField,
  type ColumnMapping,
  type RosterField,
} from '@/domain/roster/column-mapping';
import { describeColumns } from '@/domain/roster/describe-columns';
import type { RosterTable } from '@/domain/roster/read-roster-table';

const FIELD_OPTIONS: readonly { value: RosterField | ''; label: string }[] = [
  { value: '', label: 'Don’t use' },
  { value: 'email', label: 'E-mail address' },
  { value: 'name', label: 'Full name' },
  { value: 'firstName', label: 'First name' },
  { value: 'preferredFirstName', label: 'Preferred first name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'jobTitle', label: 'Job title' },
  { value: 'department', label: 'Department' },
  { value: 'manager', label: 'Manager (address, ID or name)' },
  { value: 'employeeId', label: 'Employee ID (to find managers)' },
  { value: 'fallbackEmail', label: 'E-mail address, if missing' },
  { value: 'status', label: 'Status (to skip leavers)' },
  { value: 'accountType', label: 'Account type (to skip guests)' },
];

interface ColumnMappingStepProps {
  table: RosterTable;
  initialMapping: ColumnMapping;
  onApply: (mapping: ColumnMapping) => Promise<void>;
}

export function ColumnMappingStep({ table, initialMapping, onApply }: ColumnMappingStepProps): ReactElement {
  const [mapping, setMapping] = useState(initialMapping);
  const hasAddressColumn = (mapping.email ?? mapping.fallbackEmail) !== undefined;

  return (
    <Screen
      title="Match the columns"
      footer={
        <>
          {!hasAddressColumn && (
            <Notice inline tone="error" message="Choose the column with e-mail addresses." />
          )}
          <Button label="Update preview" disabled={!hasAddressColumn} onPress={() => onApply(mapping)} />
        </>
      }
    >
      <Text variant="subhead" tone="secondary">
        Tell us what each column holds. Columns you don’t use stay on this phone.
      </Text>
      {describeColumns(table).map(({ index, title, example }) => (
        <SelectField
          key={index}
          label={title}
          hint={`For example: ${example}`}
          options={FIELD_OPTIONS}
          value={getMappedField(mapping, index) ?? ''}
          onChange={(field) => setMapping(assignColumn(mapping, index, field || undefined))}
        />
      ))}
    </Screen>
  );
}
