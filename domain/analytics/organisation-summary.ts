import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { completionSchema } from './analytics';

/** What changes too rarely to need a trigger, and takes many reads to compute. Its id is the organisation's. */
export const organisationSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Identifies the state of the cycles from which the summary was computed. */
  sourceVersion: z.string(),
  /** The earliest time of the next computation. */
  refreshableAt: timestampSchema,
  /** The cycle by which departments are compared. */
  cycle: z.nullable(z.object({ id: z.string(), name: z.string() })),
  /** The numbers of submitted and of all named reviews in `cycle`. */
  reviewCountsBySubjectId: z.record(z.string(), z.tuple([z.number(), z.number()])),
  closedCompletionByCycleId: z.record(z.string(), completionSchema),
  coverageDate: calendarDateSchema,
  /** Lists only the departments that were large enough on `coverageDate`. */
  coverage: z.array(z.object({ department: z.nullable(z.string()), percentage: z.number() })),
});

export type OrganisationSummary = z.infer<typeof organisationSummarySchema>;
