import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { DirectoryMember } from '@/domain/directory/directory-member';

import { DeleteMemberSheet } from './delete-member-sheet';

interface DeleteMemberButtonProps {
  /** A deactivated member. */
  member: Pick<DirectoryMember, 'id' | 'name'>;
  onDeleted?: () => void;
}

export function DeleteMemberButton({ member, onDeleted }: DeleteMemberButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Delete their data"
        icon="delete-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteMemberSheet
        member={member}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}
