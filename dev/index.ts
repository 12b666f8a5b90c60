import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { CalendarContext } from '@/components/ui/inline-calendar';

import { DevelopmentRoot } from './client/development-root';
import { createDevelopmentServices } from './client/development-services';
import { createPlatformAdapter } from './client/platform';
import { ScreenshotRoot } from './client/screenshot-root';

const platform = createPlatformAdapter();
const services = createDevelopmentServices(platform);

registerRootComponent(() => {
  const root = platform.previewBridge
    ? createElement(ScreenshotRoot, { services, memberId: platform.previewBridge.memberId })
    : createElement(DevelopmentRoot, { services });
  return platform.calendar ? createElement(CalendarContext, { value: platform.calendar }, root) : root;
});
