import { getCalendarDate } from '@/domain/dates/calendar-date';
import { createDepartmentMatcher } from '@/domain/members/clean-values';
import { findReportingLoops } from '@/domain/members/reporting-lines';
import { runSteps } from '@/domain/scheduling/steps';
import { formatNameList } from '@/domain/text/format-name-list';

import { checkIdentities, type ExistingPerson, type IdentityOptions } from './check-identities';
import type { ColumnMapping } from './column-mapping';
import { readRosterEntry, type RosterEntry } from './read-roster-entry';
import type { RosterTable } from './read-roster-table';
import { createReadingRules, NO_ANSWERS, profileValues, type ReadingRules } from './reading-rules';
import { createManagerResolver } from './resolve-manager';
import type { RosterRow } from './roster';
import { createProblem, sortProblemsByRow, type RosterProblem } from './roster-problem';

/** A longer loop is described by its length, so that each of its rows does not repeat every name. */
const MAX_NAMED_LOOP_LENGTH = 5;

export interface Roster {
  /** The rows to import. A row whose only problem is its manager is here, with a null `managerEmail`. */
  rows: RosterRow[];
  problems: RosterProblem[];
  /** The rows of people who have left and have no other row. Each also has an `inactive_account` problem. */
  leaverRows: RosterRow[];
}

function resolveRows(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
): Omit<Roster, 'leaverRows'> {
  const resolveManager = createManagerResolver(entries, members);
  const matchDepartment = createDepartmentMatcher(
    members.map(({ department }) => department ?? null),
    entries.map(({ row }) => row.department),
  );
  const rows: RosterRow[] = [];
  const problems: RosterProblem[] = [];

  for (const { row, managerReferences, exclusion, unreadableStartDate } of entries) {
    if (exclusion) {
      problems.push(createProblem(row, exclusion));
      continue;
    }
    const resolution = resolveManager(managerReferences);
    if ('problem' in resolution) problems.push(createProblem(row, resolution.problem));
    if (unreadableStartDate) problems.push(createProblem(row, unreadableStartDate));
    rows.push({
      ...row,
      department: row.department && matchDepartment(row.department),
      managerEmail: 'problem' in resolution ? null : resolution.managerEmail,
    });
  }
  return { rows, problems };
}

function describeLoop(rows: readonly RosterRow[]): string {
  if (rows.length === 1) return 'Listed as their own manager.';
  const people =
    rows.length > MAX_NAMED_LOOP_LENGTH
      ? `${rows.length} people`
      : formatNameList(rows.map(({ name }) => name));
  return `${people} report to each other in a loop.`;
}

function findLoops(rows: readonly RosterRow[]): RosterRow[][] {
  const rowsByEmail = new Map(rows.map((row) => [row.email, row]));
  return findReportingLoops(rowsByEmail.keys(), (email) => rowsByEmail.get(email)?.managerEmail ?? null).map(
    (emails) => emails.flatMap((email) => rowsByEmail.get(email) ?? []),
  );
}

function listLeaverRows(entries: readonly RosterEntry[]): RosterRow[] {
  const isLeaver = ({ exclusion }: RosterEntry): boolean => exclusion?.code === 'inactive_account';
  const otherAddresses = new Set(entries.filter((entry) => !isLeaver(entry)).map(({ row }) => row.email));
  const rows = entries.filter(isLeaver).flatMap(({ row }) => (otherAddresses.has(row.email) ? [] : row));
  return [...new Map(rows.map((row) => [row.email, row])).values()];
}

function createDefaultRules({ records }: RosterTable, mapping: ColumnMapping): ReadingRules {
  const valueProfile = runSteps(profileValues(records, mapping));
  return createReadingRules(valueProfile, NO_ANSWERS, getCalendarDate(Date.now(), 'UTC'));
}

/**
 * Checks each record on its own, so with `rules` a long table can be read a batch of records at a time.
 * A row that depends on an unanswered question is excluded.
 */
export function readRosterEntries(
  table: RosterTable,
  mapping: ColumnMapping,
  rules: ReadingRules = createDefaultRules(table, mapping),
): RosterEntry[] {
  return table.records.map((record) => readRosterEntry(record, table, mapping, rules));
}

/** Checks the entries against each other and `members`: identities, departments, managers and loops. */
export function resolveRoster(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
  options: IdentityOptions = {},
): Roster {
  const checkedEntries = checkIdentities(entries, members, options);
  const { rows, problems } = resolveRows(checkedEntries, members);

  const loops = findLoops(rows);
  const loopRows = new Set(loops.flat());
  const loopProblems = loops.flatMap((loop) => {
    const message = describeLoop(loop);
    return loop.map((row) => createProblem(row, { code: 'reporting_loop', message }));
  });
  return {
    rows: rows.map((row) => (loopRows.has(row) ? { ...row, managerEmail: null } : row)),
    problems: sortProblemsByRow([...problems, ...loopProblems]),
    leaverRows: listLeaverRows(checkedEntries),
  };
}
