import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { useImportPreview } from '@/hooks/roster/use-import-preview';

import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [shouldSendInvitations, setShouldSendInvitations] = useState(true);
  const { roster, progress, showPreview, closePreview } = useImportPreview();
  // The other steps ask before a pasted list is lost. This one ends within seconds.
  usePreventRemove(progress !== null, () => undefined);

  if (progress) return <ProgressStep progress={progress} />;
  if (roster) {
    return (
      <PreviewStep
        roster={roster}
        shouldSendInvitations={shouldSendInvitations}
        onChangeShouldSendInvitations={setShouldSendInvitations}
        onChangeMapping={(mapping) => showPreview(roster.source, mapping)}
        onBack={closePreview}
      />
    );
  }
  return (
    <SourceStep
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onRead={(source) => showPreview(source, source.table.suggestedMapping)}
    />
  );
}
