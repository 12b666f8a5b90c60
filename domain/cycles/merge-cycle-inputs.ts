import type { Question } from './cycle';
import { cycleInputSchema, type CycleInput } from './cycle-input';
import type { CycleSettings } from './cycle-settings';

export interface CycleMerge {
  /** Holds the edited version of each conflicting field. */
  input: CycleInput;
  conflictingFields: (keyof CycleInput)[];
}

interface Versions<Value> {
  /** The merge base. */
  base: Value;
  edited: Value;
  saved: Value;
}

function selectVersions<Value, Part>(
  versions: Versions<Value>,
  select: (value: Value) => Part,
): Versions<Part> {
  return { base: select(versions.base), edited: select(versions.edited), saved: select(versions.saved) };
}

/** Compares primitives and lists of them. */
function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeValue<Value>({ base, edited, saved }: Versions<Value>, onConflict: () => void): Value {
  if (isEqual(edited, base)) return saved;
  if (!isEqual(saved, base) && !isEqual(saved, edited)) onConflict();
  return edited;
}

function mergeFields<Value extends object>(versions: Versions<Value>, onConflict: () => void): Value {
  const fields = Object.keys({ ...versions.edited, ...versions.saved }) as (keyof Value)[];
  const entries = fields.map((field) => [
    field,
    mergeValue(
      selectVersions(versions, (value) => value[field]),
      onConflict,
    ),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Keeps both sides' additions and removals, in the order of the side that changed the list. */
function mergeIds({ base, edited, saved }: Versions<readonly string[]>): string[] {
  const [baseIds, editedIds, savedIds] = [new Set(base), new Set(edited), new Set(saved)];
  const ids = isEqual(edited, base) ? saved : [...edited, ...saved];
  return [...new Set(ids)].filter((id) => !baseIds.has(id) || (editedIds.has(id) && savedIds.has(id)));
}

function mergeQuestions(versions: Versions<Question[]>, onConflict: () => void): Question[] {
  const findVersions = (id: string): Versions<Question | undefined> =>
    selectVersions(versions, (questions) => questions.find((question) => question.id === id));

  // An edit survives the other side's removal.
  const restoredIds = versions.base.flatMap((base) => {
    const { edited, saved } = findVersions(base.id);
    const remainingQuestion = edited && saved ? undefined : (edited ?? saved);
    const listFields = ({ kind, prompt, reviewKinds }: Question): unknown[] => [kind, prompt, reviewKinds];
    return remainingQuestion && !isEqual(listFields(remainingQuestion), listFields(base)) ? base.id : [];
  });
  const ids = mergeIds(selectVersions(versions, (questions) => questions.map(({ id }) => id)));

  return [...ids, ...restoredIds].flatMap((id) => {
    const { base, edited, saved } = findVersions(id);
    return base && edited && saved
      ? mergeFields({ base, edited, saved }, onConflict)
      : (edited ?? saved ?? []);
  });
}

/** A three-way merge of one admin's edit into a draft that another admin may have saved since. */
export function mergeCycleInputs(versions: Versions<CycleInput>): CycleMerge {
  const conflictingFields = new Set<keyof CycleInput>();

  function mergeField<Field extends keyof CycleInput>(
    field: Field,
    merge: (fieldVersions: Versions<CycleInput[Field]>, onConflict: () => void) => CycleInput[Field],
  ): CycleInput[Field] {
    return merge(
      selectVersions(versions, (input) => input[field]),
      () => conflictingFields.add(field),
    );
  }

  const input: CycleInput = {
    name: mergeField('name', mergeValue),
    startDate: mergeField('startDate', mergeValue),
    dueDate: mergeField('dueDate', mergeValue),
    settings: mergeField('settings', mergeFields<CycleSettings>),
    questions: mergeField('questions', mergeQuestions),
    participantIds: mergeField('participantIds', mergeIds),
  };
  if (cycleInputSchema.safeParse(input).success) return { input, conflictingFields: [...conflictingFields] };

  // Two valid edits can be invalid together, such as a later start date and an earlier due date.
  const fields = ['name', 'startDate', 'dueDate', 'settings', 'questions'] as const;
  return {
    input: { ...versions.edited, participantIds: input.participantIds },
    conflictingFields: fields.filter((field) => !isEqual(versions.saved[field], versions.base[field])),
  };
}
