import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, Screen } from '@/components/ui/screen';
import { isCycleEditable } from '@/domain/cycles/cycle';
import { toCycleInput, type CycleInput } from '@/domain/cycles/cycle-input';
import { createCycleInput, CYCLE_TEMPLATES, moveCycleDates } from '@/domain/cycles/cycle-templates';
import { useToday } from '@/hooks/dates/use-now';

import { CycleEditor } from './cycle-editor';
import { CycleLoader, type LoadedCycle } from './cycle-loader';

type CycleEditorParams = {
  /** The draft to edit. */
  cycleId?: string;
  /** The cycle to duplicate. */
  sourceId?: string;
  templateId?: string;
};

function NewCycleEditor({ origin, values }: { origin: string; values: CycleInput }): ReactElement {
  const [initialValues] = useState(values);
  return (
    <CycleEditor
      title="New cycle"
      origin={origin}
      initialValues={initialValues}
      onSaved={(cycleId) => router.replace(`/cycles/${cycleId}`)}
    />
  );
}

function DraftCycleEditor({ cycle, participants }: LoadedCycle): ReactElement {
  if (!isCycleEditable(cycle)) {
    return (
      <Screen title={cycle.name}>
        <EmptyState
          icon="lock"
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
      cycleId={cycle.id}
      origin={cycle.id}
      initialValues={toCycleInput(cycle, participants)}
      onSaved={navigateBack}
    />
  );
}

export function CycleEditorScreen(): ReactElement {
  const { cycleId, sourceId, templateId } = useLocalSearchParams<CycleEditorParams>();
  const today = useToday();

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
            values={{
              ...moveCycleDates(toCycleInput(cycle, participants), today),
              name: `${cycle.name} (copy)`,
            }}
          />
        )}
      </CycleLoader>
    );
  }
  const template = CYCLE_TEMPLATES.find(({ id }) => id === templateId);
  return (
    <NewCycleEditor
      origin={`template/${template?.id ?? 'blank'}`}
      values={createCycleInput(template, today)}
    />
  );
}
