import type { ReceivedMail } from '@/dev/backend/received-mail';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, employee } = MEMBER_IDS;

/** Starts the job as the morning's sweep would. */
async function receiveDigest({
  company: { firestore, orgId },
  waitForMail,
}: ScenarioContext): Promise<ReceivedMail> {
  await firestore.recursiveDelete(firestore.collection('digestRecords'));
  await firestore.doc(`jobs/sendDigests_${orgId}`).set({
    kind: 'sendDigests',
    orgId,
    input: { orgId },
    requestId: String(Date.now()),
    checkpoint: null,
    notBefore: new Date(),
    failureCount: 0,
  });
  return waitForMail(getEmailAddress(employee));
}

async function openDigestLink(context: ScenarioContext, functionName: string): Promise<void> {
  const { text } = await receiveDigest(context);
  await context.page.goto(new RegExp(`http\\S+/${functionName}\\S*`).exec(text)?.[0] ?? '');
}

export const scenarios: Scenario[] = [
  {
    name: 'digest',
    signedInAs: null,
    route: '/sign-in',
    steps: async (context) => context.page.setContent((await receiveDigest(context)).html),
  },
  {
    name: 'digest-link',
    signedInAs: null,
    route: '/sign-in',
    steps: (context) => openDigestLink(context, 'openApp'),
  },
  {
    name: 'unsubscribe',
    signedInAs: null,
    route: '/sign-in',
    steps: (context) => openDigestLink(context, 'unsubscribe'),
  },
  {
    name: 'invitation',
    signedInAs: admin,
    route: '/members',
    async steps({ page, waitForMail }) {
      const address = `ines.moreau.${Date.now()}@example.com`;
      await page.getByRole('button', { name: 'Invite someone' }).click();
      await page.getByLabel('Work e-mail').fill(address);
      await page.getByRole('button', { name: 'Send invitation' }).click();
      await page.setContent((await waitForMail(address)).html);
    },
  },
];
