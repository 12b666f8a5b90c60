import * as z from 'zod/mini';

import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { RATINGS } from '@/domain/reviews/answers';
import { assignmentKindSchema } from '@/domain/reviews/assignment';
import { calendarDateSchema, createTextSchema, idSchema } from '@/domain/validation/field-schemas';

import { MAX_QUESTION_COUNT, questionKindSchema, type Cycle, type CycleParticipants } from './cycle';
import { cycleSettingsSchema, isCalibrationValid, listReviewKinds } from './cycle-settings';

const MAX_CYCLE_NAME_LENGTH = 80;
const MAX_PROMPT_LENGTH = 300;
const MAX_RATING_LABEL_LENGTH = 30;
export const MAX_NOMINATION_LIMIT = 10;

const questionInputSchema = z.object({
  // An id is also a form field's name, in which a leading digit would be read as an array index.
  id: z.string().check(z.regex(/^q[\w-]{1,64}$/)),
  kind: questionKindSchema,
  prompt: createTextSchema({
    label: 'A question',
    maxLength: MAX_PROMPT_LENGTH,
    requiredMessage: 'Write the question, or remove it.',
  }),
  reviewKinds: z.optional(
    z.array(assignmentKindSchema).check(z.maxLength(assignmentKindSchema.options.length)),
  ),
});

const ratingLabelSchema = createTextSchema({
  label: 'A label',
  maxLength: MAX_RATING_LABEL_LENGTH,
  requiredMessage: 'Give this rating a label.',
});

const settingsInputSchema = z
  .extend(cycleSettingsSchema, {
    nominationLimit: z.nullable(z.int().check(z.minimum(1), z.maximum(MAX_NOMINATION_LIMIT))),
    ratingLabels: z.nullable(z.array(ratingLabelSchema).check(z.length(RATINGS.length))),
  })
  .check(z.refine(isCalibrationValid));

/** What an admin edits in a draft cycle. */
export const cycleInputSchema = z
  .object({
    name: createTextSchema({
      label: 'A name',
      maxLength: MAX_CYCLE_NAME_LENGTH,
      requiredMessage: 'Give the cycle a name.',
    }),
    startDate: calendarDateSchema,
    dueDate: calendarDateSchema,
    settings: settingsInputSchema,
    questions: z.array(questionInputSchema).check(
      z.maxLength(MAX_QUESTION_COUNT, `A cycle can have up to ${MAX_QUESTION_COUNT} questions.`),
      z.refine((questions) => new Set(questions.map(({ id }) => id)).size === questions.length),
    ),
    participantIds: z.array(idSchema).check(z.maxLength(MAX_MEMBER_COUNT)),
  })
  .check(
    z.refine(({ startDate, dueDate }) => dueDate >= startDate, {
      path: ['dueDate'],
      error: 'The due date can’t be before the start date.',
    }),
    z.refine(
      ({ startDate, dueDate, settings: { earlyDueDate } }) =>
        earlyDueDate === null || (earlyDueDate >= startDate && earlyDueDate < dueDate),
      {
        path: ['settings', 'earlyDueDate'],
        error: 'Choose a date from the start date to before the due date.',
      },
    ),
    z.superRefine(({ questions, settings }, context) => {
      for (const [index, { reviewKinds }] of questions.entries()) {
        if (reviewKinds && !listReviewKinds(settings).some((kind) => reviewKinds.includes(kind))) {
          const path = ['questions', index, 'reviewKinds'];
          context.addIssue({ code: 'custom', path, message: 'Choose who answers this question.' });
        }
      }
    }),
  );

export type CycleInput = z.infer<typeof cycleInputSchema>;

export function toCycleInput(
  { name, startDate, dueDate, settings, questions }: Cycle,
  { participantIds }: Pick<CycleParticipants, 'participantIds'>,
): CycleInput {
  return { name, startDate, dueDate, settings, questions, participantIds };
}
