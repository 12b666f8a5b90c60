import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { exportKindSchema, exportRecordSchema } from '@/domain/cycles/cycle-export';
import { cycleResultsSchema } from '@/domain/cycles/cycle-results';
import { idSchema } from '@/domain/validation/field-schemas';

const BULK_TIMEOUT_SECONDS = 300;

const cycleAddressSchema = z.object({ cycleId: idSchema });

export const closeCycleContract = defineContract({
  name: 'closeCycle',
  service: 'longRunning',
  input: cycleAddressSchema,
  output: z.null(),
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});

export const getCycleResultsContract = defineContract({
  name: 'getCycleResults',
  service: 'longRunning',
  input: cycleAddressSchema,
  output: cycleResultsSchema,
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});

export const exportCycleContract = defineContract({
  name: 'exportCycle',
  service: 'longRunning',
  input: z.extend(cycleAddressSchema, { kind: exportKindSchema, cursor: z.nullable(idSchema) }),
  output: z.object({ records: z.array(exportRecordSchema), nextCursor: z.nullable(z.string()) }),
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});
