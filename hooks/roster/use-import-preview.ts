import { useState } from 'react';

import { useSession } from '@/context/session-context';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { parseRoster } from '@/domain/roster/parse-roster';
import { previewImport, type ImportPreview } from '@/domain/roster/preview-import';

import type { RosterSource } from './use-roster-source';

interface ImportPreviewState {
  mapping: ColumnMapping;
  preview: ImportPreview;
  applyMapping(mapping: ColumnMapping): void;
}

/** Does not subscribe to the directory: the preview must stay as confirmed while the import changes it. */
export function useImportPreview({ text, table }: RosterSource): ImportPreviewState {
  const { directory } = useSession();

  function createState(mapping: ColumnMapping): Omit<ImportPreviewState, 'applyMapping'> {
    const members = [...directory.store.getState().membersById.values()].filter(
      ({ status }) => status !== 'deleted',
    );
    return { mapping, preview: previewImport(parseRoster(text, { mapping, members }), members) };
  }

  const [state, setState] = useState(() => createState(table.suggestedMapping));
  return { ...state, applyMapping: (mapping) => setState(createState(mapping)) };
}
