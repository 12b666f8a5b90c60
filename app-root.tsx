import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/services-context';
import type { AppServices } from '@/lib/services/app-services';

const routeContext = require.context('./app');

interface AppRootProps {
  services: AppServices;
  /** Replaces the URL that launched the app. */
  initialUrl?: string;
}

export function AppRoot({ services, initialUrl }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={initialUrl} />
    </ServicesContext>
  );
}
