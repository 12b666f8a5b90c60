import { useState, type ReactElement } from 'react';

import { ParticipantPicker } from '@/components/cycles/participant-picker';
import { ParticipantsRow } from '@/components/cycles/participants-row';
import { QuestionListEditor } from '@/components/cycles/question-list-editor';
import { RestoredDraftNotice } from '@/components/cycles/restored-draft-notice';
import { RuleList } from '@/components/reviews/rule-list';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DateField } from '@/components/ui/date-field';
import { Field, FieldError } from '@/components/ui/field';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { describeSurveyVisibility } from '@/domain/surveys/describe-survey';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import { MAX_SURVEY_QUESTION_COUNT, type SurveyInput } from '@/domain/surveys/survey-input';
import { getMaxOpenDayCount, getNextOpenDate } from '@/domain/surveys/survey-schedule';
import { formatCount } from '@/domain/text/format-count';
import { useQuestionScroll } from '@/hooks/cycles/use-question-scroll';
import { useToday } from '@/hooks/dates/use-now';
import { useAvailableMembers } from '@/hooks/directory/use-directory';
import { useSurveyEditor } from '@/hooks/surveys/use-survey-editor';

const QUESTION_KINDS = [
  { value: 'agreement', label: 'Agree', placeholder: 'A statement to agree or disagree with' },
  { value: 'recommendation', label: 'eNPS', placeholder: 'How likely are you to recommend…?' },
  { value: 'comment', label: 'Comment', placeholder: 'What would you like to ask?' },
] as const;

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Once' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'quarterly', label: 'Quarterly' },
] as const;

const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Choose people' },
] as const;

const BREAKDOWN_OPTIONS = [
  { value: 'department', label: 'Department' },
  { value: 'team', label: 'Team' },
] as const;

export function SurveyEditor(props: { origin: string; values: SurveyInput }): ReactElement {
  const members = useAvailableMembers();
  const today = useToday();
  const [initialValues] = useState(props.values);
  const [isPicking, setIsPicking] = useState(false);
  const { scrollRef, onQuestionLayout, scrollToError } = useQuestionScroll('questions');
  const editor = useSurveyEditor({ origin: props.origin, initialValues, onInvalid: scrollToError });
  const { values, audienceIds, change, getError } = editor;
  const audienceSize = formatCount(audienceIds.length, 'person', 'people');
  const nextOpenDate = getNextOpenDate(today, values.repeat);
  const questionsError = getError('questions');

  function changeAudience(audience: 'everyone' | 'chosen'): void {
    change('audienceIds', audience === 'everyone' ? null : (values.audienceIds ?? []));
    setIsPicking(audience === 'chosen');
  }

  return (
    <Screen
      title="New survey"
      scrollRef={scrollRef}
      footer={<Button label="Launch survey" onPress={editor.requestLaunch} />}
    >
      {editor.isRestored && <RestoredDraftNotice onDiscard={editor.discardChanges} />}
      <TextField
        label="Name"
        placeholder="Engagement pulse"
        hint="Surveys with the same name are compared over time."
        value={values.name}
        onChangeText={(name) => change('name', name)}
        error={getError('name')}
      />
      <DateField
        label="Last day to answer"
        value={values.closeDate}
        minDate={today}
        maxDate={addCalendarDays(today, getMaxOpenDayCount(values.repeat))}
        onChange={(date) => change('closeDate', date)}
        error={getError('closeDate')}
      />
      <Field
        label="Repeat"
        hint={nextOpenDate ? `The next round opens on ${formatLongCalendarDate(nextOpenDate)}.` : undefined}
      >
        <SegmentedControl
          accessibilityLabel="Repeat"
          options={REPEAT_OPTIONS}
          value={values.repeat}
          onChange={(repeat) => change('repeat', repeat)}
        />
      </Field>
      <Field label="Audience" hint={`Asks ${audienceSize}.`} error={getError('audienceIds')}>
        <SegmentedControl
          accessibilityLabel="Audience"
          options={AUDIENCE_OPTIONS}
          value={values.audienceIds ? 'chosen' : 'everyone'}
          onChange={changeAudience}
        />
        {values.audienceIds && (
          <ListGroup>
            <ParticipantsRow participantIds={audienceIds} onPress={() => setIsPicking(true)} />
          </ListGroup>
        )}
      </Field>
      <Field
        label="Break results down by"
        hint={`Groups with fewer than ${MIN_RESPONSE_COUNT} answers are combined.`}
      >
        <SegmentedControl
          accessibilityLabel="Break results down by"
          options={BREAKDOWN_OPTIONS}
          value={values.breakdown}
          onChange={(breakdown) => change('breakdown', breakdown)}
        />
      </Field>

      <SectionHeader
        title="Questions"
        subtitle="Agree runs from 1 to 5, and eNPS from 0 to 10. Only comments can be skipped."
      />
      <QuestionListEditor
        questions={values.questions}
        kinds={QUESTION_KINDS}
        maxCount={MAX_SURVEY_QUESTION_COUNT}
        onChange={(questions) => change('questions', questions)}
        getError={(index) => getError(`questions.${index}.prompt`)}
        onQuestionLayout={onQuestionLayout}
      />
      {!!questionsError && <FieldError message={questionsError} />}
      <RuleList icon="lock" title="What people are told" rules={describeSurveyVisibility(values.breakdown)} />

      <ParticipantPicker
        visible={isPicking}
        title="Audience"
        members={members}
        selectedIds={audienceIds}
        onChange={(ids) => change('audienceIds', ids)}
        onClose={() => setIsPicking(false)}
        footer={<Button label="Done" onPress={() => setIsPicking(false)} />}
      />
      <ConfirmSheet
        visible={editor.isConfirming}
        title={`Ask ${audienceSize}?`}
        message={`They can answer until the end of ${formatLongCalendarDate(values.closeDate)}. The questions, audience and breakdown can’t be changed afterwards.`}
        confirmLabel="Launch now"
        onConfirm={editor.launch}
        onClose={editor.cancelLaunch}
      />
    </Screen>
  );
}
