import {
  revalidateLogic,
  useForm,
  type ReactFormExtendedApi,
  type StandardSchemaV1,
} from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { readFormDraft, submitFormDraft } from '@/lib/outbox/form-drafts';
import type { StorageKey } from '@/lib/storage/member-storage';

/** A TanStack form whose only validator is a schema in the `onDynamic` position. */
export type SchemaForm<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  StandardSchemaV1<Values, unknown>,
  undefined,
  undefined,
  unknown
>;

interface DraftFormOptions<Values> {
  /** Its schema must accept incomplete and oversized values. */
  draftKey: StorageKey<Values>;
  initialValues: Values;
  schema: z.ZodMiniType<Values, Values>;
  /** A form without typed text keeps no draft. */
  getTypedText: (values: Values) => string;
  /** The id that the outbox item must have, such as that of the refused item which it replaces. */
  itemId?: string;
  /** Puts the parsed values in the outbox, as the item `itemId`. */
  enqueue: (values: Values, itemId: string) => Promise<unknown>;
  onEnqueued: () => void;
}

/** A form that stores a draft on every change and hands its values to the outbox once. */
export function useDraftForm<Values extends object>(options: DraftFormOptions<Values>): SchemaForm<Values> {
  const { draftKey, initialValues, schema, getTypedText, itemId, enqueue, onEnqueued } = options;
  const session = useSession();
  const { storage } = session;
  const { showToast } = useToast();
  const [defaultValues] = useState(() => readFormDraft(storage, draftKey) ?? initialValues);
  // The screen stays interactive during its closing transition.
  const isEnqueuedRef = useRef(false);

  const submit = useAction(
    async (values: Values) => {
      if (isEnqueuedRef.current) return;
      await submitFormDraft(session, {
        draftKey,
        itemId,
        enqueue: (id) => enqueue(schema.parse(values), id),
      });
      isEnqueuedRef.current = true;
      onEnqueued();
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );

  function saveDraft(values: Values): void {
    if (isEnqueuedRef.current) return;
    const save = getTypedText(values).trim() ? storage.write(draftKey, values) : storage.remove(draftKey);
    save.catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
  }

  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as StandardSchemaV1<Values, unknown> },
    listeners: { onChange: ({ formApi }) => saveDraft(formApi.state.values) },
    onSubmit: ({ value }) => submit.run(value),
  });
}
