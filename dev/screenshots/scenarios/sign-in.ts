import { SINGLE_SIGN_ON_DOMAIN } from '@/dev/backend/oidc-accounts';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import type { ReasonCode } from '@/domain/errors/reason-messages';
import type { PendingRequest } from '@/lib/sign-in/pending-request';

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

/** The provider's page is skipped: the app starts as if the browser had just returned to it. */
const SINGLE_SIGN_ON_SCENARIO: Scenario = {
  name: 'single-sign-on',
  signedInAs: null,
  route: '/single-sign-on?code=code&state=state',
  async prepare({ page, holdCallable }) {
    const request: PendingRequest = {
      method: 'single_sign_on',
      email: `ada@${SINGLE_SIGN_ON_DOMAIN}`,
      signInRequestId: 'request',
      requestedAt: Date.now(),
    };
    await page.evaluate(
      (json) => localStorage.setItem('peerlight/v1/sign-in-request', json),
      JSON.stringify(request),
    );
    await holdCallable('completeSingleSignOn');
  },
};

const SESSION_END_SCENARIOS: Scenario[] = [
  {
    name: 'session-expired',
    signedInAs: MEMBER_IDS.admin,
    route: '/members',
    async steps({ page, failCallable }) {
      await failCallable('sendInvitations', { status: 'UNAUTHENTICATED' });
      await page.route('**/securetoken.googleapis.com/**', (route) =>
        route.fulfill({
          status: 400,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { message: 'TOKEN_EXPIRED' } },
        }),
      );
      await page.getByRole('button', { name: 'Send now' }).click();
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await page.getByText('Your session has expired').waitFor();
    },
  },
  {
    name: 'account-deleted',
    signedInAs: MEMBER_IDS.peer,
    route: '/',
    async steps({ page, company }) {
      await company.firestore
        .doc(`members/${MEMBER_IDS.peer}`)
        .update({ status: 'deleted', updatedAt: new Date() });
      await page.getByText('Your account has been deleted').waitFor();
    },
  },
];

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
  'single-sign-on-expired': ({ navigate }) => navigate('/single-sign-on'),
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

const MEMBERS_ONLY_SCENARIO: Scenario = {
  name: 'code-members-only',
  signedInAs: null,
  route: '/sign-in',
  async steps(context) {
    const count = context.company.firestore.doc(`mailCounts/${getCalendarDate(Date.now(), 'UTC')}_0`);
    await count.set({ sentCount: 9000 });
    await submitAddress(context, NEW_ADDRESS);
    await context.page.getByLabel('Sign-in code').waitFor();
    await count.delete();
  },
};

const SIGNED_OUT_SCENARIOS: Scenario[] = Object.entries(SIGNED_OUT_STEPS).map(([name, steps]) => ({
  name,
  signedInAs: null,
  route: '/sign-in',
  steps,
}));

export const scenarios: Scenario[] = [
  ...SIGNED_OUT_SCENARIOS,
  MEMBERS_ONLY_SCENARIO,
  SINGLE_SIGN_ON_SCENARIO,
  ...SESSION_END_SCENARIOS,
];
