import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import type { CycleInput } from '@/domain/cycles/cycle';
import { useCycleEditor } from '@/hooks/cycles/use-cycle-editor';
import { useAvailableMembers } from '@/hooks/directory/use-directory';

import { FormPreviewSheet } from './form-preview-sheet';
import { ParticipantPicker } from './participant-picker';
import { ParticipantsRow } from './participants-row';
import { QuestionListEditor } from './question-list-editor';

interface CycleEditorProps {
  title: string;
  origin: string;
  createInitialValues: () => CycleInput;
  onSaved: (cycleId: string) => void;
}

export function CycleEditor({ title, ...editorOptions }: CycleEditorProps): ReactElement {
  const members = useAvailableMembers();
  const [sheet, setSheet] = useState<'participants' | 'preview' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const questionOffsetsRef = useRef(new Map<string, number>());

  function revealError(questionId: string | undefined): void {
    const offset = questionId === undefined ? 0 : questionOffsetsRef.current.get(questionId);
    scrollRef.current?.scrollTo({ y: offset });
  }

  const editor = useCycleEditor({ ...editorOptions, onInvalid: revealError });
  const { values, change, getError } = editor;
  const closeSheet = (): void => setSheet(null);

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
      {editor.isRestored && (
        <Notice
          tone="info"
          icon="restore"
          message="We kept the changes that you hadn’t saved."
          action={{ label: 'Discard them', onPress: editor.discardChanges }}
        />
      )}
      <TextField
        label="Name"
        placeholder="Spring review"
        value={values.name}
        onChangeText={(name) => change({ name })}
        error={getError('name')}
      />
      <DateField
        label="Start date"
        value={values.startDate}
        onChange={(startDate) => change({ startDate })}
      />
      <DateField
        label="Due date"
        value={values.dueDate}
        minDate={values.startDate}
        onChange={(dueDate) => change({ dueDate })}
        error={getError('dueDate')}
      />

      <SectionHeader title="Participants" subtitle="Each gets a self-review and a manager review." />
      <ListGroup>
        <ParticipantsRow participantIds={values.participantIds} onPress={() => setSheet('participants')} />
      </ListGroup>

      <SectionHeader title="Questions" subtitle="Self, manager and peer reviews all use these." />
      <QuestionListEditor
        questions={values.questions}
        onChange={(questions) => change({ questions })}
        getError={(index) => getError(`questions.${index}.prompt`)}
        onQuestionLayout={(questionId, offset) => questionOffsetsRef.current.set(questionId, offset)}
      />

      <ParticipantPicker
        visible={sheet === 'participants'}
        title="Participants"
        members={members}
        selectedIds={values.participantIds}
        onChange={(participantIds) => change({ participantIds })}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      />
      <FormPreviewSheet visible={sheet === 'preview'} questions={values.questions} onClose={closeSheet} />
    </Screen>
  );
}
