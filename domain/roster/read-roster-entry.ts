import { cleanAddress, cleanName, cleanText, splitTrailingNote } from '@/domain/members/clean-values';
import { deriveNameFromAddress } from '@/domain/members/derive-name';

import { getColumns, type ColumnMapping, type RosterField } from './column-mapping';
import { isNumeric, isSalutation, isTextValue } from './column-values';
import { findDeparture } from './find-departure';
import { parseDate } from './parse-date';
import { getAddressKey, getEmployeeIdKey, getNameKey } from './person-keys';
import { readCell } from './read-cell';
import type { RosterTable } from './read-roster-table';
import type { ReadingRules } from './reading-rules';
import { importRowSchema, type RosterRow } from './roster';
import type { RosterRecord } from './roster-file';
import { quoteValue, type ProblemCause } from './roster-problem';
import { getColumnLabel, hasMatchingMajority } from './sample-columns';

/** One record's mapped values, before it is checked against the other records and the members. */
export interface RosterEntry {
  row: RosterRow;
  /** False when `row.name` was derived from the address. */
  hasName: boolean;
  /** What another row may call this person: their addresses, names and ids. */
  keys: string[];
  /** Each is an address, an employee id or a name. */
  managerReferences: string[];
  /** Why the row is not imported. */
  exclusion: ProblemCause | null;
  /** Set when the row's values may have shifted. The admin can accept such a row. */
  unevenCells: ProblemCause | null;
  unreadableStartDate: ProblemCause | null;
}

type FieldReader = (field: RosterField) => string[];

/** Returns the name to store first, then any other name that the row gives the person. */
function listNames(readField: FieldReader, lastName: string): string[] {
  const [fullName = ''] = readField('name').map(cleanName);
  const firstNames = [...readField('preferredFirstName'), ...readField('firstName')].map(cleanName);
  // Beside a first-name column, a one-word "Name" is the surname.
  const isOneWordName = firstNames.length > 0 && !fullName.includes(' ');
  const surname = lastName || (isOneWordName && !firstNames.includes(fullName) ? fullName : '');
  const joinedNames = firstNames.map((firstName) => `${firstName} ${surname}`.trim());
  return [isOneWordName ? '' : fullName, ...joinedNames, firstNames.length === 0 ? surname : ''].filter(
    Boolean,
  );
}

function listManagerReferences(readField: FieldReader): string[] {
  const joinedName = [...readField('managerFirstName'), ...readField('managerLastName')].join(' ');
  // An id of 0 is how some systems write "no manager".
  return [...readField('manager'), joinedName].filter((reference) => !/^0*$/.test(reference));
}

function findInvalidValue(row: RosterRow): ProblemCause | null {
  const issue = importRowSchema.safeParse(row).error?.issues[0];
  if (!issue) return null;
  if (issue.path[0] !== 'email') return { code: 'invalid_value', message: issue.message };

  const message = row.email
    ? `${quoteValue(row.email)} isn’t a valid e-mail address.`
    : 'The e-mail address is missing.';
  return { code: 'invalid_value', message };
}

// An unquoted or a missing delimiter shifts every later value, which could put a salary in the department.
function findExtraCells({ cells }: RosterRecord, { columns }: RosterTable): ProblemCause | null {
  if (cells.slice(columns.length).every((cell) => cleanText(cell) === '')) return null;
  return {
    code: 'extra_cells',
    message: 'This row has more cells than the header. Put quotation marks round text with a comma in it.',
  };
}

function findUnevenCells(
  { cells }: RosterRecord,
  { columns, usualCellCount }: RosterTable,
): ProblemCause | null {
  if ([1, usualCellCount, columns.length].includes(cells.length)) return null;
  return {
    code: 'uneven_cells',
    message: `This row has ${cells.length} cells where others have ${usualCellCount}, so its values may be in the wrong columns.`,
  };
}

// A spreadsheet pads a short row, so in a workbook only the misplaced value shows the shift.
function findMisplacedNumber(
  record: RosterRecord,
  { columns }: RosterTable,
  mapping: ColumnMapping,
): ProblemCause | null {
  const column = [...getColumns(mapping, 'jobTitle'), ...getColumns(mapping, 'department')]
    .flatMap((index) => columns[index] ?? [])
    .find(
      (candidate) =>
        isNumeric(readCell(record, candidate.index)) && hasMatchingMajority(candidate, isTextValue),
    );
  if (!column) return null;
  return {
    code: 'uneven_cells',
    message: `${getColumnLabel(column)} is a number in this row, so its values may be in the wrong columns.`,
  };
}

export function readRosterEntry(
  record: RosterRecord,
  table: RosterTable,
  mapping: ColumnMapping,
  rules: ReadingRules,
): RosterEntry {
  const readField: FieldReader = (field) =>
    getColumns(mapping, field)
      .map((index) => readCell(record, index))
      .filter(Boolean);

  const addresses = readField('email').map(cleanAddress);
  const [email = ''] = addresses;
  // "Null" and "None" are surnames, so this cell is not tested for placeholders.
  const lastName = cleanName(record.cells[mapping.lastName?.[0] ?? -1] ?? '').replace(/^(#?n\/a|-+)$/i, '');
  const names = listNames(readField, lastName);
  const nameNotes = readField('name').map((name) => splitTrailingNote(name).note);
  const ids = [...readField('employeeId'), ...nameNotes.filter((note) => /\d/.test(note))];
  const [startDateText = ''] = readField('startDate');
  const startDate = parseDate(startDateText, rules.dateOrder);

  const row = {
    rowNumber: record.rowNumber,
    email,
    name: names[0] ?? deriveNameFromAddress(email),
    jobTitle: readField('jobTitle').find((value) => !isSalutation(value)) ?? null,
    department: readField('department')[0] ?? null,
    startDate: startDate?.date ?? null,
    managerEmail: null,
  };

  return {
    row,
    hasName: names.length > 0,
    keys: [
      ...addresses.map(getAddressKey),
      ...[row.name, ...names.slice(1)].map(getNameKey),
      ...ids.map(getEmployeeIdKey),
    ],
    managerReferences: listManagerReferences(readField),
    exclusion:
      findExtraCells(record, table) ??
      findDeparture(record, { table, mapping, rules, startDate: row.startDate }) ??
      findInvalidValue(row),
    unevenCells: findUnevenCells(record, table) ?? findMisplacedNumber(record, table, mapping),
    unreadableStartDate: startDate
      ? null
      : {
          code: 'unreadable_start_date',
          message: `We can’t read the start date ${quoteValue(startDateText)}.`,
        },
  };
}
