import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { canBePeer } from '@/domain/cycles/subject-state';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useAvailableMembers, useMembersById } from '@/hooks/directory/use-directory';

/** Returns a test of whether the member may choose `reviewerId` as a peer of `subjectId`. */
export function useCanChoosePeer({ settings }: Cycle): (subjectId: string, reviewerId: string) => boolean {
  const { memberId } = useSession();
  const membersById = useMembersById();

  return (subjectId, reviewerId) => {
    const [subject, reviewer] = [membersById.get(subjectId), membersById.get(reviewerId)];
    const isChooserInPool = settings.peerReviews === 'pooled' && reviewerId === memberId;
    return !!subject && !!reviewer && canBePeer(reviewer, subject, settings) && !isChooserInPool;
  };
}

/** The colleagues whom the member may choose as peers of `subjectId`, by name. */
export function usePeerCandidates(cycle: Cycle, subjectId: string): DirectoryMember[] {
  const canChoosePeer = useCanChoosePeer(cycle);
  return useAvailableMembers().filter(({ id }) => canChoosePeer(subjectId, id));
}
