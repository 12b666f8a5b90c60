import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/context/services-context';

import type { TestDevice } from './test-device';

/**
 * Renders the real routes on `device`. The router's state is global, so one app is rendered at a time;
 * `device.restart()` and `device.close()` unmount it.
 */
export function renderApp(device: TestDevice, { initialUrl = '/' }: { initialUrl?: string } = {}) {
  const { services } = device;
  function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  const result = renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
  device.onShutdown(result.unmount);
  return result;
}
