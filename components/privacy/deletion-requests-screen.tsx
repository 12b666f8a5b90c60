import { useState, type ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { usePendingDeletionRequests } from '@/hooks/privacy/use-deletion-requests';

import { DeleteMemberSheet } from './delete-member-sheet';
import { DeletionRequestCard } from './deletion-request-card';

export function DeletionRequestsScreen(): ReactElement {
  const requests = usePendingDeletionRequests();
  // A copy, so that the sheet keeps the name while the directory changes it to "Former member".
  const [selectedMember, setSelectedMember] = useState<DirectoryMember | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(member: DirectoryMember): void {
    setSelectedMember(member);
    setIsConfirming(true);
  }

  return (
    <Screen title="Deletion requests" scrollable={false}>
      <LiveList
        result={requests}
        renderItem={({ item }) => <DeletionRequestCard request={item} onComplete={confirmDeletion} />}
        empty={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="No pending requests"
            message="When someone asks for their data to be deleted, we’ll notify you and list them here."
          />
        }
      />
      {selectedMember && (
        <DeleteMemberSheet
          member={selectedMember}
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
