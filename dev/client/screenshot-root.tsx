import { type ReactElement, useEffect, useState } from 'react';

import { AppRoot } from '@/app-root';
import type { AppServices } from '@/lib/services/app-services';

import { signInAsTestMember } from './test-login';

interface ScreenshotRootProps {
  services: AppServices;
  memberId: string | null;
}

/** The app without the test-login menu, mounted once `memberId` is signed in. */
export function ScreenshotRoot({ services, memberId }: ScreenshotRootProps): ReactElement | null {
  const [isReady, setIsReady] = useState(memberId === null);

  useEffect(() => {
    if (memberId === null) return;
    signInAsTestMember(services, memberId).then(
      () => setIsReady(true),
      (error: unknown) => services.crashReporter.reportError(error),
    );
  }, [services, memberId]);

  return isReady ? <AppRoot services={services} /> : null;
}
