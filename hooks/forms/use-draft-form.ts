import type { DeepKeys, DeepValue } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import { useAutosave } from '@/hooks/storage/use-autosave';
import { enqueueFormDraft, findEnqueuedItemId } from '@/lib/drafts/enqueue-draft';
import {
  listChangedFields,
  pickFields,
  readFormDraft,
  rebaseDraft,
  writeFormDraft,
  type FormDraft,
} from '@/lib/drafts/form-draft';
import type { StorageKey } from '@/lib/storage/member-storage';

import { useSchemaForm, type SchemaForm, type SubmitOptions, type SubmittableForm } from './use-schema-form';

interface Submission<Values> {
  /** The same for every attempt from this form until one succeeds. Use it as the id of what is created. */
  id: string;
  /** The fields that the user changed. */
  changes: Partial<Values>;
  /** The base of `changes`, for a three-way merge. */
  baseValues: Values;
}

interface DraftFormOptions<Values> extends SubmitOptions<Values> {
  /** Constant while the form is mounted. Its schema must accept incomplete and oversized values. */
  draftKey: StorageKey<Values>;
  /** What the form shows without a draft. */
  initialValues: Values;
  /** `initialValues` is a saved record that can change elsewhere: unedited fields track it. */
  isEditingRecord?: boolean;
  /** Whether to store `values` as a draft. The default is true when any field has changed. */
  hasContent?: (values: Values) => boolean;
  /** Stores the draft with `useAutosave` instead of on every change. */
  isDraftLarge?: boolean;
  /** `submit` puts an item in the outbox under `submission.id`, which then also survives a kill. */
  usesOutbox?: boolean;
  /** The `submission.id` that an outbox item must have, such as that of the refused item which it replaces. */
  itemId?: string;
  submit: (values: Values, submission: Submission<Values>) => Promise<unknown>;
  onSubmitted?: (values: Values, submission: Submission<Values>) => void;
  /** For a sheet that stays mounted. Other forms submit once, and ignore input during their closing transition. */
  resetsAfterSubmit?: boolean;
}

export interface DraftForm<Values> extends SubmittableForm<Values> {
  hasDraft: boolean;
  /** The form opened with the draft of an earlier visit. */
  isRestored: boolean;
  /** Rejects when the device cannot store the draft. */
  storeDraft: () => Promise<void>;
  /** Returns the form to `initialValues`. */
  discardDraft: () => void;
}

/** A form whose values survive leaving the screen, a kill and a session expiry, until they are submitted. */
export function useDraftForm<Values extends object>(options: DraftFormOptions<Values>): DraftForm<Values> {
  const { draftKey, initialValues, isEditingRecord, hasContent, usesOutbox } = options;
  const session = useSession();
  const { storage } = session;
  const { showToast } = useToast();
  const [storedDraft] = useState(() => readFormDraft(storage, draftKey));
  const [openingDraft] = useState((): FormDraft<Values> => {
    const draft = { values: initialValues, baseValues: initialValues, ...storedDraft };
    return isEditingRecord ? rebaseDraft(draft, initialValues) : draft;
  });
  const [hasDraft, setHasDraft] = useState(storedDraft !== undefined);
  const [isRestored, setIsRestored] = useState(storedDraft !== undefined);
  const baseValuesRef = useRef(openingDraft.baseValues);
  const submissionIdRef = useRef<string>(undefined);
  const hasUnstoredChangeRef = useRef(false);
  const isFinishedRef = useRef(false);

  function shouldStoreDraft(values: Values): boolean {
    return hasContent?.(values) ?? listChangedFields(values, baseValuesRef.current).length > 0;
  }

  async function storeValues(values: Values): Promise<void> {
    hasUnstoredChangeRef.current = false;
    if (isFinishedRef.current || !shouldStoreDraft(values)) return storage.remove(draftKey);
    const baseValues = isEditingRecord ? baseValuesRef.current : undefined;
    return writeFormDraft(storage, draftKey, { values, baseValues });
  }

  function storeInBackground(values: Values): void {
    storeValues(values).catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
  }

  /** Includes what another instance of this form has stored, after the user left and came back. */
  function readLatestDraft(currentForm: SchemaForm<Values>): Partial<Values> | undefined {
    if (hasUnstoredChangeRef.current) storeInBackground(currentForm.state.values);
    return readFormDraft(storage, draftKey)?.values;
  }

  function handleChange(values: Values): void {
    if (isFinishedRef.current) return;
    setHasDraft(shouldStoreDraft(values));
    if (options.isDraftLarge) hasUnstoredChangeRef.current = true;
    else storeInBackground(values);
    options.onChange?.(values);
  }

  function removeDraft(): void {
    hasUnstoredChangeRef.current = false;
    submissionIdRef.current = undefined;
    storage.remove(draftKey).catch(session.crashReporter.reportError);
    setHasDraft(false);
    setIsRestored(false);
  }

  function resetForm(currentForm: SchemaForm<Values>): void {
    baseValuesRef.current = initialValues;
    currentForm.reset(initialValues, { keepDefaultValues: true });
    removeDraft();
  }

  async function submitValues(values: Values, currentForm: SchemaForm<Values>): Promise<void> {
    if (isFinishedRef.current) return;
    const typedValues = currentForm.state.values;
    const baseValues = baseValuesRef.current;
    const changes = pickFields(values, listChangedFields(typedValues, baseValues));
    const id = (submissionIdRef.current ??=
      options.itemId ?? findEnqueuedItemId(storage, draftKey.name) ?? session.createClientId());
    const submission = { id, changes, baseValues };
    const submittedDraft = readLatestDraft(currentForm) ?? {};
    const sendValues = (): Promise<unknown> => options.submit(values, submission);
    await (usesOutbox
      ? enqueueFormDraft(session, { draftKey, itemId: id, enqueue: sendValues })
      : sendValues());

    const latestDraft = readLatestDraft(currentForm);
    if (isEditingRecord && currentForm.state.values !== typedValues) {
      // What was typed during the request is a change to the record that has just been saved.
      baseValuesRef.current = typedValues;
      submissionIdRef.current = undefined;
      storeInBackground(currentForm.state.values);
    } else if (latestDraft && listChangedFields(latestDraft, submittedDraft).length > 0) {
      // What was typed during the request has not been sent, so it stays a draft.
      submissionIdRef.current = undefined;
    } else if (options.resetsAfterSubmit) {
      resetForm(currentForm);
    } else {
      isFinishedRef.current = true;
      removeDraft();
    }
    options.onSubmitted?.(values, submission);
  }

  const submittableForm = useSchemaForm({
    ...options,
    failureMessage: options.failureMessage ?? (usesOutbox ? STORAGE_FAILURE_MESSAGE : undefined),
    defaultValues: openingDraft.values,
    onChange: handleChange,
    submit: submitValues,
  });
  const { form } = submittableForm;

  useAutosave(() => {
    if (hasUnstoredChangeRef.current) storeInBackground(form.state.values);
  });

  // No dependency list: callers build `initialValues` anew on each render, and an unchanged one does nothing.
  useEffect(() => {
    if (!isEditingRecord || isFinishedRef.current) return;
    const { values } = form.state;
    const rebased = rebaseDraft({ values, baseValues: baseValuesRef.current }, initialValues);
    baseValuesRef.current = rebased.baseValues;
    for (const field of listChangedFields(rebased.values, values)) {
      form.setFieldValue(
        field as DeepKeys<Values>,
        rebased.values[field] as DeepValue<Values, DeepKeys<Values>>,
      );
    }
    // The record now equals the draft, for example when a save's response was lost.
    if (hasDraft && !shouldStoreDraft(rebased.values)) removeDraft();
  });

  return {
    ...submittableForm,
    hasDraft,
    isRestored,
    storeDraft: () => storeValues(form.state.values),
    discardDraft: () => resetForm(form),
  };
}
