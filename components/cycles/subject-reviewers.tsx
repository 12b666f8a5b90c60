import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { compareByKind, type Assignment } from '@/domain/reviews/assignment';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createSubjectAssignmentsQuery } from '@/lib/cycles/cycle-queries';

import { ReviewerRow } from './reviewer-row';
import { SubjectPeersSheet } from './subject-peers-sheet';

interface SubjectReviewersProps {
  cycle: Cycle;
  subject: DirectoryMember;
  isAmendable: boolean;
}

function RemovePeerButton({
  assignment: { cycleId, subjectId, reviewerId },
}: {
  assignment: Assignment;
}): ReactElement {
  const reviewer = useMember(reviewerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const amend = useAmendCycle(cycleId, () => setIsConfirming(false));

  return (
    <View style={styles.removeButton}>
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
    </View>
  );
}

export function SubjectReviewers({ cycle, subject, isAmendable }: SubjectReviewersProps): ReactElement {
  const { status, items, refresh } = useLiveQuery(
    createSubjectAssignmentsQuery(useSession(), cycle.id, subject.id),
  );
  const [isAddingPeers, setIsAddingPeers] = useState(false);
  const canAddPeers = isAmendable && isAvailableMember(subject);

  return (
    <>
      <SectionHeader title="Reviewers" />
      {items.length === 0 ? (
        <LiveStatusView
          status={status}
          onRetry={refresh}
          skeleton={<ListSkeleton count={2} />}
          empty={<Notice message="Nobody reviews this person in this cycle." />}
        />
      ) : (
        <ListGroup>
          {[...items].sort(compareByKind).map((assignment) => (
            <View key={assignment.id} style={styles.row}>
              <View style={styles.reviewer}>
                <ReviewerRow assignment={assignment} cycle={cycle} />
              </View>
              {isAmendable && assignment.kind === 'peer' && assignment.status !== 'submitted' && (
                <RemovePeerButton assignment={assignment} />
              )}
            </View>
          ))}
        </ListGroup>
      )}
      {canAddPeers && (
        <Button label="Add peers" icon="add" variant="secondary" onPress={() => setIsAddingPeers(true)} />
      )}
      <SubjectPeersSheet
        visible={isAddingPeers}
        cycle={cycle}
        subject={subject}
        assignedReviewerIds={items.map(({ reviewerId }) => reviewerId)}
        onClose={() => setIsAddingPeers(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reviewer: { flex: 1 },
  removeButton: { marginLeft: -spacing.lg, marginRight: spacing.xs },
});
