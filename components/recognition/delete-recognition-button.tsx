import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteRecognition } from '@/hooks/recognition/use-delete-recognition';

interface DeleteRecognitionButtonProps {
  recognitionId: string;
  /** False for an admin who removes someone else's recognition. */
  isAuthor: boolean;
}

export function DeleteRecognitionButton({
  recognitionId,
  isAuthor,
}: DeleteRecognitionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRecognition = useDeleteRecognition();
  const verb = isAuthor ? 'Delete' : 'Remove';

  async function confirmDeletion(): Promise<void> {
    if (await deleteRecognition.run(recognitionId)) setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={`${verb} recognition`}
        tone="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={`${verb} this recognition?`}
        message={`It disappears for everyone, along with its applause.${isAuthor ? '' : ' The audit log records that you removed it.'}`}
        confirmLabel={verb}
        destructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
