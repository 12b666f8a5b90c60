import { Timestamp } from 'firebase-admin/firestore';

import { selectMembershipContract } from '@/domain/sign-in/sign-in';
import { confirmMembershipContract, declineMembershipContract } from '@/domain/sign-in/welcome';
import { eraseMember } from '@/functions/src/privacy/erase-member';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { requestSignInToken, verifyAddress } from '@/tests/support/sign-in-calls';
import { createUniqueAddress } from '@/tests/support/unique-values';

function getTokenUid(customToken: string): string {
  return JSON.parse(Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString()).uid;
}

async function createDeletedMember() {
  const member = await createMembershipFixture();
  await eraseMember({ member, actorId: member.id, keepsAddressHash: true });
  return member;
}

describe('a verified address', () => {
  it('gets a custom token whose uid is its only membership', async () => {
    const member = await createMembershipFixture();

    const outcome = await verifyAddress(member.email);

    expect(outcome.kind === 'signed_in' && getTokenUid(outcome.customToken)).toBe(member.id);
  });

  it('turns an invited member active', async () => {
    const member = await createMembershipFixture({ status: 'invited' });

    await verifyAddress(member.email);

    expect(await readDocument(`members/${member.id}`)).toMatchObject({ status: 'active' });
  });

  it('has no memberships when it is unknown', async () => {
    expect(await verifyAddress(createUniqueAddress())).toMatchObject({ kind: 'verified', memberships: [] });
  });

  it('lists joined organisations before invitations', async () => {
    const { email } = await createMembershipFixture({ status: 'invited' }, 'Acme Ops');
    await createMembershipFixture({ email }, 'Birch Studio');

    expect(await verifyAddress(email)).toMatchObject({
      memberships: [
        { organisationName: 'Birch Studio', isInvited: false },
        { organisationName: 'Acme Ops', isInvited: true },
      ],
    });
  });

  it('is refused when its only membership is deactivated', async () => {
    const { email } = await createMembershipFixture({ status: 'deactivated' });

    await expectRefusal(verifyAddress(email), 'account_deactivated');
  });

  it('skips a deactivated membership when it has another', async () => {
    const { email } = await createMembershipFixture({ status: 'deactivated' });
    const { orgId } = await createMembershipFixture({ email });

    expect(await verifyAddress(email)).toMatchObject({ kind: 'signed_in', orgId });
  });

  it('is refused after a deletion', async () => {
    const { email } = await createDeletedMember();

    await expectRefusal(verifyAddress(email), 'account_deleted');
  });

  it('signs in with a new invitation after a deletion', async () => {
    const { email } = await createDeletedMember();
    const { orgId } = await createMembershipFixture({ email, status: 'invited' });

    expect(await verifyAddress(email)).toMatchObject({ kind: 'signed_in', orgId });
  });
});

describe('selectMembership', () => {
  async function verifyTwoInvitations() {
    const first = await createMembershipFixture({ status: 'invited' });
    const second = await createMembershipFixture({ status: 'invited', email: first.email });
    const signInToken = await requestSignInToken(first.email);
    const selectMembership = ({ id }: { id: string }) =>
      callFunction(null, selectMembershipContract, { signInToken, memberId: id });
    return { first, second, selectMembership };
  }

  it('activates only the chosen membership', async () => {
    const { first, second, selectMembership } = await verifyTwoInvitations();

    await selectMembership(second);

    expect(await readDocument(`members/${first.id}`)).toMatchObject({ status: 'invited' });
    expect(await readDocument(`members/${second.id}`)).toMatchObject({ status: 'active' });
  });

  it('can be repeated for the same membership', async () => {
    const { first, selectMembership } = await verifyTwoInvitations();
    await selectMembership(first);

    expect(getTokenUid((await selectMembership(first)).customToken)).toBe(first.id);
  });

  it('refuses a second, different membership', async () => {
    const { first, second, selectMembership } = await verifyTwoInvitations();
    await selectMembership(first);

    await expectRefusal(selectMembership(second), 'sign_in_expired');
  });

  it('refuses a member with another address', async () => {
    const { selectMembership } = await verifyTwoInvitations();

    await expectRefusal(selectMembership(await createMembershipFixture()), 'not_found');
  });

  it('refuses a membership that was deactivated after verification', async () => {
    const { first, selectMembership } = await verifyTwoInvitations();
    await updateMemberFixture(first, { status: 'deactivated' });

    await expectRefusal(selectMembership(first), 'account_deactivated');
  });

  it('refuses an expired signInToken', async () => {
    const { first, selectMembership } = await verifyTwoInvitations();
    const [token] = await listDocuments('signInTokens', { email: first.email });
    await adminFirestore.doc(`signInTokens/${token?.id}`).update({ expiresAt: Timestamp.now() });

    await expectRefusal(selectMembership(first), 'sign_in_expired');
  });

  it('refuses a memberId that is a path', async () => {
    const input = { signInToken: 'token', memberId: 'a/b/c' };

    await expectRefusal(callFunction(null, selectMembershipContract, input), 'invalid_input');
  });
});

describe('confirmMembership', () => {
  it('saves the name and the confirmation, also when repeated', async () => {
    const member = await createMembershipFixture({ hasConfirmedMembership: false });

    await callFunction(member, confirmMembershipContract, { name: ' Samira Taylor ' });
    await callFunction(member, confirmMembershipContract, { name: ' Samira Taylor ' });

    expect(await readDocument(`members/${member.id}`)).toMatchObject({
      name: 'Samira Taylor',
      hasConfirmedMembership: true,
    });
  });

  it('refuses a blank name', async () => {
    const member = await createMembershipFixture({ hasConfirmedMembership: false });

    await expectRefusal(callFunction(member, confirmMembershipContract, { name: ' ' }), 'invalid_input');
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(callFunction(null, confirmMembershipContract, { name: 'Sam' }));
  });
});

describe('declineMembership', () => {
  it('frees the address to create an organisation', async () => {
    const member = await createMembershipFixture({ hasConfirmedMembership: false });

    await callFunction(member, declineMembershipContract, {});

    expect(await verifyAddress(member.email)).toMatchObject({ kind: 'verified', memberships: [] });
  });

  it('refuses a member who has confirmed', async () => {
    const member = await createMembershipFixture();

    await expectRefusal(callFunction(member, declineMembershipContract, {}), 'membership_confirmed');
  });

  it('refuses the sole admin', async () => {
    const admin = await createMembershipFixture({ role: 'admin', hasConfirmedMembership: false });

    await expectRefusal(callFunction(admin, declineMembershipContract, {}), 'sole_admin');
  });

  it('refuses a repeat, since the member is deleted', async () => {
    const member = await createMembershipFixture({ hasConfirmedMembership: false });
    await callFunction(member, declineMembershipContract, {});

    await expect(callFunction(member, declineMembershipContract, {})).rejects.toThrow();
  });
});
