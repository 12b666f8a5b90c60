import { renderRouter } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/context/services-context';

import type { TestDevice } from './test-device';

const APP_DIRECTORY = path.resolve('app');

// The router loads a screen on its first visit, and with a cold cache compiling it would outlast a query's timeout.
for (const routePath of readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  if (routePath.endsWith('.tsx')) jest.requireActual(path.join(APP_DIRECTORY, routePath));
}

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
