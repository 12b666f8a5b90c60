import type { Steps } from '@/domain/scheduling/steps';

import { classifyStatus, STATUS_FIELDS, type EmploymentStatus, type StatusField } from './classify-status';
import { getColumns, type ColumnMapping } from './column-mapping';
import { hasAddress, readCell } from './read-cell';
import type { RosterRecord } from './roster-file';

export interface StatusValue {
  /** Identifies the value within its column and field. */
  key: string;
  columnIndex: number;
  value: string;
  rowCount: number;
  /** Null when it is not certain. */
  status: EmploymentStatus | null;
}

export function getStatusKey(field: StatusField, columnIndex: number, value: string): string {
  return `${field}/${columnIndex}/${value.toLowerCase()}`;
}

function* countColumn(
  records: readonly RosterRecord[],
  field: StatusField,
  columnIndex: number,
): Steps<StatusValue[]> {
  const valuesByKey = new Map<string, StatusValue>();
  for (const record of records) {
    const value = readCell(record, columnIndex);
    const key = getStatusKey(field, columnIndex, value);
    const existingValue = valuesByKey.get(key);
    if (existingValue) existingValue.rowCount += 1;
    else valuesByKey.set(key, { key, columnIndex, value, rowCount: 1, status: classifyStatus(field, value) });
    yield;
  }

  const values = [...valuesByKey.values()].sort((first, second) => second.rowCount - first.rowCount);
  // Where current staff are marked as such, a blank may be how the file marks everyone else.
  const isBlankCertain = field === 'leftFlag' || !values.some(({ status }) => status === 'current');
  return values.map((item) => (item.value === '' && isBlankCertain ? { ...item, status: 'current' } : item));
}

/** Returns the distinct values of each status column, the most frequent first. */
export function* countStatuses(
  records: readonly RosterRecord[],
  mapping: ColumnMapping,
): Steps<StatusValue[]> {
  const columns = STATUS_FIELDS.flatMap((field) =>
    getColumns(mapping, field).map((index) => ({ field, index })),
  );
  if (columns.length === 0) return [];

  // A footer or a repeated header is not a person's record, so its cells are not counted.
  const personRecords = records.filter(hasAddress);
  const valuesByColumn: StatusValue[][] = [];
  for (const { field, index } of columns)
    valuesByColumn.push(yield* countColumn(personRecords, field, index));
  return valuesByColumn.flat();
}
