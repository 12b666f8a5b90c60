import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

export interface FormDraft<Values> {
  values: Values;
  /** For each changed field, the value that the change started from. Other fields equal `values`. */
  baseValues: Values;
}

/** For a form with one text field. The draft may be stored as a bare string. */
export const textDraftSchema: z.ZodMiniType<{ text: string }> = z.union([
  z.object({ text: z.string() }),
  z.pipe(
    z.string(),
    z.transform((text) => ({ text })),
  ),
]);

export function listChangedFields<Values extends object>(values: Values, base: Values): (keyof Values)[] {
  const fields = Object.keys({ ...base, ...values }) as (keyof Values)[];
  return fields.filter((field) => replaceEqualDeep(base[field], values[field]) !== base[field]);
}

export function pickFields<Values extends object>(
  values: Values,
  fields: readonly (keyof Values)[],
): Partial<Values> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}

/** Keeps the user's changes, and takes every other field from `savedValues`. */
export function rebaseDraft<Values extends object>(
  { values, baseValues }: FormDraft<Values>,
  savedValues: Values,
): FormDraft<Values> {
  const unsavedFields = listChangedFields(values, savedValues);
  const fields = listChangedFields(values, baseValues).filter((field) => unsavedFields.includes(field));
  return {
    values: { ...savedValues, ...pickFields(values, fields) },
    baseValues: { ...savedValues, ...pickFields(baseValues, fields) },
  };
}

/** `baseValues` is absent from the draft of a form that creates something. */
export function readFormDraft<Values>(
  storage: MemberStorage,
  draftKey: StorageKey<Values>,
): { values: Values; baseValues?: Values } | undefined {
  const values = storage.readUncached(draftKey);
  if (values === undefined) return undefined;
  return {
    values,
    ...storage.readUncached({ ...draftKey, schema: z.object({ baseValues: draftKey.schema }) }),
  };
}

/** The values are stored at the top level, so that `storage.read(draftKey)` returns them. */
export function writeFormDraft<Values extends object>(
  storage: MemberStorage,
  draftKey: StorageKey<Values>,
  { values, ...metadata }: { values: Values; baseValues?: Values; itemId?: string },
): Promise<void> {
  return storage.write(draftKey, { ...values, ...metadata });
}
