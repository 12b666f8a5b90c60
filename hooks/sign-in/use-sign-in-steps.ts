import { router } from 'expo-router';

import { useServices } from '@/context/services-context';
import { useSessionController } from '@/context/session-context';
import { useSignInFlow } from '@/context/sign-in-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import {
  formatAuthorisationResponse,
  requestSignInContract,
  type SignInOutcome,
} from '@/domain/sign-in/sign-in';
import { callFunction } from '@/lib/callables/call-function';
import { removePendingRequest, savePendingRequest, type PendingRequest } from '@/lib/sign-in/pending-request';
import { openProviderBrowser } from '@/lib/sign-in/provider-browser';

interface SignInSteps {
  /** Requests an e-mailed code, or completes the provider's sign-in page. */
  requestSignIn(email: string): Promise<PendingRequest['method']>;
  /** Opens Home, the organisation chooser or Create Organisation. */
  applyOutcome(outcome: SignInOutcome): Promise<void>;
  returnToSignIn(failureMessage: string): void;
}

export function useSignInSteps(): SignInSteps {
  const services = useServices();
  const sessionController = useSessionController();
  const { updateProgress } = useSignInFlow();
  const { keyValueStorage, crashReporter } = services;

  async function runProviderPage(authorisationUrl: string): Promise<void> {
    const response = await openProviderBrowser(authorisationUrl);
    // On Android the router also receives the deep link; `navigate` then reuses the open screen.
    if (response) router.navigate(`/single-sign-on?${formatAuthorisationResponse(response)}`);
    else updateProgress({ failureMessage: getReasonMessage('single_sign_on_cancelled') });
  }

  async function requestSignIn(email: string): Promise<PendingRequest['method']> {
    const response = await callFunction(services, requestSignInContract, { email });
    const { method, signInRequestId } = response;
    const isForMembersOnly = response.method === 'code' && response.isForMembersOnly;
    const pendingRequest = { method, email, signInRequestId, isForMembersOnly, requestedAt: Date.now() };

    updateProgress({ pendingRequest, failureMessage: undefined });
    // Sign-in still works from memory when the phone's storage is full.
    await savePendingRequest(keyValueStorage, pendingRequest).catch(crashReporter.reportError);
    if (response.method === 'single_sign_on') await runProviderPage(response.authorisationUrl);
    return method;
  }

  async function applyOutcome(outcome: SignInOutcome): Promise<void> {
    await removePendingRequest(keyValueStorage).catch(crashReporter.reportError);
    if (outcome.kind === 'signed_in') return sessionController.signIn(outcome);

    updateProgress({ verifiedAddress: outcome, failureMessage: undefined });
    router.replace(outcome.memberships.length > 0 ? '/choose-organisation' : '/create-organisation');
  }

  function returnToSignIn(failureMessage: string): void {
    removePendingRequest(keyValueStorage).catch(crashReporter.reportError);
    updateProgress({ failureMessage });
    router.dismissTo('/sign-in');
  }

  return { requestSignIn, applyOutcome, returnToSignIn };
}
