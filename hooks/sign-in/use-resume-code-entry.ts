import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSignInFlow } from '@/context/sign-in-context';
import { SIGN_IN_LIFETIME_MS } from '@/domain/sign-in/sign-in-code';

/** Reopens the code screen after a restart, unless a deep link has already opened a screen above Sign-in. */
export function useResumeCodeEntry(): void {
  const { pendingRequest } = useSignInFlow();
  const isFocused = useIsFocused();

  const resumeCodeEntry = useEffectEvent(() => {
    if (!isFocused || pendingRequest?.method !== 'code') return;
    if (Date.now() < pendingRequest.requestedAt + SIGN_IN_LIFETIME_MS) router.navigate('/enter-code');
  });

  useEffect(() => resumeCodeEntry(), []);
}
