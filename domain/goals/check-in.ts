import * as z from 'zod/mini';

import { createTextSchema, idSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { goalStatusSchema } from './goal';
import { keyResultValueSchema, MAX_KEY_RESULT_COUNT } from './key-result';

export const MAX_CHECK_IN_NOTE_LENGTH = 1000;

export const checkInInputSchema = z.object({
  status: goalStatusSchema,
  /** The new values only, by key result id. */
  values: z
    .record(idSchema, keyResultValueSchema)
    .check(z.refine((values) => Object.keys(values).length <= MAX_KEY_RESULT_COUNT)),
  note: createTextSchema({ label: 'A note', maxLength: MAX_CHECK_IN_NOTE_LENGTH }),
  /** The goal's percentage as its owner saw it after this check-in. Null without key results. */
  progress: z.nullable(z.int().check(z.gte(0), z.lte(100))),
});

/** Append-only. It has the readers that its goal has now. */
export const checkInSchema = z.extend(checkInInputSchema, {
  id: z.string(),
  orgId: z.string(),
  goalId: z.string(),
  ownerId: z.nullable(z.string()),
  /** When the owner checked in, which can be long before `createdAt`, the delivery. */
  checkedInAt: timestampSchema,
  createdAt: timestampSchema,
});

export type CheckInInput = z.infer<typeof checkInInputSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
