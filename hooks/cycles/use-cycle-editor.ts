import { useRef, useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { cycleInputSchema, type CycleInput } from '@/domain/cycles/cycle';
import { saveCycleContract } from '@/domain/cycles/cycle-contracts';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useAutosave } from '@/hooks/storage/use-autosave';
import { callFunction } from '@/lib/callables/call-function';
import { getCycleDraftKey } from '@/lib/cycles/cycle-draft';

interface CycleEditorOptions {
  /** Names the stored draft; see `getCycleDraftKey`. */
  origin: string;
  createInitialValues: () => CycleInput;
  onSaved: (cycleId: string) => void;
  /** `questionId` is undefined when the first error is not in a question. */
  onInvalid: (questionId: string | undefined) => void;
}

interface CycleEditor {
  values: CycleInput;
  /** True when the editor opened with changes from an earlier visit. */
  isRestored: boolean;
  change(changes: Partial<CycleInput>): void;
  discardChanges(): void;
  /** `path` is dotted, such as `questions.0.prompt`. Errors appear after the first attempt to save. */
  getError(path: string): string | undefined;
  save(): Promise<boolean>;
}

export function useCycleEditor({
  origin,
  createInitialValues,
  onSaved,
  onInvalid,
}: CycleEditorOptions): CycleEditor {
  const session = useSession();
  const { storage, crashReporter } = session;
  const { showToast } = useToast();
  const draftKey = getCycleDraftKey(origin);
  const [values, setValues] = useState(() => storage.read(draftKey) ?? createInitialValues());
  const [isRestored, setIsRestored] = useState(() => storage.read(draftKey) !== undefined);
  const [showsErrors, setShowsErrors] = useState(false);
  const hasUnstoredChangesRef = useRef(false);
  const issues = showsErrors ? cycleInputSchema.safeParse(values).error?.issues : undefined;

  // Thousands of participant ids make the draft too large to store on every keystroke.
  useAutosave(() => {
    if (!hasUnstoredChangesRef.current) return;
    hasUnstoredChangesRef.current = false;
    storage
      .write(draftKey, values)
      .catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
  });

  function removeDraft(): void {
    hasUnstoredChangesRef.current = false;
    storage.remove(draftKey).catch(crashReporter.reportError);
  }

  const save = useAction(async () => {
    const { data, error } = cycleInputSchema.safeParse(values);
    if (!data) {
      setShowsErrors(true);
      const [field, index] = error.issues[0]?.path ?? [];
      return onInvalid(field === 'questions' ? values.questions[Number(index)]?.id : undefined);
    }
    await callFunction(session, saveCycleContract, data);
    removeDraft();
    onSaved(data.cycleId);
  });

  return {
    values,
    isRestored,
    change(changes) {
      hasUnstoredChangesRef.current = true;
      setValues((current) => ({ ...current, ...changes }));
    },
    discardChanges() {
      removeDraft();
      setValues(createInitialValues());
      setIsRestored(false);
      setShowsErrors(false);
    },
    getError: (path) => issues?.find((issue) => issue.path.join('.') === path)?.message,
    save: () => save.run(),
  };
}
