import appConfig from '@/app.json';

import { APP_SCHEME } from './deep-links';

it('uses the scheme that the app registers', () => {
  expect(APP_SCHEME).toBe(appConfig.expo.scheme);
});
