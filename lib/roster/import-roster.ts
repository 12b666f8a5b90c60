import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { InvitationDelivery } from '@/domain/members/invitations';
import type { PreviewRow } from '@/domain/roster/preview-import';
import { IMPORT_BATCH_SIZE, importMembersContract, importRowSchema } from '@/domain/roster/roster';
import { createRefusalProblem, type RosterProblem } from '@/domain/roster/roster-problem';
import { callFunction } from '@/lib/callables/call-function';
import { sendInvitations } from '@/lib/members/send-invitations';
import type { FirebaseClients } from '@/lib/services/app-services';

export interface ImportProgress {
  phase: 'preview' | 'members';
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  addedCount: number;
  changedCount: number;
  /** Rows that the server refused because the organisation changed after the preview. */
  problems: RosterProblem[];
  /** Null when no invitation was to be sent. */
  delivery: InvitationDelivery | null;
}

interface ImportOptions {
  shouldSendInvitations: boolean;
  onProgress: (progress: ImportProgress) => void;
}

/** Imports `pendingRows` in order, one request a batch. After a failure, a second call completes it. */
export async function importRoster(
  clients: FirebaseClients,
  pendingRows: readonly PreviewRow[],
  { shouldSendInvitations, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const results = [];
  for (const batch of splitIntoBatches(pendingRows, IMPORT_BATCH_SIZE)) {
    onProgress({ phase: 'members', completedCount: results.length, totalCount: pendingRows.length });
    const rows = batch.map(({ row }) => importRowSchema.parse(row));
    results.push(...(await callFunction(clients, importMembersContract, { rows })));
  }

  const addedIds: string[] = [];
  const problems: RosterProblem[] = [];
  let changedCount = 0;
  for (const [index, { row, isNew }] of pendingRows.entries()) {
    const result = results[index];
    if (result?.refusal) problems.push(createRefusalProblem(row, result.refusal));
    if (!result || result.refusal === 'deactivated_member') continue;
    if (isNew) addedIds.push(result.memberId);
    else changedCount += 1;
  }

  const summary = { addedCount: addedIds.length, changedCount, problems };
  if (!shouldSendInvitations || addedIds.length === 0) return { ...summary, delivery: null };

  return { ...summary, delivery: await sendInvitations(clients, addedIds) };
}
