import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

export const scenarios: Scenario[] = [
  { name: 'overview', signedInAs: MEMBER_IDS.admin, route: '/admin' },
  { name: 'setup', signedInAs: MEMBER_IDS.newAdmin, route: '/admin' },
];
