import * as z from 'zod/mini';

import type { StorageKey } from '@/lib/storage/member-storage';

const nominationDraftSchema = z.object({ nomineeIds: z.array(z.string()) });
/** Holds only the lists that the approver has edited, by subject id. */
export const approvalDraftSchema = z.object({ editedLists: z.record(z.string(), z.array(z.string())) });

export type NominationDraft = z.infer<typeof nominationDraftSchema>;
export type ApprovalDraft = z.infer<typeof approvalDraftSchema>;

export function getNominationDraftKey(cycleId: string): StorageKey<NominationDraft> {
  return { area: 'draft', name: `nomination/${cycleId}`, schema: nominationDraftSchema };
}

/** `scope` is `team`, or the id of the one subject whom an admin approves. */
export function getApprovalDraftKey(cycleId: string, scope: string): StorageKey<ApprovalDraft> {
  return { area: 'draft', name: `approval/${cycleId}/${scope}`, schema: approvalDraftSchema };
}
