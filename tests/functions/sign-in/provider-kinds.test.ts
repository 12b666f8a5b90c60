import {
  ENTRA_DOMAIN,
  EXTERNAL_ADDRESS_PREFIX,
  GOOGLE_DOMAIN,
  OTHER_COMPANY_ADDRESS_PREFIX,
  UNVERIFIED_ADDRESS_PREFIX,
} from '@/dev/backend/oidc-accounts';
import { createOrganisationContract } from '@/domain/organisations/organisation-settings';
import { selectMembershipContract } from '@/domain/sign-in/sign-in';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import {
  completeSignOn,
  createSingleSignOnAddress,
  runProviderLogin,
} from '@/tests/support/identity-provider';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';

async function createMember(email: string) {
  return createMemberFixture({ orgId: (await createOrganisationFixture()).id, email });
}

async function signInWithProvider(email: string, account = 'first') {
  return completeSignOn(await runProviderLogin(email, { email, account }));
}

async function requestSignInToken(email: string, account = 'first') {
  const outcome = await signInWithProvider(email, account);
  if (outcome.kind !== 'verified') throw new Error(`outcome.kind is ${outcome.kind}; expected verified`);
  return outcome.signInToken;
}

describe.each([GOOGLE_DOMAIN, ENTRA_DOMAIN])('the provider of %s', (domain) => {
  it('signs in a member of the company', async () => {
    const { email, orgId } = await createMember(createSingleSignOnAddress('person', domain));

    expect(await signInWithProvider(email)).toMatchObject({ kind: 'signed_in', orgId });
  });

  it.each([UNVERIFIED_ADDRESS_PREFIX, EXTERNAL_ADDRESS_PREFIX, OTHER_COMPANY_ADDRESS_PREFIX])(
    'refuses an %s account with a member’s address',
    async (prefix) => {
      const { email } = await createMember(createSingleSignOnAddress(prefix, domain));

      await expectRefusal(signInWithProvider(email), 'single_sign_on_unverified');
    },
  );
});

describe('the object id of Entra ID', () => {
  let email: string;
  beforeEach(() => {
    email = createSingleSignOnAddress('person', ENTRA_DOMAIN);
  });

  it('admits the same account again', async () => {
    await createMember(email);
    await signInWithProvider(email);

    expect(await signInWithProvider(email)).toMatchObject({ kind: 'signed_in' });
  });

  it('refuses another account that has taken the address', async () => {
    await createMember(email);
    await signInWithProvider(email);

    await expectRefusal(signInWithProvider(email, 'second'), 'single_sign_on_account_changed');
  });

  it('is checked in the organisation chooser', async () => {
    const { id: memberId } = await createMember(email);
    await signInWithProvider(email);
    await createMember(email);

    const signInToken = await requestSignInToken(email, 'second');

    await expectRefusal(
      callFunction(null, selectMembershipContract, { signInToken, memberId }),
      'single_sign_on_account_changed',
    );
  });

  it('is bound when its holder creates an organisation', async () => {
    const organisation = { name: 'Acme Ops', adminName: 'Ada Okafor', timeZone: 'Europe/London' };
    await callFunction(null, createOrganisationContract, {
      ...organisation,
      signInToken: await requestSignInToken(email),
    });

    await expectRefusal(signInWithProvider(email, 'second'), 'single_sign_on_account_changed');
  });
});
