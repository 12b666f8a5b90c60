import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { DOWNLOAD_THRESHOLD } from '@/domain/directory/directory-sync';

/** Adds enough members that the directory needs its download, and leaves that request pending. */
async function holdDirectoryDownload({
  company: { firestore },
  holdCallable,
}: ScenarioContext): Promise<void> {
  const member = await firestore.doc(`members/${MEMBER_IDS.invited}`).get();
  const batch = firestore.batch();
  for (let index = 0; index < DOWNLOAD_THRESHOLD; index++) {
    batch.create(firestore.collection('members').doc(), member.data() ?? {});
  }
  await batch.commit();
  await holdCallable('downloadDirectory');
}

export const scenarios: Scenario[] = [
  {
    name: 'first-load',
    signedInAs: MEMBER_IDS.employee,
    route: '/',
    prepare: ({ holdResponses }) => holdResponses(),
  },
  { name: 'deep-link', signedInAs: MEMBER_IDS.employee, route: `/people/${MEMBER_IDS.longName}` },
  { name: 'unknown-route', signedInAs: MEMBER_IDS.employee, route: '/no-such-screen' },
  {
    name: 'update-required',
    signedInAs: MEMBER_IDS.employee,
    route: '/',
    async prepare({ page }) {
      const result = { isSupported: false, appStoreUrl: 'https://example.com/app', playStoreUrl: null };
      await page.route('**/checkAppVersion', (route) =>
        route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { result } }),
      );
    },
  },
  {
    name: 'directory-loading',
    signedInAs: MEMBER_IDS.employee,
    route: '/',
    prepare: holdDirectoryDownload,
    async steps({ page }) {
      await page.getByRole('button', { name: 'Give feedback' }).click();
    },
  },
  {
    name: 'directory-loading-tab',
    signedInAs: MEMBER_IDS.employee,
    route: '/feedback',
    prepare: holdDirectoryDownload,
  },
];
