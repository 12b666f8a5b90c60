import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { assignColumn, type ColumnMapping } from '@/domain/roster/column-mapping';
import { findUnusedColumns } from '@/domain/roster/find-unused-columns';
import { countOpenQuestions, NO_ANSWERS, type RosterAnswers } from '@/domain/roster/reading-rules';
import { restoreMapping, type SavedMapping } from '@/domain/roster/saved-mapping';
import { formatCount } from '@/domain/text/format-count';
import { useValueProfile } from '@/hooks/roster/use-value-profile';
import type { RosterSheet, RosterSource } from '@/lib/roster/read-roster-source';

import { DateOrderQuestion } from './date-order-question';
import { FieldList } from './field-list';
import { StatusList } from './status-list';
import { UnusedColumnList } from './unused-column-list';

export interface ColumnChoices {
  sheet: RosterSheet;
  /** Null until the admin changes the saved or suggested mapping. */
  editedMapping: ColumnMapping | null;
  answers: RosterAnswers;
}

export function createColumnChoices(sheet: RosterSheet): ColumnChoices {
  return { sheet, editedMapping: null, answers: NO_ANSWERS };
}

interface ColumnsStepProps {
  source: RosterSource;
  choices: ColumnChoices;
  savedMapping: SavedMapping | null;
  onChange: (choices: ColumnChoices) => void;
  onConfirm: (mapping: ColumnMapping) => Promise<unknown>;
  onBack: () => void;
}

export function ColumnsStep({
  source,
  choices,
  savedMapping,
  onChange,
  onConfirm,
  onBack,
}: ColumnsStepProps): ReactElement {
  const { sheet, editedMapping, answers } = choices;
  const { table } = sheet;
  // Each new mapping object profiles the whole table again.
  const restored = useMemo(() => restoreMapping(table, savedMapping), [table, savedMapping]);
  const mapping = editedMapping ?? restored.mapping;
  const valueProfile = useValueProfile(table, mapping);
  usePreventRemove(true, onBack);

  const statusValues = valueProfile?.statusValues ?? [];
  const dateQuestion = valueProfile?.dates.question;
  const openQuestionCount = valueProfile ? countOpenQuestions(valueProfile, answers) : 0;
  const changeMapping = (newMapping: ColumnMapping): void =>
    onChange({ ...choices, editedMapping: newMapping });
  const changeAnswers = (newAnswers: Partial<RosterAnswers>): void =>
    onChange({ ...choices, answers: { ...answers, ...newAnswers } });
  const statusListProps = {
    columns: table.columns,
    answers: answers.statuses,
    onChange: (statuses: RosterAnswers['statuses']) => changeAnswers({ statuses }),
  };

  return (
    <Screen
      title="Check the columns"
      subtitle={`${source.name} · ${formatCount(table.records.length, 'row')}`}
      footer={
        <>
          {!mapping.email && (
            <Notice inline tone="error" message="Choose the column with e-mail addresses." />
          )}
          {openQuestionCount > 0 && (
            <Notice
              inline
              tone="warning"
              icon="help-outline"
              message={`Answer ${formatCount(openQuestionCount, 'question')} first.`}
            />
          )}
          <Button
            label="Preview import"
            disabled={!mapping.email || !valueProfile || openQuestionCount > 0}
            onPress={() => onConfirm(mapping)}
          />
        </>
      }
    >
      {source.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`${source.sheets.length} sheets hold addresses. Import them one at a time.`}
          options={source.sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet.name}
          onChange={(sheetName) =>
            onChange(createColumnChoices(source.sheets.find(({ name }) => name === sheetName) ?? sheet))
          }
        />
      )}
      <StatusList
        {...statusListProps}
        title="Do these people still work here?"
        subtitle="We can’t tell from their status."
        values={statusValues.filter(({ status }) => status === null)}
      />
      {dateQuestion && (
        <DateOrderQuestion
          question={dateQuestion}
          value={answers.dateOrder}
          onChange={(dateOrder) => changeAnswers({ dateOrder })}
        />
      )}
      <UnusedColumnList
        unusedColumns={findUnusedColumns(table.columns, mapping)}
        onUse={({ column, field }) => changeMapping(assignColumn(mapping, column.index, field))}
      />
      <FieldList
        columns={table.columns}
        mapping={mapping}
        isRemembered={restored.isSameLayout && !editedMapping}
        onChange={changeMapping}
      />
      <StatusList
        {...statusListProps}
        title="Who is imported"
        subtitle="People who have left, guests and bots are skipped."
        values={statusValues.filter(({ status }) => status !== null)}
      />
      <Notice inline icon="lock" message="Columns you don’t use stay on this phone." />
    </Screen>
  );
}
