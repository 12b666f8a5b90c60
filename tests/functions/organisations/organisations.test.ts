import {
  createOrganisationContract,
  MAX_ORGANISATION_NAME_LENGTH,
  updateOrganisationContract,
} from '@/domain/organisations/organisation-settings';
import { DEFAULT_VALUE_TAGS } from '@/domain/organisations/value-tags';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { requestSignInToken } from '@/tests/support/sign-in-calls';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';

describe('createOrganisation', () => {
  function createOrganisation(signInToken: string, overrides = {}) {
    const input = { signInToken, name: ' Acme Ops ', adminName: 'Ada Okafor', timeZone: 'Asia/Tokyo' };
    return callFunction(null, createOrganisationContract, { ...input, ...overrides });
  }

  it('stores the name, the time zone and the default value tags', async () => {
    const { orgId } = await createOrganisation(await requestSignInToken(createUniqueAddress()));

    expect(await readDocument(`organisations/${orgId}`)).toMatchObject({
      name: 'Acme Ops',
      timeZone: 'Asia/Tokyo',
      valueTags: DEFAULT_VALUE_TAGS,
    });
  });

  it('creates one admin when it is repeated', async () => {
    const email = createUniqueAddress();
    const signInToken = await requestSignInToken(email);
    await createOrganisation(signInToken);

    const { orgId } = await createOrganisation(signInToken);

    expect(await listDocuments('members', { email })).toMatchObject([
      { orgId, role: 'admin', status: 'active' },
    ]);
  });

  it('refuses an unknown signInToken', async () => {
    await expectRefusal(createOrganisation(createUniqueId()), 'sign_in_expired');
  });

  it('refuses the signInToken of an address with memberships', async () => {
    const { email } = await createMembershipFixture();
    await createMembershipFixture({ email });

    await expectRefusal(createOrganisation(await requestSignInToken(email)), 'not_permitted');
  });

  it.each([
    ['a one-character name', { name: 'A' }],
    ['an oversized name', { name: 'A'.repeat(MAX_ORGANISATION_NAME_LENGTH + 1) }],
    ['a blank adminName', { adminName: ' ' }],
    ['an unknown timeZone', { timeZone: 'Europe/Atlantis' }],
  ])('refuses %s', (_title, overrides) =>
    expectRefusal(createOrganisation(createUniqueId(), overrides), 'invalid_input'),
  );
});

describe('updateOrganisation', () => {
  const RENAME_CHANGE = { kind: 'rename', name: 'Acme Group' } as const;

  it('changes only the caller’s organisation', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });
    const otherOrganisationMember = await createMembershipFixture();
    const input = { ...RENAME_CHANGE, orgId: otherOrganisationMember.orgId };

    await callFunction(admin, updateOrganisationContract, input);

    expect(await readDocument(`organisations/${admin.orgId}`)).toMatchObject({ name: 'Acme Group' });
    expect(await readDocument(`organisations/${otherOrganisationMember.orgId}`)).toMatchObject({
      name: 'Acme Ops',
    });
  });

  it('keeps both of two value tags that are added concurrently', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });
    const valueTags = ['Candour', 'Grit'];

    await Promise.all(
      valueTags.map((valueTag) =>
        callFunction(admin, updateOrganisationContract, { kind: 'add_value_tag', valueTag }),
      ),
    );

    expect(await readDocument(`organisations/${admin.orgId}`)).toMatchObject({
      valueTags: expect.arrayContaining(valueTags),
    });
  });

  it.each(['employee', 'manager'] as const)('refuses the role %s', async (role) => {
    const member = await createMembershipFixture({ role });

    await expectRefusal(callFunction(member, updateOrganisationContract, RENAME_CHANGE), 'not_permitted');
  });

  it('refuses a deactivated admin', async () => {
    const admin = await createMembershipFixture({ role: 'admin', status: 'deactivated' });

    await expectRefusal(callFunction(admin, updateOrganisationContract, RENAME_CHANGE), 'member_inactive');
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(callFunction(null, updateOrganisationContract, RENAME_CHANGE));
  });

  it('refuses a blank value tag', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });

    await expectRefusal(
      callFunction(admin, updateOrganisationContract, { kind: 'add_value_tag', valueTag: ' ' }),
      'invalid_input',
    );
  });
});
