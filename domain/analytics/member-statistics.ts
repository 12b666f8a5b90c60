import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

/** What the comparison of departments needs of one member. Only an active member has times. */
const statisticsSchema = z.object({
  department: z.nullable(z.string()),
  isActive: z.boolean(),
  lastActiveAt: z.nullable(timestampSchema),
  lastRecognisedAt: z.nullable(timestampSchema),
});

/** One of an organisation's shards. A deleted member has no entry. */
export const memberStatisticsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  statisticsByMemberId: z.record(z.string(), statisticsSchema),
});

/** The number of named reviews submitted about each subject. It shares its id with the cycle. */
export const reviewTallySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  submittedCountBySubjectId: z.record(z.string(), z.number()),
});

export type MemberStatistics = z.infer<typeof statisticsSchema>;
