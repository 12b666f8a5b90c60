import type { Scenario } from '@/dev/screenshots/scenario';
import { MEMBER_IDS, NEW_ORG_ID } from '@/dev/seed/demo-ids';
import { MAX_VALUE_TAG_COUNT } from '@/domain/organisations/value-tags';

const SETTINGS = { signedInAs: MEMBER_IDS.admin, route: '/organisation-settings' };

function createSheetScenario(name: string, buttonName: RegExp): Scenario {
  return {
    ...SETTINGS,
    name,
    steps: ({ page }) => page.getByRole('button', { name: buttonName }).first().click(),
  };
}

function createContentScenario(name: string, fields: { name: string; valueTags: string[] }): Scenario {
  return {
    ...SETTINGS,
    name,
    signedInAs: MEMBER_IDS.newAdmin,
    prepare: ({ company }) => company.firestore.doc(`organisations/${NEW_ORG_ID}`).update(fields),
  };
}

export const scenarios: Scenario[] = [
  { ...SETTINGS, name: 'settings' },
  createSheetScenario('rename', /^Name/),
  createSheetScenario('time-zone', /^Time zone/),
  {
    ...SETTINGS,
    name: 'time-zone-search',
    async steps({ page }) {
      await page.getByRole('button', { name: /^Time zone/ }).click();
      await page.getByLabel('Search by city or country').fill('san');
    },
  },
  createSheetScenario('add-value', /^Add a value/),
  createSheetScenario('remove-value', /^Remove/),
  createContentScenario('no-values', { name: 'Juniper', valueTags: [] }),
  createContentScenario('long-content', {
    name: 'The Royal Society for the Encouragement of Arts, Manufactures and Commerce',
    valueTags: Array.from(
      { length: MAX_VALUE_TAG_COUNT },
      (_, index) => `Leave things better, part ${index + 1}`,
    ),
  }),
  { ...SETTINGS, name: 'offline', steps: ({ goOffline }) => goOffline() },
  { ...SETTINGS, name: 'not-permitted', signedInAs: MEMBER_IDS.employee },
];
