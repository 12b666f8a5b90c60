import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';

const ROSTER_TEXT = `Email,Name,Job title,Department,Manager,Status,Salary
ines.moreau@example.com,Ines Moreau,Product Designer,Design,Tomáš Novák,Active,61000
tomas.novak@example.com,Tomáš Novák,Head of Design,Design,Amara Okafor,Active,88000
mia.berg@example.com,Mia Berg,Account Executive,Sales,Sam Lee,Active,52000
di.dunn.example.com,Di Dunn,Analyst,Finance,,Active,48000
leo.park@example.com,Leo Park,Engineer,Engineering,,Suspended,70000
${getEmailAddress(MEMBER_IDS.employee)},Priya Nair,Staff Engineer,,Amara Okafor,Active,79000`;

const IMPORT = { signedInAs: MEMBER_IDS.admin, route: '/members/import' };

async function pasteList({ page }: ScenarioContext, text: string): Promise<void> {
  await page.getByLabel('Or paste a list').fill(text);
  await page.getByRole('button', { name: 'Preview list' }).click();
}

async function chooseFile({ page }: ScenarioContext): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER_TEXT) });
  await page.getByText('staff.csv').waitFor();
}

function createPreviewScenario(name: string, steps?: Scenario['steps']): Scenario {
  return {
    name,
    ...IMPORT,
    async steps(context) {
      await pasteList(context, ROSTER_TEXT);
      await steps?.(context);
    },
  };
}

function startImport({ page }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: /^Import \d/ }).click();
}

export const scenarios: Scenario[] = [
  { name: 'source', ...IMPORT },
  { name: 'file', ...IMPORT, steps: chooseFile },
  { name: 'unreadable', ...IMPORT, steps: (context) => pasteList(context, 'Minutes of the meeting') },
  {
    name: 'discard',
    signedInAs: MEMBER_IDS.admin,
    route: '/members',
    async steps({ page, navigate }) {
      await navigate(IMPORT.route);
      await page.getByLabel('Or paste a list').fill(ROSTER_TEXT);
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  createPreviewScenario('problems'),
  createPreviewScenario('new', ({ page }) => page.getByRole('tab', { name: 'New' }).click()),
  createPreviewScenario('changed', ({ page }) => page.getByRole('tab', { name: 'Changed' }).click()),
  createPreviewScenario('columns', ({ page }) => page.getByRole('button', { name: /Columns/ }).click()),
  createPreviewScenario('progress', async (context) => {
    await context.holdCallable('importMembers');
    await startImport(context);
  }),
  createPreviewScenario('interrupted', async (context) => {
    await context.failCallable('importMembers');
    await startImport(context);
  }),
  createPreviewScenario('result', async (context) => {
    await startImport(context);
    await context.page.getByText('Import complete').waitFor();
  }),
];
