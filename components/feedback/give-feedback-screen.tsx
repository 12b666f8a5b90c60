import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { OtherDrafts } from '@/components/directory/other-drafts';
import { RecipientsField } from '@/components/directory/recipients-field';
import { RequestNotice } from '@/components/feedback-requests/request-notice';
import { getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useErrorScroll } from '@/components/ui/use-error-scroll';
import { MAX_FEEDBACK_LENGTH, TONE_LABELS, toneSchema } from '@/domain/feedback/feedback';
import { useFeedbackForm, type FeedbackFormParams } from '@/hooks/feedback/use-feedback-form';

import { ReadersNotice } from './readers-notice';
import { VisibilityField } from './visibility-field';

const TONE_OPTIONS = toneSchema.options.map((tone) => ({ value: tone, label: TONE_LABELS[tone] }));

function FeedbackForm({ params }: { params: FeedbackFormParams }): ReactElement {
  const { form, hasDraft, otherDrafts, request } = useFeedbackForm(params);
  const { scrollRef, submitForm } = useErrorScroll(form, 'toId');
  const bodyInputRef = useRef<TextInput>(null);

  return (
    <Screen
      title="Give feedback"
      scrollRef={scrollRef}
      footer={
        <>
          <form.Subscribe selector={({ values }) => values.toId}>
            {(toId) => (
              <form.Subscribe selector={({ values }) => values.visibility}>
                {(visibility) => <ReadersNotice recipientId={toId} visibility={visibility} />}
              </form.Subscribe>
            )}
          </form.Subscribe>
          <Button label="Send feedback" icon="send" onPress={submitForm} />
        </>
      }
    >
      {request && <RequestNotice request={request} hasDraft={hasDraft} />}
      <OtherDrafts drafts={otherDrafts} />
      <form.Field name="toId">
        {(field) => (
          <RecipientsField
            label="Who is it for?"
            recipientIds={field.state.value ? [field.state.value] : []}
            onChange={([toId = '']) => {
              field.handleChange(toId);
              if (toId) bodyInputRef.current?.focus();
            }}
            maxCount={1}
            isLocked={request?.status === 'pending' && request.requesterId === field.state.value}
            error={field.state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
      <form.Field name="tone">
        {(field) => (
          <SelectField
            label="Tone"
            options={TONE_OPTIONS}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="body">
        {(field) => (
          <TextField
            ref={bodyInputRef}
            label="Your feedback"
            placeholder="What happened, and what effect did it have?"
            multiline
            autoFocus={!!params.recipientId && !params.requestId}
            characterLimit={MAX_FEEDBACK_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="visibility">
        {(field) => <VisibilityField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </Screen>
  );
}

export function GiveFeedbackScreen(): ReactElement {
  const params = useLocalSearchParams<FeedbackFormParams>();
  // The router keeps the screen mounted when only its parameters change.
  return <FeedbackForm key={JSON.stringify(params)} params={params} />;
}
