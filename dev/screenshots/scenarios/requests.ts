import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { employee, peer } = MEMBER_IDS;
const route = '/feedback?tab=requests';
const answerRoute = `/feedback/give?recipientId=${peer}&requestId=incident-review_${employee}`;

export const scenarios: Scenario[] = [
  { name: 'list', signedInAs: employee, route },
  {
    name: 'declined',
    signedInAs: employee,
    route,
    async steps({ page, goOffline }) {
      await goOffline();
      await page.getByRole('button', { name: /^Decline/ }).click();
    },
  },
  { name: 'withdraw', signedInAs: employee, route, steps: pressControls(['button', 'Withdraw request']) },
  { name: 'answer', signedInAs: employee, route: '/feedback/search-proposal-answer' },
  { name: 'answer-form', signedInAs: employee, route: answerRoute },
  ...['other-drafts', 'draft-list'].map((name): Scenario => ({
    name,
    signedInAs: employee,
    route: answerRoute,
    async steps({ page, navigate }) {
      await page
        .getByLabel('Your feedback')
        .fill('You kept it calm, and the timeline helped everyone follow.');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await navigate('/feedback/give');
      if (name === 'draft-list') await page.getByRole('button', { name: '1 other draft' }).click();
    },
  })),
];
