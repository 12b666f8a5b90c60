import {
  acceptsSeveralColumns,
  assignColumn,
  getColumns,
  getMappedField,
  type ColumnMapping,
  type RosterField,
} from './column-mapping';
import { hasPersonalAddresses, hasStatusValues, hasValuesFor } from './column-values';
import { getEmployeeIdKey } from './person-keys';
import { recogniseTitle } from './recognise-title';
import { hasMatchingMajority, type RosterColumn } from './sample-columns';
import { readTitleWords, type TitleTerm } from './title-words';

interface Candidate {
  column: RosterColumn;
  field: RosterField;
  rank: number;
}

/** Larger than any title's rank, so that mismatched values take precedence over the title. */
const VALUE_PENALTY = 100;

function hasTerm({ title }: RosterColumn, ...terms: TitleTerm[]): boolean {
  const titleTerms = readTitleWords(title).terms;
  return terms.some((term) => titleTerms.has(term));
}

function hasFullNames(column: RosterColumn): boolean {
  return hasMatchingMajority(column, (value) => /[ ,]/.test(value));
}

function hasMismatchedValues(column: RosterColumn, field: RosterField): boolean {
  if (field === 'email') return hasTerm(column, 'personal') || hasPersonalAddresses(column);
  return field === 'name' && !hasFullNames(column);
}

/** Returns each pairing of a column and a field that both title and values allow, the best first. */
function listCandidates(columns: readonly RosterColumn[]): Candidate[] {
  return columns
    .flatMap((column) =>
      recogniseTitle(column.title)
        .filter(({ field }) => hasValuesFor(column, field))
        .map(({ field, rank }) => ({
          column,
          field,
          rank: rank + (hasMismatchedValues(column, field) ? VALUE_PENALTY : 0),
        })),
    )
    .sort(
      (first, second) =>
        first.rank - second.rank || second.column.samples.length - first.column.samples.length,
    );
}

function mapByTitle(candidates: readonly Candidate[]): ColumnMapping {
  let mapping: ColumnMapping = {};
  for (const { column, field } of candidates) {
    // A blank work address falls back to the sign-in name, and never to a personal address.
    const acceptsAdditionalColumn =
      field === 'email' ? hasTerm(column, 'principal') : acceptsSeveralColumns(field);
    const isFieldAvailable = acceptsAdditionalColumn || getColumns(mapping, field).length === 0;
    if (isFieldAvailable && !getMappedField(mapping, column.index))
      mapping = assignColumn(mapping, column.index, field);
  }
  return mapping;
}

/** Of several id columns, takes the one that the manager columns refer to most often. */
function chooseIdColumn(
  mapping: ColumnMapping,
  columns: readonly RosterColumn[],
  candidates: readonly Candidate[],
): ColumnMapping {
  const managerValues = getColumns(mapping, 'manager').flatMap((index) => columns[index]?.samples ?? []);
  const managerKeys = new Set(managerValues.map(getEmployeeIdKey));
  function countReferences({ column }: Candidate): number {
    return column.samples.filter((value) => managerKeys.has(getEmployeeIdKey(value))).length;
  }

  const [bestCandidate] = candidates
    .filter(({ field }) => field === 'employeeId')
    .sort((first, second) => countReferences(second) - countReferences(first));
  if (!bestCandidate) return mapping;
  // An id serves only to find managers.
  return assignColumn(mapping, bestCandidate.column.index, managerKeys.size > 0 ? 'employeeId' : undefined);
}

/** Fills the fields that no title named from the values of the unused columns. */
function mapByValues(titleMapping: ColumnMapping, columns: readonly RosterColumn[]): ColumnMapping {
  let mapping = titleMapping;
  function listUnusedColumns(): RosterColumn[] {
    return columns.filter(
      (column) => !getMappedField(mapping, column.index) && !hasTerm(column, 'manager', 'unrelated'),
    );
  }

  if (!mapping.email) {
    const addressColumn = listUnusedColumns().find((column) => hasValuesFor(column, 'email'));
    if (addressColumn) mapping = assignColumn(mapping, addressColumn.index, 'email');
  }
  for (const { index } of listUnusedColumns().filter(hasStatusValues)) {
    mapping = assignColumn(mapping, index, 'status');
  }
  if (!mapping.name && !mapping.firstName && !mapping.lastName && !titleMapping.email) {
    const nameColumn = listUnusedColumns().find((column) =>
      hasMatchingMajority(column, (value) => /^[^@\d]+$/.test(value)),
    );
    if (nameColumn) mapping = assignColumn(mapping, nameColumn.index, 'name');
  }
  return mapping;
}

/** Recognises columns from the words of their titles and from their values. */
export function suggestMapping(columns: readonly RosterColumn[]): ColumnMapping {
  const candidates = listCandidates(columns);
  return mapByValues(chooseIdColumn(mapByTitle(candidates), columns, candidates), columns);
}
