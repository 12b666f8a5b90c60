import { isAvailableMember } from '@/domain/members/member';

import { firestore } from '../platform/firebase';

/** Returns the distinct `memberIds` that are invited or active. */
export async function filterAvailableMemberIds(memberIds: readonly string[]): Promise<string[]> {
  if (memberIds.length === 0) return [];

  const references = [...new Set(memberIds)].map((id) => firestore.collection('members').doc(id));
  const members = await firestore.getAll(...references, { fieldMask: ['status'] });
  return members.filter((member) => isAvailableMember({ status: member.get('status') })).map(({ id }) => id);
}
