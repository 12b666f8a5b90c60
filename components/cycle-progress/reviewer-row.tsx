import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { openPerson } from '@/components/directory/member-avatar';
import { MemberRow } from '@/components/directory/member-row';
import { StatusLine } from '@/components/reviews/status-badge';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useCurrentMember } from '@/context/identity-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName } from '@/domain/directory/directory-member';
import { ASSIGNMENT_KIND_LABELS, type Assignment } from '@/domain/reviews/assignment';
import { getDisplayStatus } from '@/domain/reviews/assignment-status';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';

import { NudgeButton, RowWithActions } from './nudge-button';

function RemovePeerButton({ cycleId, subjectId, reviewerId }: Assignment): ReactElement {
  const reviewer = useMember(reviewerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const amend = useAmendCycle(cycleId, () => setIsConfirming(false));

  return (
    <>
      <IconButton
        icon="close"
        label={`Remove ${reviewer.name} as a peer`}
        tone="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Remove this peer review?"
        message={`${getFirstName(reviewer)} will no longer be asked to write it.`}
        confirmLabel="Remove"
        destructive
        onConfirm={() => amend.run({ type: 'remove_peer', subjectId, reviewerId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** A named assignment as an admin or the subject's manager sees it: its reviewer and its status. */
export function ReviewerRow({ assignment, cycle }: { assignment: Assignment; cycle: Cycle }): ReactElement {
  const member = useCurrentMember();
  const reviewer = useMember(assignment.reviewerId);
  const status = getDisplayStatus(assignment, cycle, useToday());
  const isOutstanding = cycle.status === 'open' && status !== 'submitted';
  const isOwn = reviewer.id === member.id;

  return (
    <RowWithActions
      actions={
        isOutstanding && (
          <>
            <NudgeButton cycleId={cycle.id} member={reviewer} />
            {member.role === 'admin' && assignment.kind === 'peer' && <RemovePeerButton {...assignment} />}
          </>
        )
      }
    >
      <MemberRow
        member={reviewer}
        subtitle={undefined}
        chevron={isOwn}
        onPress={() => (isOwn ? router.navigate(`/reviews/${assignment.id}`) : openPerson(reviewer.id))}
      >
        <StatusLine status={status} caption={ASSIGNMENT_KIND_LABELS[assignment.kind]} />
      </MemberRow>
    </RowWithActions>
  );
}
