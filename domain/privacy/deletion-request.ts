import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema, timestampSchema } from '@/domain/validation/field-schemas';

/** The document id is the member id, so a member has at most one request. */
export const deletionRequestSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  memberId: z.string(),
  status: z.enum(['pending', 'completed']),
  requestedAt: timestampSchema,
  completedAt: z.nullable(timestampSchema),
});

export const setDeletionRequestContract = defineContract({
  name: 'setDeletionRequest',
  /** False withdraws the caller's pending request. */
  input: z.object({ isRequested: z.boolean() }),
  output: z.null(),
  retriesOnce: true,
});

export const completeDeletionContract = defineContract({
  name: 'completeDeletion',
  service: 'longRunning',
  input: z.object({ memberId: idSchema }),
  output: z.null(),
  timeoutSeconds: 300,
  retriesOnce: true,
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
