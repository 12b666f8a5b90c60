import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Feedback } from '@/domain/feedback/feedback';

import { findCurrentPair, getPartnerId, type Pair } from './pair';

type FeedbackAudience = Pick<Feedback, 'fromId' | 'toId' | 'visibility'>;

/** Returns the viewer's pair with the other party of `feedback` or, for its recipient, with their manager. */
export function findFeedbackPair(
  { fromId, toId }: FeedbackAudience,
  viewer: DirectoryMember,
  membersById: ReadonlyMap<string, DirectoryMember>,
): Pair | null {
  const partnerIds = viewer.id === toId ? [fromId, viewer.managerId] : [toId];
  const pairs = partnerIds.flatMap((partnerId) => {
    const partner = membersById.get(partnerId ?? '');
    return (partner && findCurrentPair(viewer, partner)) ?? [];
  });
  return pairs[0] ?? null;
}

/** Returns whether the agenda of `pair` would show `feedback` to someone who cannot read it now. */
export function wouldDiscloseFeedback(feedback: FeedbackAudience, pair: Pair, viewerId: string): boolean {
  const partnerId = getPartnerId(pair, viewerId);
  return feedback.visibility === 'recipient' && partnerId !== feedback.fromId && partnerId !== feedback.toId;
}
