import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';
import type { ReasonCode } from '@/domain/errors/reason-messages';

const NEW_ADDRESS = 'ada.okafor@acme-operations.example.com';

async function submitAddress({ page, company }: ScenarioContext, address: string): Promise<void> {
  // Scenarios repeat an address more often than the rate limit allows.
  await company.firestore.recursiveDelete(company.firestore.collection('signInRateLimits'));
  await page.getByLabel('Work e-mail').fill(address);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function signIn(context: ScenarioContext, address: string): Promise<void> {
  await submitAddress(context, address);
  const { text } = await context.waitForMail(address);
  await context.page.getByLabel('Sign-in code').fill(/#(\w+)/.exec(text)?.[1] ?? '');
}

async function refuseCode(context: ScenarioContext, reasonCode: ReasonCode): Promise<void> {
  await context.failCallable('verifySignInCode', { status: 'FAILED_PRECONDITION', details: { reasonCode } });
  await signIn(context, NEW_ADDRESS);
  await context.page.getByRole('alert').waitFor();
}

async function openWelcomeSheet(context: ScenarioContext): Promise<void> {
  await signIn(context, getEmailAddress(MEMBER_IDS.invited));
  await context.page.getByText('Welcome to Peerlight').waitFor();
}

async function openCreateOrganisation(context: ScenarioContext): Promise<void> {
  await signIn(context, NEW_ADDRESS);
  await context.page.getByLabel('Organisation name').waitFor();
}

const SIGNED_OUT_STEPS: Record<string, Scenario['steps']> = {
  start: undefined,
  'invalid-address': (context) => submitAddress(context, 'ada@acme'),
  offline: ({ goOffline }) => goOffline(),
  deactivated: async (context) => {
    await signIn(context, getEmailAddress(MEMBER_IDS.deactivated));
    await context.page.getByRole('alert').waitFor();
  },
  code: async (context) => {
    await submitAddress(context, NEW_ADDRESS);
    await context.page.getByLabel('Sign-in code').fill('7KWM4');
  },
  'code-incorrect': (context) => refuseCode(context, 'code_incorrect'),
  'code-expired': (context) => refuseCode(context, 'code_expired'),
  'link-on-another-phone': ({ navigate }) => navigate('/enter-code?code=7KWM4XQ2'),
  chooser: async (context) => {
    await signIn(context, getEmailAddress('kenji-watanabe'));
    await context.page.getByText('Harbour Trust').waitFor();
  },
  'create-organisation': openCreateOrganisation,
  'create-organisation-invalid': async (context) => {
    await openCreateOrganisation(context);
    await context.page.getByRole('button', { name: 'Create organisation' }).click();
  },
  welcome: openWelcomeSheet,
  'welcome-decline': async (context) => {
    await openWelcomeSheet(context);
    await context.page.getByRole('button', { name: 'This isn’t my organisation' }).click();
  },
  mail: async (context) => {
    await submitAddress(context, NEW_ADDRESS);
    await context.page.setContent((await context.waitForMail(NEW_ADDRESS)).html);
  },
  'landing-page': async (context) => {
    await submitAddress(context, NEW_ADDRESS);
    await context.page.goto(/http\S+/.exec((await context.waitForMail(NEW_ADDRESS)).text)?.[0] ?? '');
  },
};

export const scenarios: Scenario[] = Object.entries(SIGNED_OUT_STEPS).map(([name, steps]) => ({
  name,
  signedInAs: null,
  route: '/sign-in',
  steps,
}));
