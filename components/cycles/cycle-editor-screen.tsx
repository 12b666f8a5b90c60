import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import { isCycleEditable, type CycleInput, type Question } from '@/domain/cycles/cycle';
import { CYCLE_TEMPLATES } from '@/domain/cycles/cycle-templates';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { useToday } from '@/hooks/dates/use-now';

import { CycleEditor } from './cycle-editor';
import { CycleLoader, type LoadedCycle } from './cycle-loader';

const DEFAULT_DURATION_DAYS = 14;

type CycleEditorParams = {
  /** The draft to edit. */
  cycleId?: string;
  /** The cycle to duplicate. */
  sourceId?: string;
  templateId?: string;
};

interface NewCycleEditorProps {
  origin: string;
  name?: string;
  questions?: readonly Omit<Question, 'id'>[];
  participantIds?: string[];
}

function NewCycleEditor({
  origin,
  name = '',
  questions = [],
  participantIds = [],
}: NewCycleEditorProps): ReactElement {
  const { createClientId } = useSession();
  const today = useToday();

  function createInitialValues(): CycleInput {
    return {
      cycleId: createClientId(),
      name,
      startDate: today,
      dueDate: addCalendarDays(today, DEFAULT_DURATION_DAYS),
      questions: questions.map(({ kind, prompt }) => ({ id: `q${createClientId()}`, kind, prompt })),
      participantIds,
    };
  }

  return (
    <CycleEditor
      title="New cycle"
      origin={origin}
      createInitialValues={createInitialValues}
      onSaved={(cycleId) => router.replace(`/cycles/${cycleId}`)}
    />
  );
}

function DraftCycleEditor({ cycle, participants: { participantIds } }: LoadedCycle): ReactElement {
  const { id: cycleId, name, startDate, dueDate, questions } = cycle;
  if (!isCycleEditable(cycle)) {
    return (
      <Screen title={name}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="This cycle has launched"
          message="Its questions can no longer be changed."
        />
      </Screen>
    );
  }
  return (
    <CycleEditor
      title="Edit cycle"
      origin={cycleId}
      createInitialValues={() => ({ cycleId, name, startDate, dueDate, questions, participantIds })}
      onSaved={navigateBack}
    />
  );
}

export function CycleEditorScreen(): ReactElement {
  const { cycleId, sourceId, templateId } = useLocalSearchParams<CycleEditorParams>();

  if (cycleId)
    return (
      <CycleLoader cycleId={cycleId}>{(loadedCycle) => <DraftCycleEditor {...loadedCycle} />}</CycleLoader>
    );
  if (sourceId) {
    return (
      <CycleLoader cycleId={sourceId}>
        {({ cycle, participants }) => (
          <NewCycleEditor
            origin={`copy/${sourceId}`}
            name={`${cycle.name} (copy)`}
            questions={cycle.questions}
            participantIds={participants.participantIds}
          />
        )}
      </CycleLoader>
    );
  }
  const template = CYCLE_TEMPLATES.find(({ id }) => id === templateId);
  return (
    <NewCycleEditor
      origin={`template/${template?.id ?? 'blank'}`}
      name={template?.name}
      questions={template?.questions}
    />
  );
}
