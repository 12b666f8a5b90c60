import * as z from 'zod/mini';

import type { CycleSettings } from '@/domain/cycles/cycle-settings';

/** One participant's peers. Its id is `getSubjectDocumentId(cycleId, subjectId)`. */
export const nominationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  subjectId: z.string(),
  /** The subject's manager. Null without an available manager, in which case only admins can approve. */
  approverId: z.nullable(z.string()),
  status: z.enum(['not_started', 'waiting', 'approved']),
  /** The subject's choice until the approval, and then the approved list. A decline does not change it. */
  nomineeIds: z.array(z.string()),
  approvedById: z.nullable(z.string()),
});

export type Nomination = z.infer<typeof nominationSchema>;

/** A deactivated subject's nominees are kept, and wait for approval again after a reactivation. */
export function getNominationStatus(
  { status, nomineeIds }: Nomination,
  isSubjectAvailable: boolean,
): Nomination['status'] {
  if (status === 'approved') return status;
  return isSubjectAvailable && nomineeIds.length > 0 ? 'waiting' : 'not_started';
}

/** Where peers are nominated or pooled, a peer can decline and the subject's manager can ask others. */
export function arePeersReplaceable({ nominationLimit, peerReviews }: CycleSettings): boolean {
  return nominationLimit !== null || peerReviews === 'pooled';
}
