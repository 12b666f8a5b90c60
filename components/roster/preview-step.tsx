import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { toSavedMapping } from '@/domain/roster/saved-mapping';
import { formatCount, formatInteger } from '@/domain/text/format-count';
import { useLeaverChoices } from '@/hooks/roster/use-leaver-choices';
import { useRosterImport } from '@/hooks/roster/use-roster-import';

import { ConfirmLeaversSheet } from './confirm-leavers-sheet';
import { PreviewList } from './preview-list';
import { PreviewOptions, type PreviewOptionsProps } from './preview-options';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';

function getImportLabel(rowCount: number, leaverCount: number): string {
  if (rowCount > 0 && leaverCount > 0) {
    return `Import ${formatInteger(rowCount)}, deactivate ${formatInteger(leaverCount)}`;
  }
  if (leaverCount > 0) return `Deactivate ${formatCount(leaverCount, 'leaver')}`;
  return rowCount > 0 ? `Import ${formatCount(rowCount, 'person', 'people')}` : 'Nothing to import';
}

interface PreviewStepProps extends PreviewOptionsProps {
  sourceName: string;
  onBack: () => void;
}

export function PreviewStep({
  sourceName,
  roster,
  shouldSendInvitations,
  onChangeShouldSendInvitations,
  onChangeAcceptedCodes,
  onBack,
}: PreviewStepProps): ReactElement {
  const { preview, choices } = roster;
  const { pendingRows } = preview;
  const { progress, result, isInterrupted, start, dismissRetry } = useRosterImport();
  const leaverChoices = useLeaverChoices(preview.leavers, dismissRetry);
  const leavers = leaverChoices.selectedLeavers;
  const [isConfirmingLeavers, setIsConfirmingLeavers] = useState(false);

  // The system's back gesture returns to the previous step, and waits for a running import.
  usePreventRemove(result === null, () => {
    if (progress) return;
    dismissRetry();
    onBack();
  });

  function startImport(): Promise<boolean> {
    const savedMapping = toSavedMapping(choices.table, choices.mapping);
    return start({ pendingRows, leavers, savedMapping, shouldSendInvitations });
  }

  if (result) return <ResultStep result={result} previewProblems={preview.problems} />;
  if (progress) return <ProgressStep progress={progress} />;

  return (
    <Screen
      title="Check the preview"
      subtitle={`${sourceName} · ${formatCount(choices.table.records.length, 'row')}`}
      scrollable={false}
      footer={
        <>
          {isInterrupted && (
            <Notice
              inline
              tone="warning"
              message="The import didn’t finish. Import again to carry on: no one is added twice."
            />
          )}
          <Button
            label={getImportLabel(pendingRows.length, leavers.length)}
            disabled={pendingRows.length + leavers.length === 0 || preview.exceedsMemberLimit}
            onPress={() => (leavers.length > 0 ? setIsConfirmingLeavers(true) : startImport())}
          />
        </>
      }
    >
      <PreviewList preview={preview} leaverChoices={leaverChoices}>
        {preview.exceedsMemberLimit && (
          <Notice icon="error-outline" tone="error" message={getReasonMessage('member_limit_reached')} />
        )}
        <PreviewOptions
          roster={roster}
          leaverChoices={leaverChoices}
          shouldSendInvitations={shouldSendInvitations}
          onChangeShouldSendInvitations={(shouldSend) => {
            dismissRetry();
            onChangeShouldSendInvitations(shouldSend);
          }}
          onChangeAcceptedCodes={(acceptedCodes) => {
            dismissRetry();
            onChangeAcceptedCodes(acceptedCodes);
          }}
        />
      </PreviewList>
      <ConfirmLeaversSheet
        visible={isConfirmingLeavers}
        leavers={leavers}
        onConfirmed={startImport}
        onClose={() => setIsConfirmingLeavers(false)}
      />
    </Screen>
  );
}
