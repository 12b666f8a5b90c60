import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

/** Outstanding server work. The document exists until the job's last step has succeeded. */
export const jobDocumentSchema = z.object({
  id: z.string(),
  kind: z.string(),
  /** Null for a job that serves every organisation. */
  orgId: z.nullable(z.string()),
  input: z.unknown(),
  /** Changes with each enqueue, which makes a running worker restart the job. */
  requestId: z.string(),
  /** The result of the last step that succeeded, or null before the first. */
  checkpoint: z.unknown(),
  notBefore: timestampSchema,
  /** Consecutive failed steps. */
  failureCount: z.int(),
  lease: z.optional(z.object({ workerId: z.string(), expiresAtMs: z.number() })),
});

export type JobDocument = z.infer<typeof jobDocumentSchema>;
