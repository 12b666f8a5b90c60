import { onAuthStateChanged } from 'firebase/auth';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/app-root';
import type { AppServices } from '@/lib/services/app-services';

import { signInAsTestMember } from './test-login';
import { TestLoginMenu } from './test-login-menu';

/** The app, with the test-login menu over it while nobody is signed in. */
export function DevelopmentRoot({ services }: { services: AppServices }): ReactElement {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);

  useEffect(() => onAuthStateChanged(services.auth, (user) => setIsSignedOut(user === null)), [services]);

  function handleSelectMember(memberId: string): void {
    // AppRoot reads the session record when it mounts, so it stays unmounted until that is saved.
    setIsSigningIn(true);
    signInAsTestMember(services, memberId)
      .catch((error: unknown) => services.crashReporter.reportError(error))
      .finally(() => setIsSigningIn(false));
  }

  return (
    <SafeAreaProvider>
      {!isSigningIn && <AppRoot services={services} />}
      {!isSigningIn && isSignedOut && <TestLoginMenu onSelectMember={handleSelectMember} />}
    </SafeAreaProvider>
  );
}
