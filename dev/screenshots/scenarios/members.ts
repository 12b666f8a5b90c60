import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';

const LIST_SCENARIO = { signedInAs: MEMBER_IDS.admin, route: '/members' };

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

const PENDING_MEMBER_IDS = [MEMBER_IDS.employee, MEMBER_IDS.longName, MEMBER_IDS.rightToLeftName];

/** `managerId` has asked to manage each of `PENDING_MEMBER_IDS`. */
function createPendingChanges(managerId: string): Scenario['prepare'] {
  return ({ company: { firestore } }) =>
    Promise.all(
      PENDING_MEMBER_IDS.map((id) =>
        firestore.doc(`members/${id}`).update({ pendingManagerId: managerId, updatedAt: new Date() }),
      ),
    );
}

const OWN_REQUESTS = { signedInAs: MEMBER_IDS.admin, prepare: createPendingChanges(MEMBER_IDS.admin) };
const INCOMING_REQUESTS = {
  signedInAs: MEMBER_IDS.admin,
  route: '/manager-changes',
  prepare: createPendingChanges('marcus-bell'),
};

export const scenarios: Scenario[] = [
  { name: 'list', ...LIST_SCENARIO },
  { name: 'empty', ...LIST_SCENARIO, signedInAs: MEMBER_IDS.newAdmin },
  { name: 'not-permitted', ...LIST_SCENARIO, signedInAs: MEMBER_IDS.manager },
  {
    name: 'no-matches',
    ...LIST_SCENARIO,
    steps: ({ page }) => page.getByLabel('Search members').fill('zzzz'),
  },
  {
    name: 'invited-offline',
    ...LIST_SCENARIO,
    async steps({ page, goOffline }) {
      await page.getByRole('tab', { name: 'Invited' }).click();
      await goOffline();
    },
  },
  {
    name: 'no-manager',
    ...LIST_SCENARIO,
    steps: ({ page }) => page.getByRole('tab', { name: 'No manager' }).click(),
  },
  { name: 'send-unsent', ...LIST_SCENARIO, steps: (context) => pressButton(context, 'Send now') },
  {
    name: 'invite-refused',
    ...LIST_SCENARIO,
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
  createMemberScenario('name-sheet', MEMBER_IDS.invited, [/Name/]),
  createMemberScenario('start-date-sheet', MEMBER_IDS.employee, [/Start date/]),
  createMemberScenario('change-to-self', MEMBER_IDS.employee, [/Manager/, /Amara Okafor/]),
  createMemberScenario('revoke-sheet', MEMBER_IDS.invited, [/Revoke invitation/]),
  createMemberScenario('deactivate-sheet', MEMBER_IDS.manager, [/Deactivate/]),
  createMemberScenario('deactivate-with-successor', MEMBER_IDS.manager, [/Deactivate/, /Marcus Bell.*Chief/]),
  {
    ...createMemberScenario('revoke-unconfirmed', MEMBER_IDS.invited, [/Revoke invitation/, /^Revoke/]),
    prepare: ({ failCallable }) => failCallable('revokeInvitation'),
  },
  { name: 'change-empty', signedInAs: MEMBER_IDS.peer, route: '/manager-changes' },
  { name: 'change-task', ...OWN_REQUESTS, signedInAs: MEMBER_IDS.employee, route: '/' },
  { name: 'change-own', ...OWN_REQUESTS, signedInAs: MEMBER_IDS.employee, route: '/manager-changes' },
  { name: 'change-pending', ...OWN_REQUESTS, route: `/members/${MEMBER_IDS.employee}` },
  { name: 'change-outgoing', ...OWN_REQUESTS, route: '/manager-changes' },
  { name: 'change-incoming', ...INCOMING_REQUESTS },
  {
    name: 'change-confirm-all',
    ...INCOMING_REQUESTS,
    steps: (context) => pressButton(context, /^Confirm for/),
  },
];
