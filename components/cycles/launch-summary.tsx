import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { listSmallPools } from '@/domain/cycles/launch-checks';
import type { AssignmentPlan, PlannedAssignment } from '@/domain/cycles/plan-assignments';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useMember } from '@/hooks/directory/use-directory';

interface LaunchSummaryProps {
  plan: AssignmentPlan;
  upwardAssignments: readonly PlannedAssignment[];
  settings: CycleSettings;
}

function FlaggedRow({ memberId, reason }: { memberId: string; reason: string }): ReactElement {
  return (
    <MemberRow
      member={useMember(memberId)}
      subtitle={reason}
      onPress={() => router.navigate(`/members/${memberId}`)}
    />
  );
}

export function LaunchSummary({
  plan: { participantIds, assignments, unmanagedParticipants },
  upwardAssignments,
  settings: { hasUpwardReviews, nominationLimit },
}: LaunchSummaryProps): ReactElement {
  const smallPools = listSmallPools(upwardAssignments);

  return (
    <>
      <SectionHeader title="When it launches" />
      <ListGroup>
        <ListRow icon="person" title={formatCount(participantIds.length, 'self-review')} />
        <ListRow
          icon="supervisor-account"
          iconTone="info"
          title={formatCount(assignments.length - participantIds.length, 'manager review')}
        />
        {hasUpwardReviews && (
          <ListRow
            icon="north"
            iconTone="warning"
            title={formatCount(upwardAssignments.length, 'upward review')}
          />
        )}
        <ListRow
          icon="diversity-3"
          iconTone="success"
          title="Peer reviews"
          subtitle={
            nominationLimit === null
              ? 'Add them once the cycle is open.'
              : `Each person nominates up to ${nominationLimit}, and their manager approves.`
          }
        />
      </ListGroup>
      {unmanagedParticipants.length > 0 && (
        <>
          <SectionHeader
            compact
            title={`No manager review for ${formatCount(unmanagedParticipants.length, 'person', 'people')}`}
            subtitle="They still write a self-review."
          />
          <ExpandableList
            items={unmanagedParticipants}
            renderItem={({ id, isManagerDeactivated }) => (
              <FlaggedRow
                key={id}
                memberId={id}
                reason={isManagerDeactivated ? 'Their manager is deactivated' : 'Has no manager'}
              />
            )}
          />
        </>
      )}
      {smallPools.length > 0 && (
        <>
          <SectionHeader
            compact
            title={`Too few reports for ${formatCount(smallPools.length, 'manager')}`}
            subtitle={`Upward reviews are shown only where at least ${MIN_POOL_SIZE} people submit.`}
          />
          <ExpandableList
            items={smallPools}
            renderItem={({ subjectId, reviewerCount }) => (
              <FlaggedRow
                key={subjectId}
                memberId={subjectId}
                reason={formatCount(reviewerCount, 'direct report')}
              />
            )}
          />
        </>
      )}
    </>
  );
}
