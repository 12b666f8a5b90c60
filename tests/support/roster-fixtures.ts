import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import { readRosterTable } from '@/domain/roster/read-roster-table';
import type { ExistingPerson } from '@/domain/roster/resolve-manager';

/** Runs the import's parsing steps in one batch. */
export function parseRoster(
  text: string,
  { mapping, members = [] }: { mapping?: ColumnMapping; members?: readonly ExistingPerson[] } = {},
) {
  const table = readRosterTable(text);
  return resolveRoster(readRosterEntries(table, mapping ?? table.suggestedMapping), members);
}

export function readRosterFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/rosters', fileName));
}
