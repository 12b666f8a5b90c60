import { useState, type ReactElement } from 'react';
import * as z from 'zod/mini';

import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Survey } from '@/domain/surveys/survey';
import { publishSurveyContract } from '@/domain/surveys/survey-contracts';
import { MAX_PROMISE_LENGTH, promiseSchema } from '@/domain/surveys/survey-input';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getPromiseDraftKey } from '@/lib/surveys/survey-drafts';

const INITIAL_VALUES = { promise: '' };
const formSchema = z.object({ promise: promiseSchema });

export function PublishButton({ survey }: { survey: Survey }): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const { form } = useDraftForm({
    draftKey: getPromiseDraftKey(survey.id),
    initialValues: INITIAL_VALUES,
    schema: formSchema,
    submit: ({ promise }) => callFunction(session, publishSurveyContract, { surveyId: survey.id, promise }),
    onSubmitted() {
      setIsVisible(false);
      showToast({ message: 'Published to everyone' });
    },
  });

  return (
    <>
      <Button label="Publish to everyone" icon="campaign" onPress={() => setIsVisible(true)} />
      <BottomSheet
        visible={isVisible}
        title="Publish results"
        onClose={() => setIsVisible(false)}
        footer={<Button label="Publish now" onPress={() => form.handleSubmit()} />}
      >
        <form.Field name="promise">
          {(field) => (
            <TextField
              label="What we’ll do"
              placeholder="One or two things that will change, and by when."
              hint="The next round opens by showing this."
              multiline
              characterLimit={MAX_PROMISE_LENGTH}
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
        <Notice
          icon="groups"
          message="Everyone sees this and the overall scores, but no groups or comments. It can’t be changed or withdrawn."
        />
      </BottomSheet>
    </>
  );
}
