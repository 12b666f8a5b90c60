import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { SheetCanvas } from '@/components/reviews/sheet-canvas';
import { StatusLine } from '@/components/reviews/status-badge';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { ASSIGNMENT_KIND_LABELS, compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { getDisplayStatus } from '@/domain/reviews/assignment-status';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createOutstandingAssignmentsQuery } from '@/lib/cycles/cycle-queries';

interface OutstandingListProps {
  cycle: Cycle;
  member: DirectoryMember;
  onSelect: (subjectId: string) => void;
}

function SubjectRow({
  assignment,
  cycle,
  onSelect,
}: Omit<OutstandingListProps, 'member'> & { assignment: Assignment }): ReactElement {
  const subject = useMember(assignment.subjectId);
  const status = getDisplayStatus(assignment, cycle, useToday());

  return (
    <MemberRow member={subject} subtitle={undefined} onPress={() => onSelect(subject.id)}>
      <StatusLine status={status} caption={ASSIGNMENT_KIND_LABELS[assignment.kind]} />
    </MemberRow>
  );
}

function OutstandingList({ cycle, member, onSelect }: OutstandingListProps): ReactElement {
  const { status, items, hasMore, loadMore, refresh } = useLiveQuery(
    createOutstandingAssignmentsQuery(useSession(), cycle.id, member.id),
  );
  if (items.length === 0) {
    return (
      <LiveStatusView
        status={status}
        onRetry={refresh}
        empty={<Notice message="They have no named review left to write." />}
      />
    );
  }
  return (
    <ListGroup>
      {[...items].sort(compareByKind).map((assignment) => (
        <SubjectRow key={assignment.id} assignment={assignment} cycle={cycle} onSelect={onSelect} />
      ))}
      {hasMore && <Button label="Show more" variant="ghost" compact onPress={loadMore} />}
    </ListGroup>
  );
}

/** The named reviews that one member has still to submit. Each opens its subject. */
export function OutstandingSheet({
  cycle,
  member,
  ...sheetProps
}: Omit<OutstandingListProps, 'onSelect'> & { visible: boolean; onClose: () => void }): ReactElement {
  const selectedIdRef = useRef<string>(undefined);

  function selectSubject(subjectId: string): void {
    selectedIdRef.current = subjectId;
    sheetProps.onClose();
  }

  function openSelectedSubject(): void {
    if (selectedIdRef.current) router.navigate(`/cycles/${cycle.id}/people/${selectedIdRef.current}`);
    selectedIdRef.current = undefined;
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={`${getFirstName(member)}’s unsubmitted reviews`}
      fullHeight
      scrollable={false}
      onClosed={openSelectedSubject}
    >
      <SheetCanvas>
        <OutstandingList cycle={cycle} member={member} onSelect={selectSubject} />
      </SheetCanvas>
    </BottomSheet>
  );
}
