import { FORMER_MEMBER_NAME, type Member } from '@/domain/members/member';

/** The member fields that every device caches for the whole organisation. */
export type DirectoryMember = Pick<
  Member,
  'id' | 'name' | 'email' | 'jobTitle' | 'department' | 'photoPath' | 'role' | 'managerId' | 'status'
> & { isInvitationSent: boolean };

export function toDirectoryMember(member: Member): DirectoryMember {
  const { id, name, email, jobTitle, department, photoPath, role, managerId, status } = member;
  const isInvitationSent = member.invitationSentAt !== null;
  return { id, name, email, jobTitle, department, photoPath, role, managerId, status, isInvitationSent };
}

export function getFirstName(member: Pick<DirectoryMember, 'name'>): string {
  if (member.name === FORMER_MEMBER_NAME) return member.name;
  return member.name.split(' ')[0] ?? member.name;
}

export function sortMembersByName(members: readonly DirectoryMember[]): DirectoryMember[] {
  const collator = new Intl.Collator('en-GB');
  return [...members].sort((first, second) => collator.compare(first.name, second.name));
}
