import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { MAX_PEER_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { planPeerAssignments } from '@/domain/cycles/plan-assignments';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useCanChoosePeer } from '@/hooks/nominations/use-peer-candidates';

interface AssignPeersButtonProps {
  cycle: Cycle;
  subjectIds: string[];
  reviewerIds: string[];
  onAssigned: () => void;
}

export function AssignPeersButton({
  cycle,
  subjectIds,
  reviewerIds,
  onAssigned,
}: AssignPeersButtonProps): ReactElement {
  const amend = useAmendCycle(cycle.id, onAssigned);
  const canChoosePeer = useCanChoosePeer(cycle);
  const assignmentCount = planPeerAssignments(subjectIds, reviewerIds).filter(({ subjectId, reviewerId }) =>
    canChoosePeer(subjectId, reviewerId),
  ).length;
  const isOverLimit = reviewerIds.length > MAX_PEER_COUNT;
  const selectionKey = [...subjectIds, ...reviewerIds].join();

  const dismissRetry = useEffectEvent(amend.dismissRetry);
  useEffect(() => () => dismissRetry(), [selectionKey]);

  return (
    <>
      {cycle.settings.peerReviews === 'pooled' && (
        <Notice
          inline
          icon="visibility-off"
          message={`Anonymous peers can’t be removed later, and each person needs at least ${MIN_POOL_SIZE}.`}
        />
      )}
      {isOverLimit && <FieldError message={`You can choose up to ${MAX_PEER_COUNT} reviewers at once.`} />}
      <Button
        label={
          assignmentCount === 0
            ? 'Assign peer reviews'
            : `Assign ${formatCount(assignmentCount, 'peer review')}`
        }
        disabled={assignmentCount === 0 || isOverLimit}
        onPress={() => amend.run({ type: 'add_peers', subjectIds, reviewerIds })}
      />
    </>
  );
}
