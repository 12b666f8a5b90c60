import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { manager, employee, peer, newAdmin, rightToLeftName } = MEMBER_IDS;

async function queueFeedback(
  { page, goOffline, navigate }: ScenarioContext,
  recipientId: string,
): Promise<void> {
  await goOffline();
  await navigate(`/feedback/give?recipientId=${recipientId}`);
  await page.getByLabel('Your feedback').fill('Your write-up saved me an hour this morning.');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('tab', { name: /^Feedback/ }).click();
  await page.getByRole('tab', { name: 'Given' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'received', signedInAs: employee, route: '/feedback' },
  { name: 'given', signedInAs: employee, route: '/feedback?tab=given' },
  { name: 'team', signedInAs: manager, route: `/feedback?tab=team&reportId=${employee}` },
  { name: 'team-empty', signedInAs: manager, route: '/feedback?tab=team' },
  {
    name: 'filter',
    signedInAs: employee,
    route: '/feedback',
    steps: ({ page }) => page.getByRole('button', { name: 'Filter' }).click(),
  },
  { name: 'give', signedInAs: employee, route: '/feedback/give' },
  {
    name: 'give-invalid',
    signedInAs: employee,
    route: '/feedback/give',
    steps: ({ page }) => page.getByRole('button', { name: 'Send feedback' }).click(),
  },
  { name: 'give-alone', signedInAs: newAdmin, route: '/feedback/give' },
  {
    name: 'give-tone',
    signedInAs: employee,
    route: '/feedback/give',
    steps: pressControls(['button', 'Tone']),
  },
  {
    name: 'give-too-long',
    signedInAs: employee,
    route: `/feedback/give?recipientId=${MEMBER_IDS.longName}`,
    async steps({ page }) {
      await page.getByLabel('Your feedback').fill('One more thought. '.repeat(120));
      await page.getByRole('button', { name: 'Send feedback' }).click();
    },
  },
  { name: 'request', signedInAs: employee, route: '/feedback/request' },
  {
    name: 'reply',
    signedInAs: employee,
    route: '/feedback',
    steps: ({ page }) => page.getByRole('button', { name: 'Reply' }).first().click(),
  },
  { name: 'received-empty', signedInAs: newAdmin, route: '/feedback' },
  { name: 'requests-empty', signedInAs: newAdmin, route: '/feedback?tab=requests' },
  {
    name: 'loading',
    signedInAs: employee,
    route: '/',
    async steps({ page, holdResponses }) {
      await holdResponses();
      await page.getByRole('tab', { name: /^Feedback/ }).click();
    },
  },
  { name: 'pending', signedInAs: employee, route: '/', steps: (context) => queueFeedback(context, peer) },
  {
    name: 'refused',
    signedInAs: employee,
    route: '/',
    async steps(context) {
      await queueFeedback(context, rightToLeftName);
      await context.company.firestore.doc(`members/${rightToLeftName}`).update({ status: 'deactivated' });
      await context.goOnline();
      await context.page.getByText('Not sent', { exact: true }).waitFor();
    },
  },
];
