import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { AssignmentPlan } from '@/domain/cycles/plan-assignments';
import { formatCount } from '@/domain/text/format-count';
import { useMember } from '@/hooks/directory/use-directory';

function UnmanagedRow({
  id,
  isManagerDeactivated,
}: AssignmentPlan['unmanagedParticipants'][number]): ReactElement {
  const member = useMember(id);
  return (
    <MemberRow
      member={member}
      subtitle={isManagerDeactivated ? 'Their manager is deactivated' : 'Has no manager'}
      onPress={() => router.navigate(`/members/${id}`)}
    />
  );
}

export function LaunchSummary({
  plan: { participantIds, assignments, unmanagedParticipants },
}: {
  plan: AssignmentPlan;
}): ReactElement {
  return (
    <>
      <SectionHeader title="When you launch" />
      <ListGroup>
        <ListRow icon="person" title={formatCount(participantIds.length, 'self-review')} />
        <ListRow
          icon="supervisor-account"
          iconTone="info"
          title={formatCount(assignments.length - participantIds.length, 'manager review')}
        />
        <ListRow
          icon="diversity-3"
          iconTone="success"
          title="Peer reviews"
          subtitle="Add them once the cycle is open."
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
            renderItem={(participant) => <UnmanagedRow key={participant.id} {...participant} />}
          />
        </>
      )}
    </>
  );
}
