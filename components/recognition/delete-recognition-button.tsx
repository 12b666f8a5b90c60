import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Recognition } from '@/domain/recognition/recognition';
import { useDeleteRecognition } from '@/hooks/recognition/use-delete-recognition';

interface DeleteRecognitionButtonProps {
  recognition: Recognition;
  /** False for an admin who removes someone else's recognition. */
  isAuthor: boolean;
}

export function DeleteRecognitionButton({
  recognition,
  isAuthor,
}: DeleteRecognitionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRecognition = useDeleteRecognition(recognition, () => setIsConfirming(false));
  const verb = isAuthor ? 'Delete' : 'Remove';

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
        onConfirm={() => deleteRecognition.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
