import { deriveNameFromAddress } from '@/domain/members/derive-name';

import type { ColumnMapping, RosterField } from './column-mapping';
import type { RosterRecord } from './read-csv-records';
import { importRowSchema, type RosterRow } from './roster';
import type { ProblemCause } from './roster-problem';

/** One record's mapped values, before its manager is resolved. */
export interface RosterEntry {
  row: RosterRow;
  employeeId: string;
  /** An address, an employee id or a name; blank for none. */
  managerReference: string;
  /** Why the row is not imported. */
  exclusion: ProblemCause | null;
}

const FALSE_VALUE_PATTERN = /^(false|falsch|faux|no|nein|non|n|0)$/i;
// A reason or a date may follow the keyword, as in "Terminated - voluntary".
const INACTIVE_STATUS_PATTERN =
  /^(suspended|inactive|inaktiv|inactif|not active|terminated|offboarded|disabled|deactivated|deprovisioned|archived|deleted|former|left|leaver|resigned|retired)\b/i;
const MISSING_VALUE_PATTERN = /^(#?n\/a|null|none|[-–—])$/i;

type ValueReader = (field: RosterField) => string;

function createValueReader({ cells }: RosterRecord, mapping: ColumnMapping): ValueReader {
  return (field) => {
    const value = cells[mapping[field] ?? -1] ?? '';
    return MISSING_VALUE_PATTERN.test(value) && field !== 'lastName' ? '' : value;
  };
}

function readName(getValue: ValueReader, email: string): string {
  const name = getValue('name');
  const firstName = getValue('preferredFirstName') || getValue('firstName');
  const lastName = getValue('lastName');
  // Beside a first-name column, a one-word "Name" is the surname.
  if (firstName && !lastName && name && name !== firstName && !name.includes(' '))
    return `${firstName} ${name}`;
  return name || `${firstName} ${lastName}`.trim() || deriveNameFromAddress(email);
}

function findAccountExclusion(getValue: ValueReader): ProblemCause | null {
  if (/^guest$/i.test(getValue('accountType'))) return { code: 'guest_account', message: 'A guest account.' };
  const status = getValue('status');
  if (FALSE_VALUE_PATTERN.test(status) || INACTIVE_STATUS_PATTERN.test(status)) {
    return { code: 'inactive_account', message: 'Marked as not active in your list.' };
  }
  return null;
}

function findInvalidValue(row: RosterRow): ProblemCause | null {
  const issue = importRowSchema.safeParse(row).error?.issues[0];
  if (!issue) return null;
  if (issue.path[0] !== 'email') return { code: 'invalid_value', message: issue.message };

  const message = row.email
    ? `“${row.email}” isn’t a valid e-mail address.`
    : 'The e-mail address is missing.';
  return { code: 'invalid_value', message };
}

// An unquoted delimiter shifts every later value, which could put a salary in the department column.
function findExtraCells({ cells }: RosterRecord, columnCount: number): ProblemCause | null {
  if (!cells.slice(columnCount).some(Boolean)) return null;
  return {
    code: 'extra_cells',
    message: 'This row has more cells than the header. Put quotation marks round text with a comma in it.',
  };
}

export function readRosterEntry(
  record: RosterRecord,
  mapping: ColumnMapping,
  columnCount: number,
): RosterEntry {
  const getValue = createValueReader(record, mapping);
  const email = (getValue('email') || getValue('fallbackEmail')).toLowerCase();
  const row = {
    rowNumber: record.rowNumber,
    email,
    name: readName(getValue, email),
    jobTitle: getValue('jobTitle') || null,
    department: getValue('department') || null,
    managerEmail: null,
  };

  return {
    row,
    employeeId: getValue('employeeId'),
    managerReference: getValue('manager'),
    exclusion: findExtraCells(record, columnCount) ?? findAccountExclusion(getValue) ?? findInvalidValue(row),
  };
}
