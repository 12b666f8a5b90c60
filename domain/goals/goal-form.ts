import * as z from 'zod/mini';

import { goalFieldsSchema, type GoalFields } from './goal';
import {
  keyResultKindSchema,
  keyResultTitleSchema,
  MAX_KEY_RESULT_COUNT,
  unitSchema,
  type KeyResultDefinition,
} from './key-result';
import { findNumberProblem, formatNumberInput, parseNumber } from './parse-number';

const keyResultDraftSchema = z.object({
  id: z.string(),
  kind: keyResultKindSchema,
  title: z.string(),
  startText: z.string(),
  targetText: z.string(),
  unit: z.string(),
});

export const goalDraftSchema = z.object({
  title: z.string(),
  description: z.string(),
  dueDate: z.string(),
  visibility: goalFieldsSchema.shape.visibility,
  parentId: z.nullable(z.string()),
  keyResults: z.array(keyResultDraftSchema),
});

export type KeyResultDraft = z.infer<typeof keyResultDraftSchema>;
export type GoalDraft = z.infer<typeof goalDraftSchema>;

export type KeyResultProblems = Partial<Record<keyof KeyResultDraft, string>>;

export function createKeyResultDraft(id: string): KeyResultDraft {
  return { id, kind: 'number', title: '', startText: '0', targetText: '', unit: '' };
}

export function findKeyResultProblems({
  kind,
  title,
  startText,
  targetText,
  unit,
}: KeyResultDraft): KeyResultProblems {
  const titleProblem = keyResultTitleSchema.safeParse(title).error?.issues[0]?.message;
  if (kind === 'binary') return { title: titleProblem };

  const isTargetSame = parseNumber(startText) === parseNumber(targetText);
  return {
    title: titleProblem,
    startText: findNumberProblem(startText),
    targetText:
      findNumberProblem(targetText) ?? (isTargetSame ? 'The target must differ from the start.' : undefined),
    unit: unitSchema.safeParse(unit).error?.issues[0]?.message,
  };
}

function isKeyResultValid(keyResult: KeyResultDraft): boolean {
  return Object.values(findKeyResultProblems(keyResult)).every((problem) => problem === undefined);
}

export const goalFormSchema = z.extend(goalDraftSchema, {
  title: goalFieldsSchema.shape.title,
  description: goalFieldsSchema.shape.description,
  dueDate: goalFieldsSchema.shape.dueDate,
  keyResults: z.array(keyResultDraftSchema).check(
    z.maxLength(MAX_KEY_RESULT_COUNT),
    z.refine((keyResults) => keyResults.every(isKeyResultValid)),
  ),
});

export function toGoalDraft({ outcome, reflection, keyResults, ...fields }: GoalFields): GoalDraft {
  return {
    ...fields,
    keyResults: keyResults.map(({ startValue, targetValue, ...keyResult }) => ({
      ...keyResult,
      startText: formatNumberInput(startValue),
      targetText: formatNumberInput(targetValue),
    })),
  };
}

function toKeyResultDefinition({
  id,
  kind,
  title,
  startText,
  targetText,
  unit,
}: KeyResultDraft): KeyResultDefinition {
  if (kind === 'binary') return { id, kind, title: title.trim(), startValue: 0, targetValue: 1, unit: '' };

  const [startValue, targetValue] = [parseNumber(startText), parseNumber(targetText)];
  if (startValue === null || targetValue === null)
    throw new Error(`Key result ${id} has an unreadable number`);
  return { id, kind, title: title.trim(), startValue, targetValue, unit: unit.trim() };
}

/** `draft` must satisfy `goalFormSchema`. The form does not edit `outcome` and `reflection`, so they are blank. */
export function toGoalFields(draft: GoalDraft): GoalFields {
  return { ...draft, keyResults: draft.keyResults.map(toKeyResultDefinition), outcome: null, reflection: '' };
}
