import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { CalendarContext } from '@/components/ui/inline-calendar';

import { DevelopmentRoot } from './client/development-root';
import { createDevelopmentServices } from './client/development-services';
import { createPlatformAdapter } from './client/platform';
import { ScreenshotRoot } from './client/screenshot-root';

const platform = createPlatformAdapter();
const root = platform.isScreenshotRun
  ? createElement(ScreenshotRoot)
  : createElement(DevelopmentRoot, { services: createDevelopmentServices(platform) });

registerRootComponent(() =>
  platform.calendar ? createElement(CalendarContext, { value: platform.calendar }, root) : root,
);
