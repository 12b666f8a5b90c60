import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, employee, manager, newAdmin, peer } = MEMBER_IDS;
const GOAL_ROUTE = `/goals/${employee}/reliable-checkout`;
const PRIVATE_GOAL_ROUTE = `/goals/${employee}/conference-talk`;
const NEW_GOAL_ROUTE = `/goals/${employee}/new`;

async function scrollDown({ page }: ScenarioContext): Promise<void> {
  await page
    .getByText('Check-ins', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenarios: Scenario[] = [
  { name: 'own', signedInAs: employee, route: '/goals' },
  { name: 'empty', signedInAs: newAdmin, route: '/goals' },
  { name: 'team', signedInAs: manager, route: '/goals?tab=team' },
  { name: 'company', signedInAs: admin, route: '/goals?tab=company' },
  { name: 'goal', signedInAs: employee, route: GOAL_ROUTE },
  { name: 'goal-check-ins', signedInAs: employee, route: GOAL_ROUTE, steps: scrollDown },
  { name: 'company-goal', signedInAs: peer, route: '/goals/company/customer-trust', steps: scrollDown },
  { name: 'private-goal', signedInAs: manager, route: PRIVATE_GOAL_ROUTE },
  { name: 'hidden-goal', signedInAs: admin, route: PRIVATE_GOAL_ROUTE },
  { name: 'ended-goal', signedInAs: employee, route: `/goals/${employee}/graduate-mentoring` },
  { name: 'check-in', signedInAs: employee, route: `${GOAL_ROUTE}/check-in` },
  {
    name: 'wrap-up',
    signedInAs: employee,
    route: `${GOAL_ROUTE}/end`,
    steps: pressControls(['radio', 'Partly achieved']),
  },
  { name: 'edit', signedInAs: employee, route: `${GOAL_ROUTE}/edit` },
  {
    name: 'parent-picker',
    signedInAs: employee,
    route: NEW_GOAL_ROUTE,
    steps: pressControls(['button', /^Supports/]),
  },
  {
    name: 'ambiguous-number',
    signedInAs: employee,
    route: NEW_GOAL_ROUTE,
    async steps({ page }) {
      await page.getByLabel('Title').fill('Grow the newsletter');
      await page.getByRole('button', { name: 'Add a key result' }).click();
      await page.getByLabel('Key result 1', { exact: true }).fill('Subscribers');
      await page.getByLabel('Target').fill('1,200');
      await page.getByRole('button', { name: 'Create goal' }).click();
    },
  },
  {
    name: 'created-offline',
    signedInAs: employee,
    route: NEW_GOAL_ROUTE,
    async steps({ page, goOffline }) {
      await goOffline();
      await page.getByLabel('Title').fill('Learn enough Kotlin to review Android code');
      await page.getByRole('button', { name: 'Create goal' }).click();
    },
  },
  {
    name: 'one-on-one',
    signedInAs: manager,
    route: `/notes/${manager}_${employee}_next`,
    steps: pressControls(['tab', 'Goals']),
  },
  {
    name: 'checked-in',
    signedInAs: employee,
    route: '/goals',
    steps: pressControls(['button', /^On track: check in on Make mobile/]),
  },
  {
    name: 'added-to-agenda',
    signedInAs: manager,
    route: '/goals?tab=team',
    steps: pressControls(['button', /^Add to next 1:1: Give my first/]),
  },
];
