import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { MAX_PEER_COUNT } from '@/domain/cycles/cycle';
import { planPeerAssignments } from '@/domain/cycles/plan-assignments';
import { formatCount } from '@/domain/text/format-count';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';

interface AssignPeersButtonProps {
  cycleId: string;
  subjectIds: string[];
  reviewerIds: string[];
  onAssigned: () => void;
}

export function AssignPeersButton({
  cycleId,
  subjectIds,
  reviewerIds,
  onAssigned,
}: AssignPeersButtonProps): ReactElement {
  const amend = useAmendCycle(cycleId, onAssigned);
  const assignmentCount = planPeerAssignments(subjectIds, reviewerIds).length;
  const isOverLimit = reviewerIds.length > MAX_PEER_COUNT;

  return (
    <>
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
