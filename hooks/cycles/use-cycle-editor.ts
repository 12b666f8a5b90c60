import { useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { saveCycleContract } from '@/domain/cycles/cycle-contracts';
import { cycleInputSchema, type CycleInput } from '@/domain/cycles/cycle-input';
import { mergeCycleInputs, type CycleMerge } from '@/domain/cycles/merge-cycle-inputs';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getCycleDraftKey } from '@/lib/cycles/cycle-draft';

export interface CycleEditorOptions {
  /** The saved draft that is being edited. A new cycle gets its id when it is first saved. */
  cycleId?: string;
  /** Names the stored draft; see `getCycleDraftKey`. */
  origin: string;
  /** With a `cycleId`, the live record. */
  initialValues: CycleInput;
  onSaved: (cycleId: string) => void;
}

interface CycleEditor {
  values: CycleInput;
  /** True when the editor opened with changes from an earlier visit. */
  isRestored: boolean;
  /** The fields that another admin has changed too, after a save was refused for them. */
  conflictingFields: CycleMerge['conflictingFields'] | null;
  change<Field extends keyof CycleInput>(field: Field, value: CycleInput[Field]): void;
  discardChanges(): void;
  /** `path` is dotted, such as `questions.0.prompt`. Errors appear after the first attempt to save. */
  getError(path: string): string | undefined;
  save(): Promise<void>;
  overwriteConflicts(): Promise<void>;
  dismissConflicts(): void;
}

export function useCycleEditor(
  { cycleId, origin, initialValues, onSaved }: CycleEditorOptions,
  onInvalid: (path: readonly PropertyKey[]) => void,
): CycleEditor {
  const session = useSession();
  const { showToast } = useToast();
  const [showsErrors, setShowsErrors] = useState(false);
  const [conflictBase, setConflictBase] = useState<CycleInput | null>(null);
  const sentBaseRef = useRef<CycleInput | null>(null);
  const overwritesConflictsRef = useRef(false);

  const { form, isRestored, discardDraft, submitConfirmed } = useDraftForm<CycleInput>({
    draftKey: getCycleDraftKey(origin),
    initialValues,
    schema: cycleInputSchema,
    isEditingRecord: cycleId !== undefined,
    // A draft can hold thousands of participant ids.
    isDraftLarge: true,
    submit(values, { id, baseValues }) {
      sentBaseRef.current = cycleId === undefined ? null : baseValues;
      return callFunction(session, saveCycleContract, {
        cycleId: cycleId ?? id,
        values,
        baseValues: sentBaseRef.current,
        overwritesConflicts: overwritesConflictsRef.current,
      });
    },
    onSubmitted: (_, { id }) => onSaved(cycleId ?? id),
    onInvalid(values) {
      setShowsErrors(true);
      onInvalid(cycleInputSchema.safeParse(values).error?.issues[0]?.path ?? []);
    },
    onRefusal(message, { reasonCode }) {
      if (reasonCode === 'cycle_edit_conflict') setConflictBase(sentBaseRef.current);
      else showToast({ message, tone: 'error' });
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const issues = showsErrors ? cycleInputSchema.safeParse(values).error?.issues : undefined;

  return {
    values,
    isRestored,
    conflictingFields:
      conflictBase &&
      mergeCycleInputs({ base: conflictBase, edited: values, saved: initialValues }).conflictingFields,
    change: (field, value) => form.setFieldValue(field, value as never),
    discardChanges() {
      discardDraft();
      setShowsErrors(false);
      setConflictBase(null);
    },
    getError: (path) => issues?.find((issue) => issue.path.join('.') === path)?.message,
    save: () => form.handleSubmit(),
    async overwriteConflicts() {
      overwritesConflictsRef.current = true;
      await submitConfirmed();
      overwritesConflictsRef.current = false;
      setConflictBase(null);
    },
    dismissConflicts: () => setConflictBase(null),
  };
}
