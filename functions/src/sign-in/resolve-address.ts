import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, memberSchema, type Member } from '@/domain/members/member';
import type { Membership, SignInOutcome } from '@/domain/sign-in/sign-in';

import { getOrganisation } from '../organisations/get-organisation';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { isDeletedAddress } from '../members/address-hash';
import { admitMember, createCredentials } from './admit-member';
import { issueSignInToken } from './sign-in-tokens';

async function describeMembership({ id, orgId, role, status }: Member): Promise<Membership> {
  const { name } = await getOrganisation(orgId);
  return { memberId: id, organisationName: name, role, isInvited: status === 'invited' };
}

// Anyone can invite any address, so organisations that the person has joined come first.
function compareMemberships(first: Membership, second: Membership): number {
  return (
    Number(first.isInvited) - Number(second.isInvited) ||
    first.organisationName.localeCompare(second.organisationName)
  );
}

/** Decides where a verified address goes: into its one organisation, to the chooser, or to create one. */
export async function resolveAddress(email: string): Promise<SignInOutcome> {
  const members = await listDocuments(
    firestore.collection('members').where('email', '==', email),
    memberSchema,
  );
  const availableMembers = members.filter(isAvailableMember);
  const [firstMember] = availableMembers;

  if (firstMember && availableMembers.length === 1) {
    const member = await firestore.runTransaction((transaction) =>
      admitMember(transaction, email, firstMember.id),
    );
    return { kind: 'signed_in', ...(await createCredentials(member)) };
  }
  if (!firstMember && members.length > 0) {
    throw new RefusalError('account_deactivated', 'Every membership of the address is deactivated');
  }
  if (!firstMember && (await isDeletedAddress(email))) {
    throw new RefusalError('account_deleted', 'The address belongs to a deleted member');
  }

  const memberships = await Promise.all(availableMembers.map(describeMembership));
  return {
    kind: 'verified',
    email,
    signInToken: await issueSignInToken({ email, canCreateOrganisation: !firstMember }),
    memberships: memberships.sort(compareMemberships),
  };
}
