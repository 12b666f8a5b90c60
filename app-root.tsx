import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/services-context';
import type { AppServices } from '@/lib/services/app-services';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
