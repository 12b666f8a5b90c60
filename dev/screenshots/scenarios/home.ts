import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, manager, employee, newAdmin, longName, deactivated } = MEMBER_IDS;

export const scenarios: Scenario[] = [
  { name: 'employee', signedInAs: employee, route: '/' },
  { name: 'manager', signedInAs: manager, route: '/' },
  {
    name: 'all-tasks',
    signedInAs: manager,
    route: '/',
    async steps({ page }) {
      await page.getByRole('button', { name: /^Show all/ }).click();
      await page.getByText('Show fewer').scrollIntoViewIfNeeded();
    },
  },
  { name: 'admin', signedInAs: admin, route: '/' },
  { name: 'new-organisation', signedInAs: newAdmin, route: '/' },
  { name: 'offline', signedInAs: employee, route: '/', steps: ({ goOffline }) => goOffline() },
  {
    name: 'feed',
    signedInAs: employee,
    route: '/',
    async steps({ page }) {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 700);
    },
  },
  { name: 'person', signedInAs: admin, route: `/people/${manager}` },
  { name: 'person-report', signedInAs: manager, route: `/people/${longName}` },
  { name: 'person-deactivated', signedInAs: employee, route: `/people/${deactivated}` },
  { name: 'person-not-found', signedInAs: employee, route: '/people/nobody' },
];
