import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OtherDrafts } from '@/components/directory/other-drafts';
import { RecipientsField } from '@/components/directory/recipients-field';
import { getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useErrorScroll } from '@/components/ui/use-error-scroll';
import { useOrganisation } from '@/context/identity-context';
import { MAX_RECIPIENT_COUNT } from '@/domain/feedback/recipients';
import { MAX_RECOGNITION_LENGTH } from '@/domain/recognition/recognition';
import type { MessageFormParams } from '@/hooks/forms/use-message-drafts';
import { useRecognitionForm } from '@/hooks/recognition/use-recognition-form';

const NO_VALUE_OPTION = { value: '', label: 'None' };

function RecognitionForm({ params }: { params: MessageFormParams }): ReactElement {
  const { form, otherDrafts } = useRecognitionForm(params);
  const { scrollRef, submitForm } = useErrorScroll(form, 'recipientIds');
  const { name: organisationName, valueTags } = useOrganisation();

  return (
    <Screen
      title="Give recognition"
      scrollRef={scrollRef}
      footer={
        <>
          <Notice inline icon="public" message={`Everyone at ${organisationName} will see this.`} />
          <Button label="Share recognition" icon="emoji-events" onPress={submitForm} />
        </>
      }
    >
      <OtherDrafts drafts={otherDrafts} />
      <form.Field name="recipientIds">
        {(field) => (
          <RecipientsField
            label="Who deserves it?"
            recipientIds={field.state.value}
            onChange={field.handleChange}
            maxCount={MAX_RECIPIENT_COUNT}
            error={field.state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
      <form.Field name="message">
        {(field) => (
          <TextField
            label="Message"
            placeholder="What did they do, and what difference did it make?"
            multiline
            autoFocus={!!params.recipientId}
            characterLimit={MAX_RECOGNITION_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="valueTag">
        {({ state: { value: selectedTag }, handleChange }) => {
          // A draft can hold a tag that an admin has since removed; it stays listed so that it can be changed.
          const tags = [...new Set(selectedTag ? [...valueTags, selectedTag] : valueTags)];
          return (
            tags.length > 0 && (
              <SelectField
                label="Value (optional)"
                options={[NO_VALUE_OPTION, ...tags.map((tag) => ({ value: tag, label: tag }))]}
                value={selectedTag ?? ''}
                onChange={(tag) => handleChange(tag || null)}
              />
            )
          );
        }}
      </form.Field>
    </Screen>
  );
}

export function GiveRecognitionScreen(): ReactElement {
  const params = useLocalSearchParams<MessageFormParams>();
  // The router keeps the screen mounted when only its parameters change.
  return <RecognitionForm key={JSON.stringify(params)} params={params} />;
}
