import { useState, type ReactElement } from 'react';

import { RuleList } from '@/components/reviews/rule-list';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { MAX_QUESTION_COUNT } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { moveCycleDates } from '@/domain/cycles/cycle-templates';
import { describeCycleSettings } from '@/domain/cycles/describe-cycle-settings';
import { describeCycleVisibility } from '@/domain/reviews/describe-review';
import { useCycleEditor, type CycleEditorOptions } from '@/hooks/cycles/use-cycle-editor';
import { useQuestionScroll } from '@/hooks/cycles/use-question-scroll';
import { useAvailableMembers } from '@/hooks/directory/use-directory';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';

import { CycleSettingsSheet } from './cycle-settings-sheet';
import { DueDateFields } from './due-date-fields';
import { EditConflictSheet } from './edit-conflict-sheet';
import { FormPreviewSheet } from './form-preview-sheet';
import { ParticipantPicker } from './participant-picker';
import { ParticipantsRow } from './participants-row';
import { QuestionListEditor } from './question-list-editor';
import { RatingLabelFields } from './rating-label-fields';
import { RestoredDraftNotice } from './restored-draft-notice';
import { ReviewKindChips } from './review-kind-chips';

const QUESTION_KINDS = [
  {
    value: 'rating',
    label: 'Rating',
    icon: 'star-outline',
    placeholder: 'What should be rated from 1 to 5?',
  },
  { value: 'text', label: 'Text', icon: 'notes', placeholder: 'What would you like to ask?' },
] as const;

export function CycleEditor({
  title,
  onSaved,
  ...editorOptions
}: CycleEditorOptions & { title: string }): ReactElement {
  const members = useAvailableMembers();
  const [sheet, setSheet] = useState<'participants' | 'settings' | 'preview' | null>(null);
  const { scrollRef, onQuestionLayout, scrollToError } = useQuestionScroll('settings.ratingLabels');
  const editor = useCycleEditor({ ...editorOptions, onSaved: useFocusedCallback(onSaved) }, scrollToError);
  const { values, change, getError } = editor;
  const { settings } = values;
  const changeSettings = (changes: Partial<CycleSettings>): void =>
    change('settings', { ...settings, ...changes });
  const closeSheet = (): void => setSheet(null);

  /** A start date after a due date shifts the due dates by the same offset. */
  function changeStartDate(startDate: string): void {
    change('startDate', startDate);
    if (startDate <= getDueDate(values, 'self')) return;
    const moved = moveCycleDates(values, startDate);
    change('dueDate', moved.dueDate);
    change('settings', moved.settings);
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon="visibility"
          label="Preview the form"
          filled
          disabled={values.questions.length === 0}
          onPress={() => setSheet('preview')}
        />
      }
      footer={<Button label="Save cycle" onPress={editor.save} />}
    >
      {editor.isRestored && <RestoredDraftNotice onDiscard={editor.discardChanges} />}
      <TextField
        label="Name"
        placeholder="Spring review"
        value={values.name}
        onChangeText={(name) => change('name', name)}
        error={getError('name')}
      />
      <DateField label="Start date" value={values.startDate} onChange={changeStartDate} />
      <DueDateFields
        minDate={values.startDate}
        dueDate={values.dueDate}
        earlyDueDate={settings.earlyDueDate}
        onDueDateChange={(date) => change('dueDate', date)}
        onEarlyDueDateChange={(earlyDueDate) => changeSettings({ earlyDueDate })}
        dueDateError={getError('dueDate')}
        earlyDueDateError={getError('settings.earlyDueDate')}
      />

      <SectionHeader title="How it runs" />
      <ListGroup>
        <ParticipantsRow participantIds={values.participantIds} onPress={() => setSheet('participants')} />
        <ListRow
          icon="tune"
          iconTone="info"
          title="Reviews and results"
          subtitle={describeCycleSettings(settings)}
          onPress={() => setSheet('settings')}
        />
      </ListGroup>
      <RuleList icon="lock" title="Who sees what, and when" rules={describeCycleVisibility(settings)} />

      <SectionHeader title="Questions" />
      <QuestionListEditor
        questions={values.questions}
        kinds={QUESTION_KINDS}
        maxCount={MAX_QUESTION_COUNT}
        onChange={(questions) => change('questions', questions)}
        getError={(index) => getError(`questions.${index}.prompt`)}
        onQuestionLayout={onQuestionLayout}
        renderOptions={({ question, index, replaceQuestion }) => (
          <ReviewKindChips
            question={question}
            label={`question ${index + 1}`}
            settings={settings}
            onChange={replaceQuestion}
            error={getError(`questions.${index}.reviewKinds`)}
          />
        )}
      />
      <RatingLabelFields
        labels={settings.ratingLabels}
        onChange={(ratingLabels) => changeSettings({ ratingLabels })}
        getError={(index) => getError(`settings.ratingLabels.${index}`)}
      />

      <ParticipantPicker
        visible={sheet === 'participants'}
        title="Participants"
        members={members}
        selectedIds={values.participantIds}
        onChange={(participantIds) => change('participantIds', participantIds)}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      />
      <CycleSettingsSheet
        visible={sheet === 'settings'}
        settings={settings}
        onChange={changeSettings}
        onClose={closeSheet}
      />
      <FormPreviewSheet visible={sheet === 'preview'} cycle={values} onClose={closeSheet} />
      <EditConflictSheet
        fields={editor.conflictingFields}
        saved={editorOptions.initialValues}
        onOverwrite={editor.overwriteConflicts}
        onDiscard={editor.discardChanges}
        onClose={editor.dismissConflicts}
      />
    </Screen>
  );
}
