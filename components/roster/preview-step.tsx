import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { formatCount } from '@/domain/text/format-count';
import { useImportPreview } from '@/hooks/roster/use-import-preview';
import { useRosterImport } from '@/hooks/roster/use-roster-import';
import type { RosterSource } from '@/hooks/roster/use-roster-source';

import { ColumnMappingStep } from './column-mapping-step';
import { PreviewList } from './preview-list';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';

export function PreviewStep({ source, onBack }: { source: RosterSource; onBack: () => void }): ReactElement {
  const { mapping, preview, applyMapping } = useImportPreview(source);
  const { progress, result, isInterrupted, start } = useRosterImport(preview.pendingRows);
  const [isMappingColumns, setIsMappingColumns] = useState(false);
  const [shouldSendInvitations, setShouldSendInvitations] = useState(true);

  // The system's back gesture returns to the previous step, and waits for a running import.
  usePreventRemove(result === null, () => {
    if (isMappingColumns) setIsMappingColumns(false);
    else if (!progress) onBack();
  });

  if (result) return <ResultStep result={result} previewProblemCount={preview.problems.length} />;
  if (progress) return <ProgressStep progress={progress} />;
  if (isMappingColumns) {
    return (
      <ColumnMappingStep
        table={source.table}
        initialMapping={mapping}
        onApply={(newMapping) => {
          applyMapping(newMapping);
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
        <Button
          label={
            pendingCount === 0
              ? 'Nothing to import'
              : `Import ${formatCount(pendingCount, 'person', 'people')}`
          }
          disabled={pendingCount === 0 || preview.exceedsMemberLimit}
          onPress={() => start(shouldSendInvitations)}
        />
      }
    >
      <PreviewList preview={preview}>
        {preview.exceedsMemberLimit && (
          <Notice icon="error-outline" tone="error" message={getReasonMessage('member_limit_reached')} />
        )}
        {isInterrupted && (
          <Notice
            tone="warning"
            message="The import didn’t finish. Import again to carry on: no one is added twice."
          />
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
              onValueChange={setShouldSendInvitations}
            />
          )}
        </ListGroup>
      </PreviewList>
    </Screen>
  );
}
