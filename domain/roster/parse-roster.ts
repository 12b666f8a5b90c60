import { findReportingLoops } from '@/domain/members/reporting-lines';
import { formatNameList } from '@/domain/text/format-name-list';

import type { ColumnMapping } from './column-mapping';
import { readRosterEntry, type RosterEntry } from './read-roster-entry';
import type { RosterTable } from './read-roster-table';
import { createManagerResolver, type ExistingPerson } from './resolve-manager';
import type { RosterRow } from './roster';
import { sortProblemsByRow, type ProblemCause, type RosterProblem } from './roster-problem';

export interface Roster {
  /** The rows to import. A row whose only problem is its manager is here, with a null `managerEmail`. */
  rows: RosterRow[];
  problems: RosterProblem[];
}

function createProblem({ rowNumber, name }: RosterRow, cause: ProblemCause): RosterProblem {
  return { rowNumber, name, ...cause };
}

function excludeDuplicates(entries: readonly RosterEntry[]): RosterEntry[] {
  const firstRowNumbers = new Map<string, number>();
  return entries.map((entry) => {
    if (entry.exclusion) return entry;

    const { email, rowNumber } = entry.row;
    const firstRowNumber = firstRowNumbers.get(email);
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(email, rowNumber);
      return entry;
    }
    const message = `${email} is already in row ${firstRowNumber}.`;
    return { ...entry, exclusion: { code: 'duplicate_address', message } };
  });
}

function resolveManagers(entries: readonly RosterEntry[], members: readonly ExistingPerson[]): Roster {
  const resolveManager = createManagerResolver(entries, members);
  const roster: Roster = { rows: [], problems: [] };

  for (const { row, managerReference, exclusion } of entries) {
    if (exclusion) {
      roster.problems.push(createProblem(row, exclusion));
      continue;
    }
    const resolution = managerReference ? resolveManager(managerReference) : { managerEmail: null };
    if ('problem' in resolution) roster.problems.push(createProblem(row, resolution.problem));
    roster.rows.push('problem' in resolution ? row : { ...row, ...resolution });
  }
  return roster;
}

function removeReportingLoops({ rows, problems }: Roster): Roster {
  const rowsByEmail = new Map(rows.map((row) => [row.email, row]));
  const loops = findReportingLoops(
    rowsByEmail.keys(),
    (email) => rowsByEmail.get(email)?.managerEmail ?? null,
  );

  const loopProblems = loops.flatMap((emails) => {
    const loopRows = emails.flatMap((email) => rowsByEmail.get(email) ?? []);
    const names = formatNameList(loopRows.map(({ name }) => name));
    const message =
      loopRows.length === 1 ? 'Listed as their own manager.' : `${names} report to each other in a loop.`;
    return loopRows.map((row) => createProblem(row, { code: 'reporting_loop', message }));
  });

  const loopEmails = new Set(loops.flat());
  return {
    rows: rows.map((row) => (loopEmails.has(row.email) ? { ...row, managerEmail: null } : row)),
    problems: sortProblemsByRow([...problems, ...loopProblems]),
  };
}

/** Checks each record on its own, so a long table can be read a batch of records at a time. */
export function readRosterEntries(
  { columnTitles, records }: RosterTable,
  mapping: ColumnMapping,
): RosterEntry[] {
  return records.map((record) => readRosterEntry(record, mapping, columnTitles?.length ?? Infinity));
}

/** Checks the entries against each other and `members`: repeated addresses, managers and loops. */
export function resolveRoster(entries: readonly RosterEntry[], members: readonly ExistingPerson[]): Roster {
  return removeReportingLoops(resolveManagers(excludeDuplicates(entries), members));
}
