import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import { launchSurveyContract } from '@/domain/surveys/survey-contracts';
import { surveyInputSchema, type SurveyInput } from '@/domain/surveys/survey-input';
import { isValidCloseDate } from '@/domain/surveys/survey-schedule';
import { useToday } from '@/hooks/dates/use-now';
import { useAvailableMembers } from '@/hooks/directory/use-directory';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { callFunction } from '@/lib/callables/call-function';
import { getSurveyDraftKey } from '@/lib/surveys/survey-drafts';

interface SurveyEditorOptions {
  /** Names the stored draft; see `getSurveyDraftKey`. */
  origin: string;
  initialValues: SurveyInput;
  onInvalid: (path: readonly PropertyKey[]) => void;
}

interface SurveyEditor {
  values: SurveyInput;
  /** The invited and active members in the selected audience. */
  audienceIds: string[];
  isRestored: boolean;
  isConfirming: boolean;
  change<Field extends keyof SurveyInput>(field: Field, value: SurveyInput[Field]): void;
  discardChanges(): void;
  /** `path` is dotted, such as `questions.0.prompt`. Errors appear after the first attempt to launch. */
  getError(path: string): string | undefined;
  requestLaunch(): Promise<void>;
  cancelLaunch(): void;
  launch(): Promise<boolean>;
}

export function useSurveyEditor({ origin, initialValues, onInvalid }: SurveyEditorOptions): SurveyEditor {
  const session = useSession();
  const { showToast } = useToast();
  const today = useToday();
  const memberIds = useAvailableMembers().map(({ id }) => id);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const openSurvey = useFocusedCallback((id: string) => router.replace(`/surveys/${id}`));

  function listAudienceIds({ audienceIds }: SurveyInput): string[] {
    const chosenIds = new Set(audienceIds ?? memberIds);
    return memberIds.filter((id) => chosenIds.has(id));
  }

  const schema = surveyInputSchema.check(
    z.refine((values) => isValidCloseDate(values, today), {
      path: ['closeDate'],
      error: getReasonMessage('survey_close_date_invalid'),
    }),
    z.refine((values) => listAudienceIds(values).length >= MIN_RESPONSE_COUNT, {
      path: ['audienceIds'],
      error: getReasonMessage('survey_audience_too_small'),
    }),
  );

  const { form, isRestored, discardDraft, submitConfirmed } = useDraftForm<SurveyInput>({
    draftKey: getSurveyDraftKey(origin),
    initialValues,
    schema,
    // A draft can hold thousands of member ids.
    isDraftLarge: true,
    requestConfirmation: () => setIsConfirming(true),
    submit: (values, { id }) => callFunction(session, launchSurveyContract, { surveyId: id, values }),
    onSubmitted(_, { id }) {
      setIsConfirming(false);
      showToast({ message: 'Survey launched' });
      openSurvey(id);
    },
    onInvalid(values) {
      setIsConfirming(false);
      setShowsErrors(true);
      onInvalid(schema.safeParse(values).error?.issues[0]?.path ?? []);
    },
    onRefusal(message) {
      setIsConfirming(false);
      showToast({ message, tone: 'error' });
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const issues = showsErrors ? schema.safeParse(values).error?.issues : undefined;

  return {
    values,
    audienceIds: listAudienceIds(values),
    isRestored,
    isConfirming,
    change: (field, value) => form.setFieldValue(field, value as never),
    discardChanges() {
      discardDraft();
      setShowsErrors(false);
    },
    getError: (path) => issues?.find((issue) => issue.path.join('.') === path)?.message,
    requestLaunch: () => form.handleSubmit(),
    cancelLaunch: () => setIsConfirming(false),
    launch: submitConfirmed,
  };
}
