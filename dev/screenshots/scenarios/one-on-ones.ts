import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, manager, employee, peer, longName, rightToLeftName, invited, deactivated, newAdmin } =
  MEMBER_IDS;

const PAIR_ROUTE = `/one-on-ones/${manager}_${employee}`;
const NOTE_ROUTE = `/notes/${manager}_${employee}_next`;

async function pressButtons(
  { page, waitUntilIdle }: ScenarioContext,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name }).first().click();
    await waitUntilIdle();
  }
}

function createScenario(name: string, route: string, ...buttonNames: (string | RegExp)[]): Scenario {
  return { name, signedInAs: manager, route, steps: (context) => pressButtons(context, ...buttonNames) };
}

export const scenarios: Scenario[] = [
  createScenario('list', '/one-on-ones'),
  { ...createScenario('list-archive', '/one-on-ones', 'Show'), signedInAs: employee },
  { name: 'list-empty', signedInAs: newAdmin, route: '/one-on-ones' },
  createScenario('pair', PAIR_ROUTE),
  createScenario('pair-once', `/one-on-ones/${manager}_${longName}`),
  createScenario('repeat-menu', PAIR_ROUTE, /^(Every|Weekly)/),
  createScenario('repeat-change', PAIR_ROUTE, /^(Every|Weekly)/, 'Change the repeat'),
  createScenario('repeat-end', PAIR_ROUTE, /^(Every|Weekly)/, 'End the repeat'),
  createScenario('pair-empty', `/one-on-ones/${manager}_${invited}`),
  createScenario('pair-ended', `/one-on-ones/${manager}_${deactivated}`),
  {
    name: 'pair-loading',
    signedInAs: manager,
    route: '/',
    async steps({ holdResponses, navigate }) {
      await holdResponses();
      await navigate(`/one-on-ones/${manager}_${longName}`);
    },
  },
  createScenario('schedule', `/one-on-ones/${manager}_${peer}`, 'Schedule a 1:1', 'Monthly'),
  createScenario('schedule-past', `/notes/${manager}_${peer}_last`, '1:1 options', 'Change date or time'),
  {
    name: 'schedule-date',
    signedInAs: manager,
    route: PAIR_ROUTE,
    async steps(context) {
      await pressButtons(context, 'Schedule a 1:1');
      await context.page.getByRole('button', { name: 'Date', exact: true }).click();
      await context.page.getByLabel('Calendar').fill('2031-03-04');
      await context.page.getByRole('button', { name: 'Done', exact: true }).click();
      await context.page.getByText('Tue 4 Mar 2031').waitFor();
      await context.page.getByRole('button', { name: 'Date', exact: true }).click();
    },
  },
  createScenario('agenda', NOTE_ROUTE),
  {
    name: 'agenda-stale',
    signedInAs: manager,
    route: NOTE_ROUTE,
    steps: ({ page }) => page.getByRole('button', { name: 'Drop it' }).scrollIntoViewIfNeeded(),
  },
  createScenario('agenda-conflict', `/notes/${manager}_${rightToLeftName}_next`),
  createScenario('agenda-empty', `/notes/${manager}_${longName}_next`),
  createScenario('agenda-right-to-left', `/notes/${manager}_${rightToLeftName}_next`, 'Reorder'),
  createScenario('item-menu', NOTE_ROUTE, /^Options for Draft/),
  createScenario('meeting-menu', NOTE_ROUTE, '1:1 options'),
  {
    name: 'agenda-offline',
    signedInAs: manager,
    route: `/notes/${manager}_${employee}_last`,
    async steps(context) {
      await context.goOffline();
      await pressButtons(context, 'Add an item');
      await context.page.getByRole('textbox', { name: 'Agenda item' }).fill('Feedback on the demo');
    },
  },
  {
    name: 'private-note',
    signedInAs: manager,
    route: NOTE_ROUTE,
    steps: ({ page }) => page.getByRole('tab', { name: 'Private note' }).click(),
  },
  {
    name: 'private-note-not-loaded',
    signedInAs: manager,
    route: PAIR_ROUTE,
    async steps({ page, goOffline, navigate }) {
      await page.getByText('Upcoming').waitFor();
      await goOffline();
      await navigate(`/notes/${manager}_${employee}_earlier`);
      await page.getByRole('tab', { name: 'Private note' }).click();
    },
  },
  {
    name: 'refused',
    signedInAs: manager,
    route: NOTE_ROUTE,
    async steps({ page, failCallable }) {
      await failCallable('saveNote', {
        status: 'FAILED_PRECONDITION',
        details: { reasonCode: 'agenda_too_long' },
      });
      await page.getByRole('checkbox').first().click();
      await page.getByText('Your changes are only on this phone').waitFor();
    },
  },
  createScenario('read-only', `/notes/${manager}_${deactivated}_last`),
  { name: 'not-permitted', signedInAs: admin, route: NOTE_ROUTE },
  createScenario('person', `/people/${employee}`),
  createScenario('add-from-person', `/people/${peer}`, 'Add to next 1:1'),
  { ...createScenario('add-from-feedback', '/feedback/feedback-3', 'Add to next 1:1'), signedInAs: employee },
  {
    name: 'skipped',
    signedInAs: manager,
    route: PAIR_ROUTE,
    async steps(context) {
      await context.navigate(NOTE_ROUTE);
      await pressButtons(context, '1:1 options', /^Skip this/);
    },
  },
  createScenario('pair-skipped', PAIR_ROUTE),
  createScenario('agenda-skipped', NOTE_ROUTE),
];
