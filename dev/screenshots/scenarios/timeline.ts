import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { manager, employee, peer, longName, invited, newAdmin } = MEMBER_IDS;
const ownTimeline = { signedInAs: employee, route: `/timeline/${employee}` };
const reportPage = { signedInAs: manager, route: `/people/${employee}` };
const managerForm = { signedInAs: manager, route: `/reviews/${CYCLE_IDS.open}_${employee}_manager` };

function scrollBy(distance: number): (context: ScenarioContext) => Promise<void> {
  return async ({ page, waitUntilIdle }) => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, distance);
    await waitUntilIdle();
  };
}

export const scenarios: Scenario[] = [
  { name: 'own', ...ownTimeline },
  { name: 'own-earlier', ...ownTimeline, steps: scrollBy(1400) },
  { name: 'empty', signedInAs: newAdmin, route: `/timeline/${newAdmin}` },
  {
    name: 'colleague-offline',
    signedInAs: peer,
    route: `/timeline/${employee}`,
    steps: ({ goOffline }) => goOffline(),
  },
  { name: 'colleague-page', signedInAs: peer, route: `/people/${employee}` },
  { name: 'report', ...reportPage },
  { name: 'report-goals', ...reportPage, steps: scrollBy(680) },
  { name: 'report-reviews', ...reportPage, steps: scrollBy(1360) },
  { name: 'report-long-name', signedInAs: manager, route: `/people/${longName}` },
  { name: 'context', ...managerForm, steps: pressControls(['button', 'Context']) },
  {
    name: 'cited',
    ...managerForm,
    async steps(context) {
      await pressControls(['button', 'Context'])(context);
      await context.page.getByRole('button', { name: /^Cite/ }).first().click();
    },
  },
  {
    name: 'context-pooled',
    signedInAs: employee,
    route: `/reviews/${CYCLE_IDS.nominating}_${manager}_upward_${employee}`,
    steps: pressControls(['button', 'Context']),
  },
  {
    name: 'low-rating',
    signedInAs: manager,
    route: `/reviews/${CYCLE_IDS.overdue}_${invited}_manager`,
    steps: pressControls(['radio', /^Getting.*2 of 5/], ['radio', /^Building.*4 of 5/], ['button', 'Submit']),
  },
];
