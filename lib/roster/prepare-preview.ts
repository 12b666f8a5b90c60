import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import { previewImport, type ImportPreview } from '@/domain/roster/preview-import';
import type { RosterEntry } from '@/domain/roster/read-roster-entry';
import type { RosterTable } from '@/domain/roster/read-roster-table';

import type { ImportProgress } from './import-roster';

export const PREVIEW_BATCH_SIZE = 500;

interface PreviewOptions {
  mapping: ColumnMapping;
  /** Every member who is not deleted. */
  members: readonly DirectoryMember[];
  /** Not called for a table of one batch, whose preview is ready at once. */
  onProgress: (progress: ImportProgress) => void;
}

/** Builds the preview a batch at a time, and lets the screen render between batches. */
export async function preparePreview(
  table: RosterTable,
  { mapping, members, onProgress }: PreviewOptions,
): Promise<ImportPreview> {
  const totalCount = table.records.length;
  const entries: RosterEntry[] = [];

  async function reportProgress(): Promise<void> {
    if (totalCount <= PREVIEW_BATCH_SIZE) return;
    onProgress({ phase: 'preview', completedCount: entries.length, totalCount });
    await new Promise((resolve) => setTimeout(resolve, 0));
  }

  for (const records of splitIntoBatches(table.records, PREVIEW_BATCH_SIZE)) {
    await reportProgress();
    entries.push(...readRosterEntries({ ...table, records }, mapping));
  }
  await reportProgress();
  return previewImport(resolveRoster(entries, members), members);
}
