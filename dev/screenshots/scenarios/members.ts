import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';

const LIST = { signedInAs: MEMBER_IDS.admin, route: '/members' };

function pressButton({ page }: ScenarioContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function createMemberScenario(name: string, memberId: string, buttonNames: RegExp[] = []): Scenario {
  return {
    name,
    signedInAs: MEMBER_IDS.admin,
    route: `/members/${memberId}`,
    async steps(context) {
      for (const buttonName of buttonNames) {
        await pressButton(context, buttonName);
        await context.waitUntilIdle();
      }
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', ...LIST },
  { name: 'empty', ...LIST, signedInAs: MEMBER_IDS.newAdmin },
  { name: 'not-permitted', ...LIST, signedInAs: MEMBER_IDS.manager },
  { name: 'no-matches', ...LIST, steps: ({ page }) => page.getByLabel('Search members').fill('zzzz') },
  {
    name: 'invited-offline',
    ...LIST,
    async steps({ page, goOffline }) {
      await page.getByRole('tab', { name: 'Invited' }).click();
      await goOffline();
    },
  },
  { name: 'no-manager', ...LIST, steps: ({ page }) => page.getByRole('tab', { name: 'No manager' }).click() },
  { name: 'send-unsent', ...LIST, steps: (context) => pressButton(context, 'Send now') },
  {
    name: 'invite-refused',
    ...LIST,
    async steps(context) {
      await pressButton(context, 'Invite someone');
      await context.page.getByLabel('Work e-mail').fill(getEmailAddress(MEMBER_IDS.employee));
      await pressButton(context, 'Send invitation');
      await context.page.getByText('already in your organisation').waitFor();
    },
  },
  createMemberScenario('manager', MEMBER_IDS.manager),
  createMemberScenario('long-name', MEMBER_IDS.longName),
  createMemberScenario('invited', MEMBER_IDS.invited),
  createMemberScenario('deactivated', MEMBER_IDS.deactivated),
  createMemberScenario('not-found', 'nobody'),
  createMemberScenario('role-sheet', MEMBER_IDS.employee, [/Role/]),
  createMemberScenario('manager-sheet', MEMBER_IDS.employee, [/Manager/]),
  createMemberScenario('department-sheet', MEMBER_IDS.employee, [/Department/]),
  createMemberScenario('department-changed', MEMBER_IDS.employee, [/Department/, /^Finance/]),
  createMemberScenario('revoke-sheet', MEMBER_IDS.invited, [/Revoke invitation/]),
  createMemberScenario('deactivate-sheet', MEMBER_IDS.manager, [/Deactivate/]),
  createMemberScenario('deactivate-with-successor', MEMBER_IDS.manager, [/Deactivate/, /Marcus Bell.*Chief/]),
];
