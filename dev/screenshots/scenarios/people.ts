import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { employee, newAdmin } = MEMBER_IDS;

function openReportingLines({ page }: ScenarioContext): Promise<void> {
  return page.getByRole('tab', { name: 'Reporting lines' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'everyone', signedInAs: employee, route: '/people' },
  { name: 'reporting-lines', signedInAs: employee, route: '/people', steps: openReportingLines },
  {
    name: 'managers',
    signedInAs: employee,
    route: '/people',
    async steps(context) {
      await openReportingLines(context);
      await context.page.getByRole('button', { name: 'Up to Helen Zhao' }).click();
    },
  },
  {
    name: 'no-matches',
    signedInAs: employee,
    route: '/people',
    steps: ({ page }) => page.getByLabel('Search people').fill('qqqq'),
  },
  { name: 'new-organisation', signedInAs: newAdmin, route: '/people' },
];
