import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { NewOrganisation } from '@/domain/organisations/organisation-settings';
import type { VerifiedAddress } from '@/domain/sign-in/sign-in';
import { loadPendingRequest, type PendingRequest } from '@/lib/sign-in/pending-request';

import { useServices } from './services-context';

interface SignInProgress {
  pendingRequest?: PendingRequest;
  verifiedAddress?: VerifiedAddress;
  /** Why a later step sent the user back to Sign-in. */
  failureMessage?: string;
  /** Persists after Create Organisation unmounts, so that a timed-out sign-in loses no typed text. */
  organisationDraft?: NewOrganisation;
}

interface SignInFlow extends SignInProgress {
  updateProgress(changes: SignInProgress): void;
}

const SignInContext = createContext<SignInFlow | null>(null);

/** Holds what the sign-in screens pass to each other. It renders them once the stored request is read. */
export function SignInProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStorage, crashReporter } = useServices();
  const [progress, setProgress] = useState<SignInProgress | null>(null);

  useEffect(() => {
    loadPendingRequest(keyValueStorage).then(
      (pendingRequest) => setProgress({ pendingRequest }),
      (error: unknown) => {
        crashReporter.reportError(error);
        setProgress({});
      },
    );
  }, [keyValueStorage, crashReporter]);

  function updateProgress(changes: SignInProgress): void {
    setProgress((current) => ({ ...current, ...changes }));
  }

  return progress && <SignInContext value={{ ...progress, updateProgress }}>{children}</SignInContext>;
}

export function useSignInFlow(): SignInFlow {
  const flow = use(SignInContext);
  if (!flow) throw new Error('useSignInFlow requires a SignInProvider');
  return flow;
}
