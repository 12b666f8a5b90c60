import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { MAX_PEER_COUNT } from '@/domain/cycles/cycle';
import { idSchema } from '@/domain/validation/field-schemas';

/** Keeps an approval within one transaction. */
export const MAX_APPROVAL_COUNT = 20;

export const nomineeIdsSchema = z
  .array(idSchema)
  .check(z.maxLength(MAX_PEER_COUNT, `You can choose up to ${MAX_PEER_COUNT} peers.`));

const approvalSchema = z.object({ subjectId: idSchema, nomineeIds: nomineeIdsSchema });

export type Approval = z.infer<typeof approvalSchema>;

export const nominatePeersContract = defineContract({
  name: 'nominatePeers',
  input: z.object({ cycleId: idSchema, nomineeIds: nomineeIdsSchema.check(z.minLength(1)) }),
  output: z.null(),
  retriesOnce: true,
});

export const approveNominationsContract = defineContract({
  name: 'approveNominations',
  input: z.object({
    cycleId: idSchema,
    approvals: z.array(approvalSchema).check(z.minLength(1), z.maxLength(MAX_APPROVAL_COUNT)),
  }),
  /** Those that had already been approved, by someone else or with other peers. */
  output: z.object({ skippedCount: z.number() }),
  retriesOnce: true,
});

export const approveWaitingNominationsContract = defineContract({
  name: 'approveWaitingNominations',
  service: 'longRunning',
  input: z.object({ cycleId: idSchema }),
  /** `waitingCount` is what remains: nominations that the caller may not approve, or that are still queued. */
  output: z.object({ waitingCount: z.number() }),
  timeoutSeconds: 300,
  retriesOnce: true,
});

export const declineReviewContract = defineContract({
  name: 'declineReview',
  input: z.object({ cycleId: idSchema, subjectId: idSchema }),
  output: z.null(),
  retriesOnce: true,
});
