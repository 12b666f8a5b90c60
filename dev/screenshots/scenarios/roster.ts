import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';

const ROSTER_TEXT = `Email,Name,Job title,Department,Manager,Status,Salary
ines.moreau@example.com,Ines Moreau,Product Designer,Design,Tomáš Novák,Active,61000
tomas.novak@example.com,Tomáš Novák,Head of Design,Design,Amara Okafor,Active,88000
mia.berg@example.com,Mia Berg,Account Executive,Sales,Sam Lee,Active,52000
di.dunn.example.com,Di Dunn,Analyst,Finance,,Active,48000
leo.park@example.com,Leo Park,Engineer,Engineering,,Suspended,70000
${getEmailAddress(MEMBER_IDS.employee)},Priya Nair,Staff Engineer,,Amara Okafor,Active,79000`;

const UNCERTAIN_TEXT = `Work email,Name,Employment status,Hire date,Matrix manager
ines.moreau@example.com,Ines Moreau,Active,03/04/2025,Tomáš Novák
tomas.novak@example.com,Tomáš Novák,Status 7,01/09/2021,Amara Okafor
leo.park@example.com,Leo Park,Voluntarily Terminated,10/11/2019,Amara Okafor`;

const LEAVERS_TEXT = `Email,Status
${getEmailAddress(MEMBER_IDS.manager)},Voluntarily Terminated
${getEmailAddress(MEMBER_IDS.employee)},Resigned
ines.moreau@example.com,Active`;

const IMPORT_SCENARIO = { signedInAs: MEMBER_IDS.admin, route: '/members/import' };

function pressButton({ page }: ScenarioContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function chooseFile(context: ScenarioContext, text: string): Promise<void> {
  const fileChooser = context.page.waitForEvent('filechooser');
  await pressButton(context, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await context.page.getByText('staff.csv').waitFor();
}

function createColumnsScenario(name: string, text: string, steps?: Scenario['steps']): Scenario {
  return {
    name,
    ...IMPORT_SCENARIO,
    async steps(context) {
      await chooseFile(context, text);
      await steps?.(context);
    },
  };
}

function createPreviewScenario(name: string, text: string, steps?: Scenario['steps']): Scenario {
  return createColumnsScenario(name, text, async (context) => {
    await pressButton(context, 'Preview import');
    await context.page.getByText('Check the preview').waitFor();
    await context.waitUntilIdle();
    await steps?.(context);
  });
}

function selectLeaver({ page }: ScenarioContext): Promise<void> {
  return page.getByRole('checkbox').last().click();
}

function startImport(context: ScenarioContext): Promise<void> {
  return pressButton(context, /^Import \d/);
}

export const scenarios: Scenario[] = [
  { name: 'source', ...IMPORT_SCENARIO },
  {
    name: 'unreadable',
    ...IMPORT_SCENARIO,
    async steps(context) {
      await context.page.getByLabel('Or paste a list').fill('Minutes of the meeting');
      await pressButton(context, 'Continue');
    },
  },
  {
    name: 'discard',
    signedInAs: MEMBER_IDS.admin,
    route: '/members',
    async steps({ page, navigate }) {
      await navigate(IMPORT_SCENARIO.route);
      await page.getByLabel('Or paste a list').fill(ROSTER_TEXT);
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  createColumnsScenario('columns', ROSTER_TEXT),
  createColumnsScenario('column-sheet', ROSTER_TEXT, (context) => pressButton(context, /^Manager/)),
  createColumnsScenario('statuses', ROSTER_TEXT, ({ page }) =>
    page.getByText('stay on this phone').scrollIntoViewIfNeeded(),
  ),
  createColumnsScenario('questions', UNCERTAIN_TEXT),
  createPreviewScenario('problems', ROSTER_TEXT),
  createPreviewScenario('new', ROSTER_TEXT, ({ page }) => page.getByRole('tab', { name: 'New' }).click()),
  createPreviewScenario('changed', ROSTER_TEXT, ({ page }) =>
    page.getByRole('tab', { name: 'Changed' }).click(),
  ),
  createPreviewScenario('leavers', LEAVERS_TEXT, selectLeaver),
  createPreviewScenario('leavers-successor', LEAVERS_TEXT, async (context) => {
    await context.page.getByRole('switch', { name: 'Deactivate leavers' }).click();
    await pressButton(context, /^Choose a manager/);
  }),
  createPreviewScenario('leavers-confirm', LEAVERS_TEXT, async (context) => {
    await selectLeaver(context);
    await startImport(context);
  }),
  createPreviewScenario('progress', ROSTER_TEXT, async (context) => {
    await context.holdCallable('importMembers');
    await startImport(context);
  }),
  createPreviewScenario('interrupted', ROSTER_TEXT, async (context) => {
    await context.failCallable('importMembers');
    await startImport(context);
  }),
  createPreviewScenario('result', ROSTER_TEXT, async (context) => {
    await startImport(context);
    await context.page.getByText('Import complete').waitFor();
  }),
];
