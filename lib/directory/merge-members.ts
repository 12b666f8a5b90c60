import { replaceEqualDeep } from '@tanstack/react-query';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import { MEMBERS_PER_STEP } from '@/domain/directory/directory-sync';
import { indexMember, sortMembersInSteps } from '@/domain/directory/member-search';
import type { Steps } from '@/domain/scheduling/steps';

export type MembersById = ReadonlyMap<string, DirectoryMember>;

export interface MemberCollection {
  membersById: MembersById;
  /** Every member who is not deleted, by name. */
  sortedMembers: readonly DirectoryMember[];
}

/** Indexes `members` for search. An unchanged member keeps its identity, and so its index and its rendered rows. */
export function* mergeMembers(
  previous: MembersById,
  members: readonly DirectoryMember[],
): Steps<MemberCollection> {
  const membersById = new Map(previous);
  for (const [index, member] of members.entries()) {
    const mergedMember = replaceEqualDeep(previous.get(member.id), member);
    indexMember(mergedMember);
    membersById.set(member.id, mergedMember);
    if (index > 0 && index % MEMBERS_PER_STEP === 0) yield;
  }
  const sortedMembers = yield* sortMembersInSteps(membersById.values());
  return { membersById, sortedMembers: sortedMembers.filter(({ status }) => status !== 'deleted') };
}
