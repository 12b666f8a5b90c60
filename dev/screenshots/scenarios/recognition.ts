import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, employee, peer } = MEMBER_IDS;

export const scenarios: Scenario[] = [
  { name: 'give', signedInAs: employee, route: '/recognition/give' },
  {
    name: 'give-filled',
    signedInAs: employee,
    route: `/recognition/give?recipientId=${peer}`,
    async steps({ page }) {
      await page.getByLabel('Search people').fill('maria');
      await page.getByRole('button', { name: /María/ }).click();
      await page
        .getByLabel('Message')
        .fill('You two rescued the launch and still found time to write it up.');
    },
  },
  {
    name: 'pending',
    signedInAs: employee,
    route: `/people/${peer}`,
    async steps({ page, goOffline, navigate }) {
      await goOffline();
      await navigate(`/recognition/give?recipientId=${peer}`);
      await page.getByLabel('Message').fill('Thank you for pairing with me all afternoon.');
      await page.getByRole('button', { name: 'Share recognition' }).click();
      await page.getByText('Waiting to send').last().scrollIntoViewIfNeeded();
    },
  },
  { name: 'ten-recipients', signedInAs: employee, route: '/recognition/recognition-7' },
  {
    name: 'recipient-list',
    signedInAs: employee,
    route: '/recognition/recognition-7',
    steps: ({ page }) =>
      page
        .getByRole('button', { name: /^Recognition for/ })
        .last()
        .click(),
  },
  {
    name: 'remove',
    signedInAs: admin,
    route: '/recognition/recognition-1',
    steps: ({ page }) =>
      page
        .getByRole('button', { name: /(Remove|Delete) recognition/ })
        .last()
        .click(),
  },
  { name: 'not-found', signedInAs: employee, route: '/recognition/deleted' },
];
