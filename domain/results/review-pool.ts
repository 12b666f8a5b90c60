import * as z from 'zod/mini';

import { assignmentKindSchema } from '@/domain/reviews/assignment';

/**
 * The published answers of one subject's pooled reviews of one kind. It holds no author and no time.
 * Texts that exceed one document continue in further parts, whose `reviewCount` is 0 and `ratings` empty.
 */
export const reviewPoolSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  subjectId: z.string(),
  kind: assignmentKindSchema,
  reviewCount: z.number(),
  /** By question id: the number of answers for each rating, lowest first. */
  ratings: z.record(z.string(), z.array(z.number())),
  /** By question id, in an order that is unrelated between questions. */
  texts: z.record(z.string(), z.array(z.string())),
});

export type ReviewPool = z.infer<typeof reviewPoolSchema>;
