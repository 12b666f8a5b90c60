import type { ReactElement } from 'react';

import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_COMMENT_LENGTH } from '@/domain/sharing/sharing-contracts';
import { useAcknowledgementForm } from '@/hooks/sharing/use-sharing-forms';

export function AcknowledgeSheet({
  cycleId,
  ...sheetProps
}: Omit<SheetProps, 'title'> & { cycleId: string }): ReactElement {
  const { form } = useAcknowledgementForm(cycleId, sheetProps.onClose);

  return (
    <BottomSheet
      {...sheetProps}
      title="Acknowledge your results"
      footer={<Button label="I’ve received them" onPress={() => form.handleSubmit()} />}
    >
      <Text tone="secondary">
        This says that you’ve received your results. It doesn’t mean that you agree with them.
      </Text>
      <form.Field name="comment">
        {(field) => (
          <TextField
            label="Comment"
            placeholder="Optional: anything you’d like on the record"
            multiline
            characterLimit={MAX_COMMENT_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <Notice
        inline
        icon="lock"
        message="Your manager and admins can read your comment. It can’t be changed afterwards."
      />
    </BottomSheet>
  );
}
