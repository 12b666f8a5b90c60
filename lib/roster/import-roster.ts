import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { InvitationDelivery } from '@/domain/members/invitations';
import type { Leaver } from '@/domain/roster/list-leavers';
import type { PreviewRow } from '@/domain/roster/preview-import';
import {
  IMPORT_BATCH_SIZE,
  importMembersContract,
  importRowSchema,
  type RowResult,
} from '@/domain/roster/roster';
import { createRefusalProblem, getProblemEffect, type RosterProblem } from '@/domain/roster/roster-problem';
import { saveImportMappingContract, type SavedMapping } from '@/domain/roster/saved-mapping';
import { callFunction } from '@/lib/callables/call-function';
import { sendInvitations } from '@/lib/members/send-invitations';
import type { FirebaseClients } from '@/lib/services/app-services';

import { deactivateLeavers } from './deactivate-leavers';

export interface ImportProgress {
  phase: 'preview' | 'members' | 'leavers';
  completedCount: number;
  totalCount: number;
}

export interface ImportRequest {
  pendingRows: readonly PreviewRow[];
  /** Those whom the admin chose to deactivate. */
  leavers: readonly Leaver[];
  savedMapping: SavedMapping | null;
  shouldSendInvitations: boolean;
}

export interface ImportResult {
  addedCount: number;
  changedCount: number;
  deactivatedCount: number;
  revokedCount: number;
  /** Members whose move to the acting admin waits for confirmation. */
  pendingManagerCount: number;
  /** What the server refused because the organisation changed after the preview. */
  problems: RosterProblem[];
  /** Null when no invitation was to be sent. */
  delivery: InvitationDelivery | null;
}

type ProgressListener = (progress: ImportProgress) => void;
type PreviewRowResult = RowResult & { previewRow: PreviewRow };

/** False when the only change was a manager who was refused or awaits confirmation. */
function isMemberUpdated({
  previewRow: { isNew, changes },
  refusal,
  isManagerPending,
}: PreviewRowResult): boolean {
  const hasNewManager = !refusal && !isManagerPending && changes.managerId !== undefined;
  return !isNew && (hasNewManager || Boolean(changes.jobTitle ?? changes.department ?? changes.startDate));
}

async function importRows(
  clients: FirebaseClients,
  pendingRows: readonly PreviewRow[],
  onProgress: ProgressListener,
): Promise<PreviewRowResult[]> {
  const results: RowResult[] = [];
  for (const batch of splitIntoBatches(pendingRows, IMPORT_BATCH_SIZE)) {
    onProgress({ phase: 'members', completedCount: results.length, totalCount: pendingRows.length });
    const rows = batch.map(({ row }) => importRowSchema.parse(row));
    results.push(...(await callFunction(clients, importMembersContract, { rows })));
  }
  return pendingRows.flatMap((previewRow, index) =>
    results[index] ? { ...results[index], previewRow } : [],
  );
}

/** Imports the rows in order, one request a batch, then deactivates the leavers. After a failure, a second call completes it. */
export async function importRoster(
  clients: FirebaseClients,
  { pendingRows, leavers, savedMapping, shouldSendInvitations }: ImportRequest,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const results = await importRows(clients, pendingRows, onProgress);
  const importedResults = results.filter(
    ({ refusal }) => !refusal || getProblemEffect({ code: refusal }) !== 'skipped',
  );
  const addedIds = importedResults.flatMap(
    ({ previewRow, memberId }) => (previewRow.isNew && memberId) || [],
  );

  const deactivation = await deactivateLeavers(clients, leavers, (completedCount) =>
    onProgress({ phase: 'leavers', completedCount, totalCount: leavers.length }),
  );
  const [delivery] = await Promise.all([
    shouldSendInvitations && addedIds.length > 0 ? sendInvitations(clients, addedIds) : null,
    savedMapping && callFunction(clients, saveImportMappingContract, savedMapping),
  ]);

  const waitingResults = importedResults.filter(({ isManagerPending }) => isManagerPending);
  return {
    ...deactivation,
    addedCount: addedIds.length,
    changedCount: importedResults.filter(isMemberUpdated).length,
    pendingManagerCount: waitingResults.length + deactivation.pendingManagerCount,
    problems: [
      ...results.flatMap(({ previewRow, refusal }) =>
        refusal ? createRefusalProblem(previewRow.row, refusal) : [],
      ),
      ...deactivation.problems,
    ],
    delivery,
  };
}
