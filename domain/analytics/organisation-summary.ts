import * as z from 'zod/mini';

import { calendarDateSchema } from '@/domain/validation/field-schemas';

import { completionSchema } from './analytics';

/** The figures that are counted once and then kept. Its id is the organisation's. */
export const organisationSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  closedCompletionByCycleId: z.record(z.string(), completionSchema),
  coverageDate: calendarDateSchema,
  /** Lists only the departments that were large enough on `coverageDate`. */
  coverage: z.array(z.object({ department: z.nullable(z.string()), percentage: z.number() })),
});

export type OrganisationSummary = Omit<z.infer<typeof organisationSummarySchema>, 'id' | 'orgId'>;
