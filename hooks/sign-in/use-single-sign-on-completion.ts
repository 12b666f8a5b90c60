import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/services-context';
import { useSignInFlow } from '@/context/sign-in-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { authorisationResponseSchema, completeSingleSignOnContract } from '@/domain/sign-in/sign-in';
import { useAction } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

import { useSignInSteps } from './use-sign-in-steps';

/** Sends the provider's response in the route's parameters to the server, once. Any failure returns to Sign-in. */
export function useSingleSignOnCompletion(): void {
  const services = useServices();
  const parameters = useLocalSearchParams();
  const { pendingRequest } = useSignInFlow();
  const { applyOutcome, returnToSignIn } = useSignInSteps();

  async function completeSignOn(): Promise<void> {
    const response = authorisationResponseSchema.safeParse(parameters).data;
    if (!response || pendingRequest?.method !== 'single_sign_on') {
      throw new RefusalError('sign_in_expired', 'This device has no single sign-on request for the response');
    }
    const { signInRequestId } = pendingRequest;
    await applyOutcome(
      await callFunction(services, completeSingleSignOnContract, { signInRequestId, response }),
    );
  }

  // An authorisation code works once, so a failure offers a new sign-on instead of a retry.
  function handleFailure(error: unknown): void {
    const isRefusal = error instanceof RefusalError;
    if (!isRefusal && !getFirebaseErrorCode(error)) services.crashReporter.reportError(error);
    returnToSignIn(getReasonMessage(isRefusal ? error.reasonCode : 'single_sign_on_failed'));
  }

  const completion = useAction(() => completeSignOn().catch(handleFailure));
  const startCompletion = useEffectEvent(() => void completion.run());
  useEffect(() => startCompletion(), []);
}
