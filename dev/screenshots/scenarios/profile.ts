import type { Page } from 'playwright-core';

import { denyPermissions } from '@/dev/screenshots/deny-permissions';
import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const PROFILE_SCENARIO = { signedInAs: MEMBER_IDS.employee, route: '/profile' };

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export const scenarios: Scenario[] = [
  { name: 'content', ...PROFILE_SCENARIO },
  {
    name: 'long-name-offline',
    ...PROFILE_SCENARIO,
    signedInAs: MEMBER_IDS.longName,
    steps: ({ goOffline }) => goOffline(),
  },
  { name: 'photo-sheet', ...PROFILE_SCENARIO, steps: ({ page }) => pressButton(page, 'Change photo') },
  {
    name: 'camera-denied',
    ...PROFILE_SCENARIO,
    prepare: denyPermissions,
    steps: pressControls(['button', 'Change photo'], ['button', 'Take photo']),
  },
  {
    name: 'photo-updated',
    ...PROFILE_SCENARIO,
    signedInAs: MEMBER_IDS.newAdmin,
    async steps({ page }) {
      await pressButton(page, 'Add a photo');
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(page, 'Choose from gallery');
      await (await fileChooser).setFiles('assets/images/icon.png');
      await page.getByText('Photo updated').waitFor();
    },
  },
  {
    name: 'edit-error',
    ...PROFILE_SCENARIO,
    async steps({ page }) {
      await pressButton(page, 'Edit profile');
      await page.getByLabel('Name', { exact: true }).fill('');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'sign-out-with-draft',
    ...PROFILE_SCENARIO,
    route: `/feedback/give?recipientId=${MEMBER_IDS.peer}`,
    async steps({ page }) {
      await page.getByLabel('Your feedback').fill('A thought to finish later');
      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Profile' }).click();
      await pressButton(page, 'Sign out');
    },
  },
];
