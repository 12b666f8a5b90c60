import { UNVERIFIED_ADDRESS_PREFIX } from '@/dev/backend/oidc-accounts';
import {
  completeSingleSignOnContract,
  requestSignInContract,
  verifySignInCodeContract,
} from '@/domain/sign-in/sign-in';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import {
  completeSignOn,
  createSingleSignOnAddress,
  runProviderLogin,
  startSignOn,
} from '@/tests/support/identity-provider';
import { listMail } from '@/tests/support/mail';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { requestCode } from '@/tests/support/sign-in-calls';
import { createUniqueAddress } from '@/tests/support/unique-values';

it('starts an authorisation code flow with PKCE, state and nonce', async () => {
  const { authorisationUrl } = await startSignOn();

  expect(Object.fromEntries(new URL(authorisationUrl).searchParams)).toMatchObject({
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: expect.any(String),
    state: expect.any(String),
    nonce: expect.any(String),
  });
});

it('sends no e-mail to an address whose domain has a provider', async () => {
  const email = createSingleSignOnAddress();
  await startSignOn(email);

  expect(await listMail(email)).toEqual([]);
});

it('e-mails a code to a subdomain of a provider’s domain', async () => {
  const email = createSingleSignOnAddress().replace('@', '@eu.');

  expect(await callFunction(null, requestSignInContract, { email })).toMatchObject({ method: 'code' });
});

it('signs in the member whose address the provider verified', async () => {
  const { id: orgId } = await createOrganisationFixture();
  const { email } = await createMemberFixture({ orgId, email: createSingleSignOnAddress() });

  expect(await completeSignOn(await runProviderLogin(email))).toMatchObject({ kind: 'signed_in', orgId });
});

it('uses the provider’s address when it differs from the typed one', async () => {
  const email = createSingleSignOnAddress();
  const login = await runProviderLogin(createSingleSignOnAddress(), { email });

  expect(await completeSignOn(login)).toMatchObject({ kind: 'verified', email });
});

it('puts only the authorisation response in the deep link', async () => {
  const { deepLink } = await runProviderLogin(createSingleSignOnAddress());

  expect(deepLink.href).toMatch(/^peerlight:\/\/single-sign-on\?code=[^&]+&state=[^&]+&iss=[^&]+$/);
});

it('refuses an address outside the provider’s domain', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress(), { email: createUniqueAddress() });

  await expectRefusal(completeSignOn(login), 'single_sign_on_unverified');
});

it('refuses an address that the provider has not verified', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress(UNVERIFIED_ADDRESS_PREFIX));

  await expectRefusal(completeSignOn(login), 'single_sign_on_unverified');
});

it('refuses a response whose state differs', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress());
  const response = { ...login.response, state: 'another-state' };

  await expectRefusal(completeSignOn({ ...login, response }), 'single_sign_on_failed');
});

it('refuses an authorisation code that was issued for another request', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress());
  const otherLogin = await runProviderLogin(createSingleSignOnAddress());
  const response = { ...login.response, code: otherLogin.response.code };

  await expectRefusal(completeSignOn({ ...login, response }), 'single_sign_on_failed');
});

it('refuses a second completion', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress());
  await completeSignOn(login);

  await expectRefusal(completeSignOn(login), 'sign_in_expired');
});

it('reports a cancellation at the provider', async () => {
  const login = await runProviderLogin(createSingleSignOnAddress(), { cancel: 'true' });

  await expectRefusal(completeSignOn(login), 'single_sign_on_cancelled');
});

it('refuses to complete an e-mailed code request', async () => {
  const { signInRequestId } = await requestCode(createUniqueAddress());

  await expectRefusal(
    callFunction(null, completeSingleSignOnContract, { signInRequestId, response: {} }),
    'sign_in_expired',
  );
});

it('refuses a typed code for a single sign-on request', async () => {
  const { signInRequestId } = await startSignOn();

  await expectRefusal(
    callFunction(null, verifySignInCodeContract, { signInRequestId, code: '00000000' }),
    'code_expired',
  );
});

it('refuses a signInRequestId that is not an id', async () => {
  await expectRefusal(
    callFunction(null, completeSingleSignOnContract, { signInRequestId: 'a/b', response: {} }),
    'invalid_input',
  );
});
