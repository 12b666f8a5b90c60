import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { getDeletionReference } from '@/domain/audit/deletion-reference';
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
      <Notice
        inline
        icon="history"
        message={`The audit log won’t name them. For your records, it lists this deletion as ref. ${getDeletionReference(member.id)}.`}
      />
    </ConfirmSheet>
  );
}
