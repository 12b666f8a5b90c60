import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { NO_ANSWERS } from '@/domain/roster/reading-rules';
import { useImportPreview } from '@/hooks/roster/use-import-preview';
import { useSavedMapping } from '@/hooks/roster/use-saved-mapping';
import type { RosterSource } from '@/lib/roster/read-roster-source';

import { ColumnsStep, createColumnChoices, type ColumnChoices } from './columns-step';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [openedRoster, setOpenedRoster] = useState<{
    source: RosterSource;
    columnChoices: ColumnChoices;
  } | null>(null);
  const [shouldSendInvitations, setShouldSendInvitations] = useState(true);
  const savedMapping = useSavedMapping();
  const { roster, progress, showPreview, closePreview, dismissRetry } = useImportPreview();
  // The other steps confirm before discarding a pasted list. This step lasts only seconds.
  usePreventRemove(progress !== null, () => undefined);

  async function openSource(source: RosterSource): Promise<void> {
    const [firstSheet] = source.sheets;
    const { table } = firstSheet;
    setOpenedRoster({ source, columnChoices: createColumnChoices(firstSheet) });
    if (table.isAddressList) {
      await showPreview({ table, mapping: table.suggestedMapping, answers: NO_ANSWERS, acceptedCodes: [] });
    }
  }

  if (progress) return <ProgressStep progress={progress} />;
  if (openedRoster && roster) {
    return (
      <PreviewStep
        sourceName={openedRoster.source.name}
        roster={roster}
        shouldSendInvitations={shouldSendInvitations}
        onChangeShouldSendInvitations={setShouldSendInvitations}
        onChangeAcceptedCodes={(acceptedCodes) => showPreview({ ...roster.choices, acceptedCodes })}
        onBack={closePreview}
      />
    );
  }
  if (openedRoster && !openedRoster.columnChoices.sheet.table.isAddressList) {
    const { source, columnChoices } = openedRoster;
    const { sheet, answers } = columnChoices;
    return (
      <ColumnsStep
        source={source}
        choices={columnChoices}
        savedMapping={savedMapping}
        onChange={(newChoices) => {
          dismissRetry();
          setOpenedRoster({ source, columnChoices: newChoices });
        }}
        onConfirm={(mapping) => showPreview({ table: sheet.table, mapping, answers, acceptedCodes: [] })}
        onBack={() => {
          dismissRetry();
          setOpenedRoster(null);
        }}
      />
    );
  }
  return (
    <SourceStep
      pastedText={pastedText}
      onChangePastedText={(text) => {
        dismissRetry();
        setPastedText(text);
      }}
      onRead={openSource}
    />
  );
}
