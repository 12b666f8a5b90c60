import { useState, type ReactElement } from 'react';

import type { RosterSource } from '@/hooks/roster/use-roster-source';

import { PreviewStep } from './preview-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<RosterSource | null>(null);

  if (source) return <PreviewStep source={source} onBack={() => setSource(null)} />;
  return <SourceStep pastedText={pastedText} onChangePastedText={setPastedText} onRead={setSource} />;
}
