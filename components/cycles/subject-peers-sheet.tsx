import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';

import { AssignPeersButton } from './assign-peers-button';
import { PeerSearch } from './peer-options';

interface SubjectPeersSheetProps {
  visible: boolean;
  cycle: Cycle;
  subject: DirectoryMember;
  /** The subject's existing reviewers. */
  assignedReviewerIds: readonly string[];
  onClose: () => void;
}

/** Chooses several peer reviewers for one subject. */
export function SubjectPeersSheet({
  cycle,
  subject,
  assignedReviewerIds,
  ...sheetProps
}: SubjectPeersSheetProps): ReactElement {
  const [reviewerIds, setReviewerIds] = useState<string[]>([]);

  return (
    <BottomSheet
      {...sheetProps}
      title={`Peers for ${getFirstName(subject)}`}
      fullHeight
      onClosed={() => setReviewerIds([])}
      footer={
        <AssignPeersButton
          cycle={cycle}
          subjectIds={[subject.id]}
          reviewerIds={reviewerIds}
          onAssigned={sheetProps.onClose}
        />
      }
    >
      <PeerSearch
        cycle={cycle}
        subject={subject}
        excludedIds={assignedReviewerIds}
        selectedIds={reviewerIds}
        onChange={setReviewerIds}
      />
    </BottomSheet>
  );
}
