import { getColumns, getMappedField, type ColumnMapping, type RosterField } from './column-mapping';
import { hasStatusValues, hasValuesFor, isFlag } from './column-values';
import { listReferenceKeys } from './person-keys';
import { hasMatchingMajority, type RosterColumn } from './sample-columns';
import { readTitleWords, type TitleTerm } from './title-words';

export interface UnusedColumn {
  column: RosterColumn;
  /** The field that the column looks like. */
  field: RosterField;
}

function findLikelyField(column: RosterColumn, personKeys: ReadonlySet<string>): RosterField | null {
  const { terms } = readTitleWords(column.title);
  const hasTerm = (...others: TitleTerm[]): boolean => others.some((term) => terms.has(term));
  if (column.samples.length === 0 || hasTerm('unrelated')) return null;

  if (hasTerm('manager')) {
    if (hasTerm('job', 'title', 'department', 'status') || !hasValuesFor(column, 'manager')) return null;
    if (hasTerm('first', 'last')) return hasTerm('first') ? 'managerFirstName' : 'managerLastName';
    return 'manager';
  }
  if (hasTerm('left', 'end') && (hasTerm('date') || hasValuesFor(column, 'leavingDate')))
    return 'leavingDate';
  if (hasTerm('left', 'active') && hasMatchingMajority(column, isFlag))
    return hasTerm('left') ? 'leftFlag' : 'activeFlag';
  if (hasTerm('status', 'left') || hasStatusValues(column)) return 'status';

  // A column that repeats the names or addresses of people in the file, as a manager column does.
  const hasRepeats = new Set(column.samples).size < column.samples.length;
  const hasMemberReferences = hasMatchingMajority(column, (value) =>
    listReferenceKeys(value).some((key) => personKeys.has(key)),
  );
  return hasRepeats && hasMemberReferences ? 'manager' : null;
}

/** Returns the columns that look like a manager, a status or a leaving date, and that `mapping` leaves out. */
export function findUnusedColumns(columns: readonly RosterColumn[], mapping: ColumnMapping): UnusedColumn[] {
  const personKeys = new Set(
    [...getColumns(mapping, 'email'), ...getColumns(mapping, 'name')]
      .flatMap((index) => columns[index]?.samples ?? [])
      .flatMap(listReferenceKeys),
  );
  return columns.flatMap((column) => {
    const field = getMappedField(mapping, column.index) ? null : findLikelyField(column, personKeys);
    return field ? { column, field } : [];
  });
}
