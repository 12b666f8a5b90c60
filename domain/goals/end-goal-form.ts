import * as z from 'zod/mini';

import { goalFieldsSchema, outcomeSchema, type Goal, type GoalFields } from './goal';

export const endDraftSchema = z.object({
  /** `carried` keeps the goal open, or reopens it, until `dueDate`. */
  choice: z.nullable(z.enum([...outcomeSchema.options, 'carried'])),
  reflection: z.string(),
  dueDate: z.string(),
});

export type EndDraft = z.infer<typeof endDraftSchema>;

export function createEndFormSchema(goal: Goal, today: string): z.ZodMiniType<EndDraft, EndDraft> {
  return endDraftSchema.check(
    z.superRefine(({ choice, reflection, dueDate }, context) => {
      const addIssue = (field: keyof EndDraft, message?: string): void => {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      };

      if (choice === null) {
        addIssue('choice', 'Choose how this goal turned out.');
      } else if (choice !== 'carried') {
        addIssue(
          'reflection',
          goalFieldsSchema.shape.reflection.safeParse(reflection).error?.issues[0]?.message,
        );
      } else if (dueDate < today || (goal.outcome === null && dueDate === goal.dueDate)) {
        addIssue('dueDate', 'Choose a new date, from today on.');
      }
    }),
  );
}

export function applyEndDraft(fields: GoalFields, { choice, reflection, dueDate }: EndDraft): GoalFields {
  return choice === 'carried'
    ? { ...fields, outcome: null, dueDate }
    : { ...fields, outcome: choice, reflection: reflection.trim() };
}
