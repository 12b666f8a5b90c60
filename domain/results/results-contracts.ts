import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { BULK_TIMEOUT_SECONDS, cycleAddressSchema } from '@/domain/cycles/cycle-contracts';
import { exportKindSchema, exportRecordSchema } from '@/domain/cycles/cycle-export';
import { cycleResultsSchema } from '@/domain/cycles/cycle-results';
import { idSchema } from '@/domain/validation/field-schemas';

export const previewCloseContract = defineContract({
  name: 'previewClose',
  input: cycleAddressSchema,
  output: z.object({
    /** Named reviews only. */
    unsubmittedCount: z.number(),
    /** The participants about whom no manager review has been submitted. */
    unreviewedIds: z.array(z.string()),
  }),
});

export const closeCycleContract = defineContract({
  name: 'closeCycle',
  input: cycleAddressSchema,
  output: z.null(),
  retriesOnce: true,
});

export const getCycleResultsContract = defineContract({
  name: 'getCycleResults',
  input: cycleAddressSchema,
  output: cycleResultsSchema,
  service: 'longRunning',
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});

export const exportCycleContract = defineContract({
  name: 'exportCycle',
  input: z.extend(cycleAddressSchema, { kind: exportKindSchema, cursor: z.nullable(idSchema) }),
  output: z.object({ records: z.array(exportRecordSchema), nextCursor: z.nullable(z.string()) }),
  service: 'longRunning',
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});
