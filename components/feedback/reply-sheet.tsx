import type { ReactElement } from 'react';

import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { getFirstName } from '@/domain/directory/directory-member';
import { MAX_REPLY_LENGTH, type Feedback } from '@/domain/feedback/feedback';
import { isAvailableMember } from '@/domain/members/member';
import { useMember } from '@/hooks/directory/use-directory';
import { useReplyForm } from '@/hooks/feedback/use-reply-form';

import { ReadersNotice } from './readers-notice';

type ReplySheetProps = Omit<SheetProps, 'title'> & { feedback: Feedback };

export function ReplySheet({ feedback, ...sheetProps }: ReplySheetProps): ReactElement {
  const sender = useMember(feedback.fromId);
  const form = useReplyForm(feedback.id, sheetProps.onClose);

  return (
    <BottomSheet
      {...sheetProps}
      title={isAvailableMember(sender) ? `Reply to ${getFirstName(sender)}` : 'Add a reply'}
      footer={<Button label="Send reply" icon="send" onPress={() => form.handleSubmit()} />}
    >
      <form.Field name="body">
        {(field) => (
          <TextField
            label="Your reply"
            hint="You can reply once."
            multiline
            autoFocus
            characterLimit={MAX_REPLY_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <ReadersNotice
        senderId={feedback.fromId}
        recipientId={feedback.toId}
        visibility={feedback.visibility}
      />
    </BottomSheet>
  );
}
