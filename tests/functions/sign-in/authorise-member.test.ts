import { resolveAddress } from '@/functions/src/sign-in/resolve-address';
import { adminAuth } from '@/tests/support/admin';
import { createMembershipFixture } from '@/tests/support/membership-fixture';

afterEach(() => jest.restoreAllMocks());

function resolveWithCreatorDomains(domains: string, email: string) {
  jest.replaceProperty(process, 'env', { ...process.env, ORGANISATION_CREATOR_DOMAINS: domains });
  return resolveAddress({ email, entraAccount: null });
}

it('offers Create Organisation to an address in a listed domain', async () => {
  const outcome = await resolveWithCreatorDomains('acme.test, Beta.test', 'ada@beta.test');

  expect(outcome).toMatchObject({ kind: 'verified', memberships: [] });
});

it.each(['ada@other.test', 'ada@eu.acme.test', 'ada@notacme.test'])(
  'asks %s for an invitation',
  async (email) => {
    await expect(resolveWithCreatorDomains('acme.test', email)).rejects.toMatchObject({
      reasonCode: 'invitation_required',
    });
  },
);

it('admits an invited member from any domain', async () => {
  const { email } = await createMembershipFixture({ status: 'invited' });

  expect(await resolveWithCreatorDomains('acme.test', email)).toMatchObject({ kind: 'signed_in' });
});

it.each([
  ['', 'ORGANISATION_CREATOR_DOMAINS is not set'],
  ['@acme.test', 'ORGANISATION_CREATOR_DOMAINS.0 must be * or a domain such as example.com'],
])('names the fault when the list is %j', async (domains, message) => {
  await expect(resolveWithCreatorDomains(domains, 'ada@acme.test')).rejects.toThrow(message);
});

it('creates the Auth user before the app uses the token', async () => {
  const { id, email } = await createMembershipFixture({ status: 'invited' });

  await resolveAddress({ email, entraAccount: null });

  expect(await adminAuth.getUser(id)).toMatchObject({ uid: id });
});
