import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecipientsField } from '@/components/directory/recipients-field';
import { getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useErrorScroll } from '@/components/ui/use-error-scroll';
import { MAX_TOPIC_LENGTH } from '@/domain/feedback-requests/feedback-request';
import { MAX_RECIPIENT_COUNT } from '@/domain/feedback/recipients';
import { useRequestForm } from '@/hooks/feedback-requests/use-request-form';

export function RequestFeedbackScreen(): ReactElement {
  const form = useRequestForm(useLocalSearchParams<{ itemId?: string }>().itemId);
  const { scrollRef, submitForm } = useErrorScroll(form, 'topic');

  return (
    <Screen
      title="Request feedback"
      scrollRef={scrollRef}
      footer={
        <>
          <Notice
            inline
            icon="lock"
            message="Only the people you ask can read this. They won’t see who else you asked."
          />
          <Button label="Send request" icon="send" onPress={submitForm} />
        </>
      }
    >
      <form.Field name="topic">
        {(field) => (
          <TextField
            label="What would you like feedback on?"
            placeholder="For example, how I ran Tuesday’s workshop"
            multiline
            characterLimit={MAX_TOPIC_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="responderIds">
        {(field) => (
          <RecipientsField
            label="Who would you like to ask?"
            recipientIds={field.state.value}
            onChange={field.handleChange}
            maxCount={MAX_RECIPIENT_COUNT}
            error={field.state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
    </Screen>
  );
}
