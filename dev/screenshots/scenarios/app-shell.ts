import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

export const scenarios: Scenario[] = [
  { name: 'signed-out', signedInAs: null, route: '/' },
  { name: 'signed-in', signedInAs: MEMBER_IDS.employee, route: '/' },
  { name: 'offline', signedInAs: MEMBER_IDS.employee, route: '/', steps: ({ goOffline }) => goOffline() },
  { name: 'unknown-route', signedInAs: MEMBER_IDS.employee, route: '/no-such-screen' },
];
