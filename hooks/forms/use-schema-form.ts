import {
  revalidateLogic,
  useForm,
  type ReactFormExtendedApi,
  type StandardSchemaV1,
} from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';
import type * as z from 'zod/mini';

import { useAction, type ActionOptions } from '@/hooks/actions/use-action';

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

export interface SubmitOptions<Values> extends ActionOptions {
  schema: z.ZodMiniType<Values, Values>;
  /** Follows every change of the values. */
  onChange?: (values: Values) => void;
  onInvalid?: (values: Values) => void;
  /** When set, a valid `form.handleSubmit()` calls this instead of submitting. See `submitConfirmed`. */
  requestConfirmation?: (values: Values) => void;
}

interface SchemaFormOptions<Values> extends SubmitOptions<Values> {
  defaultValues: Values;
  /** Receives the parsed values. */
  submit: (values: Values, form: SchemaForm<Values>) => Promise<unknown>;
}

/** A Retry keeps the first attempt's schema. After a lost response, the current one may refuse a duplicate. */
interface Attempt<Values> {
  form: SchemaForm<Values>;
  schema: SubmitOptions<Values>['schema'];
}

export interface SubmittableForm<Values> {
  form: SchemaForm<Values>;
  /** Submits the current values, once the user has answered `requestConfirmation`. */
  submitConfirmed: () => Promise<boolean>;
  isSubmitting: boolean;
}

/** A form without a draft. The Retry of a failed submission lasts only while the form shows the same values. */
export function useSchemaForm<Values extends object>(
  options: SchemaFormOptions<Values>,
): SubmittableForm<Values> {
  const { defaultValues, schema, submit, onChange, onInvalid, requestConfirmation } = options;
  const action = useAction(
    (attempt: Attempt<Values>) => submit(attempt.schema.parse(attempt.form.state.values), attempt.form),
    options,
  );

  const form: SchemaForm<Values> = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as StandardSchemaV1<Values, unknown> },
    onSubmit: ({ value }): unknown =>
      requestConfirmation ? requestConfirmation(value) : action.run({ form, schema }),
    onSubmitInvalid: ({ value }) => onInvalid?.(value),
  });

  const dismissRetry = useEffectEvent(action.dismissRetry);
  const notifyChange = useEffectEvent((values: Values) => onChange?.(values));

  // The form's `listeners` miss a `setFieldValue` on a field that has no mounted `form.Field`.
  useEffect(() => {
    let previousValues = form.state.values;
    const subscription = form.store.subscribe(({ values }) => {
      if (values === previousValues) return;
      previousValues = values;
      dismissRetry();
      notifyChange(values);
    });
    return () => {
      subscription.unsubscribe();
      dismissRetry();
    };
  }, [form]);

  async function submitConfirmed(): Promise<boolean> {
    const { values } = form.state;
    // `schema` can depend on live data, so `values` can become invalid while the confirmation is open.
    if (onInvalid && !schema.safeParse(values).success) {
      onInvalid(values);
      return false;
    }
    return action.run({ form, schema });
  }

  return { form, submitConfirmed, isSubmitting: action.isPending };
}
