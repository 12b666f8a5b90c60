import { router } from 'expo-router';

import { useSignInFlow } from '@/context/sign-in-context';
import { requestSignInContract } from '@/domain/sign-in/sign-in';
import { useSchemaForm, type SchemaForm } from '@/hooks/forms/use-schema-form';

import { useSignInSteps } from './use-sign-in-steps';

type EmailValues = { email: string };

export function useEmailForm(): SchemaForm<EmailValues> {
  const { pendingRequest, updateProgress } = useSignInFlow();
  const { requestSignIn } = useSignInSteps();

  const { form } = useSchemaForm<EmailValues>({
    defaultValues: { email: pendingRequest?.email ?? '' },
    schema: requestSignInContract.input,
    onChange: () => updateProgress({ failureMessage: undefined }),
    async submit({ email }) {
      if ((await requestSignIn(email)) === 'code') router.navigate('/enter-code');
    },
    onRefusal: (failureMessage) => updateProgress({ failureMessage }),
  });
  return form;
}
