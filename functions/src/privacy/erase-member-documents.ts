import type { CollectionDefinition } from '@/domain/collections/collection-definition';
import { COLLECTIONS, type CustomHandlers } from '@/domain/collections/collection-registry';
import type { Member } from '@/domain/members/member';

import { eraseMemberStatistics } from '../analytics/member-statistics';
import { removeFromDraftCycles, removeFromRunningCycles } from '../cycles/remove-member-from-cycles';
import { closeFeedbackRequests } from '../feedback-requests/close-feedback-requests';
import { clearReportingLines } from '../members/clear-reporting-lines';
import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';
import { removePendingReleases } from '../results/complete-sharing';
import { queryByMemberId } from './query-by-member-id';

type MemberAddress = Pick<Member, 'id' | 'orgId'>;
type ErasureHandler = (member: MemberAddress, actorId: string) => Promise<void>;

/** Each handler is idempotent. */
const CUSTOM_HANDLERS: CustomHandlers<'onMemberDeletion', ErasureHandler> = {
  assignments: removeFromRunningCycles,
  cycleParticipants: removeFromDraftCycles,
  feedbackRequests: closeFeedbackRequests,
  members: clearReportingLines,
  memberStatistics: eraseMemberStatistics,
  nominations: removeFromRunningCycles,
  pendingReleases: removePendingReleases,
};

async function deleteMemberDocuments(collection: CollectionDefinition, member: MemberAddress): Promise<void> {
  if (typeof collection.onMemberDeletion !== 'object') return;

  for (const field of collection.onMemberDeletion.deleteBy) {
    if (field === 'id') await firestore.collection(collection.name).doc(member.id).delete();
    else await deleteMatchingDocuments(queryByMemberId(collection, field, member));
  }
}

/** Applies each collection's `onMemberDeletion` policy, other than `deleteByAddressHash`. */
export async function eraseMemberDocuments(member: MemberAddress, actorId: string): Promise<void> {
  await Promise.all(COLLECTIONS.map((collection) => deleteMemberDocuments(collection, member)));
  // Several handlers lock the same cycles and members, so running them together would only add retries.
  for (const handler of new Set(Object.values(CUSTOM_HANDLERS))) await handler(member, actorId);
}

export async function eraseAddressDocuments(addressHash: string): Promise<void> {
  await Promise.all(
    COLLECTIONS.filter(({ onMemberDeletion }) => onMemberDeletion === 'deleteByAddressHash').map(({ name }) =>
      deleteMatchingDocuments(firestore.collection(name).where('addressHash', '==', addressHash)),
    ),
  );
}
