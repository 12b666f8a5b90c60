import { type Href, router } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/app-root';
import type { AppServices } from '@/lib/services/app-services';

import { createDevelopmentServices } from './development-services';
import { createPlatformAdapter } from './platform';
import type { PreviewBridge } from './preview-bridge';
import { signInAsTestMember } from './test-login';

type Launch = ComponentProps<typeof AppRoot>;

function createPreviewBridge(setLaunch: (launch: Launch | null) => void): PreviewBridge {
  let services: AppServices | undefined;
  let currentFontScale = 1;

  // A browser's fontScale is always 1. This listener precedes those of the components, which get the same object.
  Dimensions.addEventListener('change', ({ window: size }) => (size.fontScale = currentFontScale));

  function setFontScale(fontScale: number): void {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  return {
    async launchApp({ memberId, route }) {
      setFontScale(1);
      services = createDevelopmentServices(createPlatformAdapter());
      if (memberId !== null) await signInAsTestMember(services, memberId);
      window.history.replaceState(null, '', route);
      setLaunch({ services, initialUrl: route });
    },
    async closeApp() {
      setLaunch(null);
      // The unmounting app still uses its services.
      await new Promise((resolve) => setTimeout(resolve));
      if (services) await deleteApp(services.auth.app);
      localStorage.clear();
      window.arePermissionsDenied = false;
    },
    navigate: (route) => router.push(route as Href),
    setFontScale,
  };
}

/** The app without the test-login menu, mounted while a scenario has launched it. */
export function ScreenshotRoot(): ReactElement | null {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    window.previewBridge = createPreviewBridge(setLaunch);
  }, []);

  return launch && <AppRoot {...launch} />;
}
