import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { createProductionServices } from '@/lib/services/production-services';

const services = createProductionServices();

registerRootComponent(() => createElement(AppRoot, { services }));
