import { formatDateWithYear } from '@/domain/dates/format-date';

import { STATUS_FIELDS } from './classify-status';
import { getColumns, type ColumnMapping } from './column-mapping';
import { getStatusKey } from './count-statuses';
import { parseDate } from './parse-date';
import { hasAddress, readCell } from './read-cell';
import type { RosterTable } from './read-roster-table';
import type { ReadingRules } from './reading-rules';
import type { RosterRecord } from './roster-file';
import { quoteValue, type ProblemCause } from './roster-problem';

interface DepartureContext {
  table: RosterTable;
  mapping: ColumnMapping;
  rules: ReadingRules;
  startDate: string | null;
}

const STATUS_CODES = { left: 'inactive_account', guest: 'guest_account' } as const;

function listStatusCauses(record: RosterRecord, { table, mapping, rules }: DepartureContext): ProblemCause[] {
  return STATUS_FIELDS.flatMap((field) =>
    getColumns(mapping, field).flatMap((index): ProblemCause[] => {
      const value = readCell(record, index);
      const status = rules.statuses[getStatusKey(field, index, value)];
      if (status === 'current') return [];

      const statement = `${table.columns[index]?.title || 'The status'} is ${value ? quoteValue(value) : 'blank'}`;
      if (status) return [{ code: STATUS_CODES[status], message: `${statement}.` }];
      const message = `${statement}, and we don’t know what that means.`;
      return hasAddress(record) ? [{ code: 'uncertain_status', message }] : [];
    }),
  );
}

function listDateCauses(
  record: RosterRecord,
  { mapping, rules, startDate }: DepartureContext,
): ProblemCause[] {
  return getColumns(mapping, 'leavingDate').flatMap((index): ProblemCause[] => {
    const value = readCell(record, index);
    const parsed = parseDate(value, rules.dateOrder);
    if (!parsed) {
      return [{ code: 'uncertain_status', message: `We can’t read the leaving date ${quoteValue(value)}.` }];
    }
    if (parsed.date === null || parsed.date >= rules.today) return [];
    // Someone who was hired again keeps the leaving date of their earlier employment.
    if (startDate !== null && parsed.date < startDate) return [];
    return [{ code: 'inactive_account', message: `Left on ${formatDateWithYear(parsed.date)}.` }];
  });
}

/** Returns why the record is not, or may not be, a current employee: a status, a flag or a leaving date. */
export function findDeparture(record: RosterRecord, context: DepartureContext): ProblemCause | null {
  const causes = [...listStatusCauses(record, context), ...listDateCauses(record, context)];
  return (
    causes.find(({ code }) => code === 'inactive_account') ??
    causes.find(({ code }) => code === 'guest_account') ??
    causes[0] ??
    null
  );
}
