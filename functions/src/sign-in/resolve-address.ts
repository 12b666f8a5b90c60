import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, memberSchema, type Member } from '@/domain/members/member';
import type { Membership, SignInOutcome } from '@/domain/sign-in/sign-in';
import type { VerifiedIdentity } from '@/domain/sign-in/sign-in-documents';

import { getOrganisation } from '../organisations/get-organisation';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { isDeletedAddress } from '../members/address-hash';
import { listOrganisationCreatorDomains } from '../platform/parameters';
import { authoriseAndActivateMember, createCredentials } from './authorise-member';
import { isAddressInDomain } from './oidc-providers';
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

export function listMemberships(email: string): Promise<Member[]> {
  return listDocuments(firestore.collection('members').where('email', '==', email), memberSchema);
}

function canCreateOrganisation(email: string): boolean {
  return listOrganisationCreatorDomains().some(
    (domain) => domain === '*' || isAddressInDomain(email, domain),
  );
}

/** Returns the outcome for a verified address: a sign-in, the membership chooser, or organisation creation. */
export async function resolveAddress(identity: VerifiedIdentity): Promise<SignInOutcome> {
  const { email } = identity;
  const members = await listMemberships(email);
  const availableMembers = members.filter(isAvailableMember);
  const [firstMember] = availableMembers;

  if (firstMember && availableMembers.length === 1) {
    const member = await firestore.runTransaction((transaction) =>
      authoriseAndActivateMember(transaction, identity, firstMember.id),
    );
    return { kind: 'signed_in', ...(await createCredentials(member)) };
  }
  if (!firstMember && members.length > 0) {
    throw new RefusalError('account_deactivated', 'Every membership of the address is deactivated');
  }
  if (!firstMember && (await isDeletedAddress(email))) {
    throw new RefusalError('account_deleted', 'The address belongs to a deleted member');
  }
  if (!firstMember && !canCreateOrganisation(email)) {
    throw new RefusalError('invitation_required', 'The domain is not in ORGANISATION_CREATOR_DOMAINS');
  }

  const memberships = await Promise.all(availableMembers.map(describeMembership));
  return {
    kind: 'verified',
    email,
    signInToken: await issueSignInToken({ ...identity, canCreateOrganisation: !firstMember }),
    memberships: memberships.sort(compareMemberships),
  };
}
