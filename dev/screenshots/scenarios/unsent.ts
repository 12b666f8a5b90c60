import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { employee, peer } = MEMBER_IDS;

async function failRecognition({ page, failCallable, navigate }: ScenarioContext): Promise<void> {
  await failCallable('createRecognition');
  await navigate(`/recognition/give?recipientId=${peer}`);
  await page.getByLabel('Message').fill('Thank you for pairing with me all afternoon.');
  await page.getByRole('button', { name: 'Share recognition' }).click();
  await page.getByText('Your recognition is still sending').waitFor();
}

async function refuseRequest({ page, failCallable, navigate }: ScenarioContext): Promise<void> {
  await failCallable('requestFeedback', {
    status: 'FAILED_PRECONDITION',
    details: { reasonCode: 'send_limit_reached' },
  });
  await navigate('/feedback/request');
  await page.getByLabel('What would you like feedback on?').fill('How I ran Tuesday’s workshop');
  await page.getByLabel('Search people').fill('maria');
  await page.getByRole('button', { name: /María/ }).last().click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByText('Not sent', { exact: true }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'task', signedInAs: employee, route: '/', steps: failRecognition },
  {
    name: 'list',
    signedInAs: employee,
    route: '/',
    async steps(context) {
      await failRecognition(context);
      await refuseRequest(context);
      await context.navigate('/unsent');
      await context.page.getByText(/^Request not sent/).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'discard',
    signedInAs: employee,
    route: '/',
    async steps(context) {
      await failRecognition(context);
      await context.navigate('/unsent');
      await context.page.getByRole('button', { name: 'Discard' }).last().click();
    },
  },
  { name: 'empty', signedInAs: employee, route: '/unsent' },
];
