import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevelopmentRoot } from './client/development-root';
import { createDevelopmentServices } from './client/development-services';
import { createPlatformAdapter } from './client/platform';
import { ScreenshotRoot } from './client/screenshot-root';

const platform = createPlatformAdapter();
const services = createDevelopmentServices(platform);

registerRootComponent(() =>
  platform.previewBridge
    ? createElement(ScreenshotRoot, { services, memberId: platform.previewBridge.memberId })
    : createElement(DevelopmentRoot, { services }),
);
