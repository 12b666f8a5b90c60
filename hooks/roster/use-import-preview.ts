import { useState } from 'react';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { ImportPreview } from '@/domain/roster/preview-import';
import { findDeletedAddressesContract } from '@/domain/roster/roster';
import { useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { callFunction } from '@/lib/callables/call-function';
import type { ImportProgress } from '@/lib/roster/import-roster';
import { preparePreview, type RosterChoices } from '@/lib/roster/prepare-preview';

export interface PreviewedRoster {
  choices: RosterChoices;
  preview: ImportPreview;
}

interface ImportPreviewState {
  roster: PreviewedRoster | null;
  /** Null unless the preview of a long list is being prepared. */
  progress: ImportProgress | null;
  showPreview(choices: RosterChoices): Promise<boolean>;
  closePreview(): void;
  /** Call it when the choices change, so that Retry cannot preview the earlier ones. */
  dismissRetry(): void;
}

/** Does not subscribe to the directory: the preview must stay as confirmed while the import changes it. */
export function useImportPreview(): ImportPreviewState {
  const session = useSession();
  const actorId = useCurrentMember().id;
  const today = useToday();
  const [roster, setRoster] = useState<PreviewedRoster | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const { run, dismissRetry } = useAction((choices: RosterChoices) =>
    preparePreview(choices, {
      members: [...session.directory.store.getState().membersById.values()],
      actorId,
      today,
      findDeletedAddresses: (addresses) => callFunction(session, findDeletedAddressesContract, { addresses }),
      onProgress: setProgress,
    })
      .then((preview) => setRoster({ choices, preview }))
      .finally(() => setProgress(null)),
  );

  return { roster, progress, showPreview: run, closePreview: () => setRoster(null), dismissRetry };
}
