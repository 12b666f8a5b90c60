import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

export const scenarios: Scenario[] = [
  {
    name: 'first-load',
    signedInAs: MEMBER_IDS.employee,
    route: '/',
    prepare: ({ holdResponses }) => holdResponses(),
  },
  { name: 'deep-link', signedInAs: MEMBER_IDS.employee, route: `/people/${MEMBER_IDS.longName}` },
  { name: 'unknown-route', signedInAs: MEMBER_IDS.employee, route: '/no-such-screen' },
  {
    name: 'update-required',
    signedInAs: MEMBER_IDS.employee,
    route: '/',
    async prepare({ page }) {
      const result = { isSupported: false, appStoreUrl: 'https://example.com/app', playStoreUrl: null };
      await page.route('**/checkAppVersion', (route) =>
        route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { result } }),
      );
    },
  },
];
