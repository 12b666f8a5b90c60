import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import { previewImport, type ImportPreview } from '@/domain/roster/preview-import';
import type { RosterEntry } from '@/domain/roster/read-roster-entry';
import type { RosterTable } from '@/domain/roster/read-roster-table';
import { createReadingRules, profileValues, type RosterAnswers } from '@/domain/roster/reading-rules';
import type { AcceptableCode } from '@/domain/roster/roster-problem';
import { runStepsInSlices, waitForRender } from '@/domain/scheduling/steps';

import type { ImportProgress } from './import-roster';

export const PREVIEW_BATCH_SIZE = 250;

/** A table, and what the admin has decided about it. */
export interface RosterChoices {
  table: RosterTable;
  mapping: ColumnMapping;
  answers: RosterAnswers;
  acceptedCodes: readonly AcceptableCode[];
}

interface PreviewContext {
  /** Every member, deleted ones included. */
  members: readonly DirectoryMember[];
  actorId: string;
  today: string;
  /** Not called for an organisation that has no deleted member. */
  findDeletedAddresses: (addresses: string[]) => Promise<string[]>;
  /** Not called for a table of one batch, whose preview is ready at once. */
  onProgress: (progress: ImportProgress) => void;
}

async function readEntries(
  { table, mapping, answers }: RosterChoices,
  { today, onProgress }: PreviewContext,
): Promise<RosterEntry[]> {
  const totalCount = table.records.length;
  const entries: RosterEntry[] = [];

  async function reportProgress(): Promise<void> {
    if (totalCount <= PREVIEW_BATCH_SIZE) return;
    onProgress({ phase: 'preview', completedCount: entries.length, totalCount });
    await waitForRender();
  }

  await reportProgress();
  const rules = createReadingRules(
    await runStepsInSlices(profileValues(table.records, mapping)),
    answers,
    today,
  );
  for (const records of splitIntoBatches(table.records, PREVIEW_BATCH_SIZE)) {
    entries.push(...readRosterEntries({ ...table, records }, mapping, rules));
    await reportProgress();
  }
  return entries;
}

/** Builds the preview a batch at a time, and lets the screen render between batches. */
export async function preparePreview(
  choices: RosterChoices,
  context: PreviewContext,
): Promise<ImportPreview> {
  const { acceptedCodes } = choices;
  const entries = await readEntries(choices, context);
  const members = context.members.filter(({ status }) => status !== 'deleted');
  const roster = resolveRoster(entries, members, { acceptedCodes });
  await waitForRender();
  if (members.length === context.members.length) return previewImport(roster, members, context.actorId);

  // Only the addresses that the import would send anyway leave the phone.
  const deletedAddresses = new Set(await context.findDeletedAddresses(roster.rows.map(({ email }) => email)));
  const checkedRoster =
    deletedAddresses.size === 0
      ? roster
      : resolveRoster(entries, members, { acceptedCodes, deletedAddresses });
  return previewImport(checkedRoster, members, context.actorId);
}
