import { useState } from 'react';

import { useSession } from '@/context/session-context';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import type { ImportPreview } from '@/domain/roster/preview-import';
import type { ImportProgress } from '@/lib/roster/import-roster';
import { preparePreview } from '@/lib/roster/prepare-preview';

import type { RosterSource } from './use-roster-source';

export interface PreviewedRoster {
  source: RosterSource;
  mapping: ColumnMapping;
  preview: ImportPreview;
}

interface ImportPreviewState {
  roster: PreviewedRoster | null;
  /** Null unless the preview of a long list is being prepared. */
  progress: ImportProgress | null;
  showPreview(source: RosterSource, mapping: ColumnMapping): Promise<void>;
  closePreview(): void;
}

/** Does not subscribe to the directory: the preview must stay as confirmed while the import changes it. */
export function useImportPreview(): ImportPreviewState {
  const { directory } = useSession();
  const [roster, setRoster] = useState<PreviewedRoster | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function showPreview(source: RosterSource, mapping: ColumnMapping): Promise<void> {
    const members = [...directory.store.getState().membersById.values()].filter(
      ({ status }) => status !== 'deleted',
    );
    await preparePreview(source.table, { mapping, members, onProgress: setProgress })
      .then((preview) => setRoster({ source, mapping, preview }))
      .finally(() => setProgress(null));
  }

  return { roster, progress, showPreview, closePreview: () => setRoster(null) };
}
