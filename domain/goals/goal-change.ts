import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { checkInInputSchema } from './check-in';
import { goalFieldsSchema } from './goal';

const changeShape = {
  goalId: idSchema,
  /** When the user made the change, which can be long before its delivery. */
  changedAt: timestampSchema.check(z.gte(1), z.lte(Date.UTC(9999, 0))),
};

const creationSchema = z.object({ ...changeShape, kind: z.literal('create'), fields: goalFieldsSchema });

/** Also ends, reopens and carries a goal. */
const editSchema = z.object({
  ...changeShape,
  kind: z.literal('edit'),
  /** All the fields after the edit. Those that equal `baseFields` are not changed. */
  fields: goalFieldsSchema,
  baseFields: goalFieldsSchema,
});

const checkInChangeSchema = z.object({
  ...changeShape,
  kind: z.literal('check_in'),
  checkIn: checkInInputSchema,
});

export const goalChangeSchema = z.discriminatedUnion('kind', [
  creationSchema,
  editSchema,
  checkInChangeSchema,
]);

export const changeCompanyGoalContract = defineContract({
  name: 'changeCompanyGoal',
  /** A repeated `changeId` applies once. For a check-in, it is the document id. */
  input: z.object({ changeId: idSchema, change: goalChangeSchema }),
  output: z.null(),
});

export type GoalChange = z.infer<typeof goalChangeSchema>;
export type GoalCreation = z.infer<typeof creationSchema>;
export type GoalEdit = z.infer<typeof editSchema>;
export type CheckInChange = z.infer<typeof checkInChangeSchema>;
