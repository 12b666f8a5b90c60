import { useState, type ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { AssignmentPlan } from '@/domain/cycles/plan-assignments';
import { formatCount } from '@/domain/text/format-count';
import { useMembers } from '@/hooks/directory/use-directory';

const PAGE_SIZE = 10;

export function LaunchSummary({
  plan: { participantIds, assignments, unmanagedParticipants },
}: {
  plan: AssignmentPlan;
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleMembers = useMembers(unmanagedParticipants.slice(0, visibleCount).map(({ id }) => id));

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
          <ListGroup>
            {visibleMembers.map((member, index) => (
              <MemberRow
                key={member.id}
                member={member}
                subtitle={
                  unmanagedParticipants[index]?.isManagerDeactivated
                    ? 'Their manager is deactivated'
                    : 'Has no manager'
                }
              />
            ))}
            {unmanagedParticipants.length > visibleCount && (
              <Button
                label="Show more"
                variant="ghost"
                compact
                onPress={() => setVisibleCount(visibleCount * 2)}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
