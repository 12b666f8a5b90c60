import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { formatCount } from '@/domain/text/format-count';
import type { PreviewedRoster } from '@/hooks/roster/use-import-preview';
import { useRosterImport } from '@/hooks/roster/use-roster-import';

import { ColumnMappingStep } from './column-mapping-step';
import { PreviewList } from './preview-list';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';

interface PreviewStepProps {
  roster: PreviewedRoster;
  shouldSendInvitations: boolean;
  onChangeShouldSendInvitations: (shouldSendInvitations: boolean) => void;
  onChangeMapping: (mapping: ColumnMapping) => Promise<void>;
  onBack: () => void;
}

export function PreviewStep({
  roster: { source, mapping, preview },
  shouldSendInvitations,
  onChangeShouldSendInvitations,
  onChangeMapping,
  onBack,
}: PreviewStepProps): ReactElement {
  const { progress, result, isInterrupted, start } = useRosterImport(preview.pendingRows);
  const [isMappingColumns, setIsMappingColumns] = useState(false);

  // The system's back gesture returns to the previous step, and waits for a running import.
  usePreventRemove(result === null, () => {
    if (isMappingColumns) setIsMappingColumns(false);
    else if (!progress) onBack();
  });

  if (result) return <ResultStep result={result} previewProblems={preview.problems} />;
  if (progress) return <ProgressStep progress={progress} />;
  if (isMappingColumns) {
    return (
      <ColumnMappingStep
        table={source.table}
        initialMapping={mapping}
        onApply={async (newMapping) => {
          await onChangeMapping(newMapping);
          setIsMappingColumns(false);
        }}
      />
    );
  }

  const pendingCount = preview.pendingRows.length;
  return (
    <Screen
      title="Check the preview"
      subtitle={`${source.name} · ${formatCount(source.table.records.length, 'row')}`}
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
            label={
              pendingCount === 0
                ? 'Nothing to import'
                : `Import ${formatCount(pendingCount, 'person', 'people')}`
            }
            disabled={pendingCount === 0 || preview.exceedsMemberLimit}
            onPress={() => start(shouldSendInvitations)}
          />
        </>
      }
    >
      <PreviewList preview={preview}>
        {preview.exceedsMemberLimit && (
          <Notice icon="error-outline" tone="error" message={getReasonMessage('member_limit_reached')} />
        )}
        <ListGroup>
          <ListRow
            icon="view-column"
            iconTone="info"
            title="Columns"
            subtitle={`${formatCount(Object.keys(mapping).length, 'column')} matched`}
            onPress={() => setIsMappingColumns(true)}
          />
          {preview.added.length > 0 && (
            <SwitchRow
              icon="forward-to-inbox"
              title="Send invitations now"
              subtitle={shouldSendInvitations ? 'New members get an e-mail' : 'Send them later from Members'}
              value={shouldSendInvitations}
              onValueChange={onChangeShouldSendInvitations}
            />
          )}
        </ListGroup>
      </PreviewList>
    </Screen>
  );
}
