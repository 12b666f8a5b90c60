import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { useCompleteDeletion } from '@/hooks/privacy/use-complete-deletion';

import { DeletionEffects } from './deletion-effects';

interface DeleteMemberSheetProps {
  member: Pick<DirectoryMember, 'id' | 'name'>;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMemberSheet({
  member,
  onDeleted,
  ...sheetProps
}: DeleteMemberSheetProps): ReactElement {
  const completeDeletion = useCompleteDeletion(() => {
    sheetProps.onClose();
    onDeleted?.();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Delete ${getFirstName(member)}’s data?`}
      message={`${member.name} will no longer be able to sign in. This can’t be undone.`}
      confirmLabel="Delete permanently"
      destructive
      loading={completeDeletion.isPending}
      onConfirm={() => completeDeletion.run(member.id)}
    >
      <DeletionEffects isOwnData={false} />
    </ConfirmSheet>
  );
}
