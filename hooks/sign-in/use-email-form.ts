import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
import { router } from 'expo-router';

import { useSignInFlow } from '@/context/sign-in-context';
import { requestSignInContract } from '@/domain/sign-in/sign-in';
import { useAction } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';

import { useSignInSteps } from './use-sign-in-steps';

type EmailValues = { email: string };

export function useEmailForm(): SchemaForm<EmailValues> {
  const { pendingRequest, updateProgress } = useSignInFlow();
  const { requestSignIn } = useSignInSteps();

  const submit = useAction(
    async (values: EmailValues) => {
      const method = await requestSignIn(requestSignInContract.input.parse(values).email);
      if (method === 'code') router.navigate('/enter-code');
    },
    { onRefusal: (failureMessage) => updateProgress({ failureMessage }) },
  );

  return useForm({
    defaultValues: { email: pendingRequest?.email ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: requestSignInContract.input as StandardSchemaV1<EmailValues, unknown> },
    listeners: { onChange: () => updateProgress({ failureMessage: undefined }) },
    onSubmit: ({ value }) => submit.run(value),
  });
}
