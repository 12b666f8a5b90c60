import * as z from 'zod/mini';

import { createTextSchema, idSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const MAX_KEY_RESULT_COUNT = 5;
export const MAX_KEY_RESULT_TITLE_LENGTH = 120;
export const MAX_UNIT_LENGTH = 20;
/** With `MAX_DECIMAL_COUNT`, this keeps a value within the 15 digits that a double holds exactly. */
export const MAX_ABSOLUTE_VALUE = 100_000_000_000;
export const MAX_DECIMAL_COUNT = 4;

export const keyResultValueSchema = z.number().check(z.gte(-MAX_ABSOLUTE_VALUE), z.lte(MAX_ABSOLUTE_VALUE));

/** A `binary` key result runs from 0 (not done) to 1 (done). */
export const keyResultKindSchema = z.enum(['number', 'binary']);

export const keyResultTitleSchema = createTextSchema({
  label: 'A key result',
  maxLength: MAX_KEY_RESULT_TITLE_LENGTH,
  requiredMessage: 'Say what you’ll measure, or remove this key result.',
});

export const unitSchema = createTextSchema({ label: 'A unit', maxLength: MAX_UNIT_LENGTH });

const definitionShape = {
  id: idSchema,
  kind: keyResultKindSchema,
  title: keyResultTitleSchema,
  startValue: keyResultValueSchema,
  targetValue: keyResultValueSchema,
  unit: unitSchema,
};

const hasDistinctTarget = z.refine<{ startValue: number; targetValue: number }>(
  ({ startValue, targetValue }) => startValue !== targetValue,
);

export const keyResultDefinitionSchema = z.object(definitionShape).check(hasDistinctTarget);

export const keyResultSchema = z
  .object({
    ...definitionShape,
    title: z.string(),
    unit: z.string(),
    currentValue: z.number(),
    /** The time of the check-in that set `currentValue`, or null while it equals `startValue`. */
    checkedInAt: z.nullable(timestampSchema),
  })
  .check(hasDistinctTarget);

export type KeyResultDefinition = z.infer<typeof keyResultDefinitionSchema>;
export type KeyResult = z.infer<typeof keyResultSchema>;
