import { useState } from 'react';

import { useSession } from '@/context/session-context';
import type { PreviewRow } from '@/domain/roster/preview-import';
import { useAction } from '@/hooks/actions/use-action';
import { importRoster, type ImportProgress, type ImportResult } from '@/lib/roster/import-roster';

interface RosterImport {
  /** Null unless the import is running. */
  progress: ImportProgress | null;
  result: ImportResult | null;
  /** True after a failure, when earlier batches may have been saved. */
  isInterrupted: boolean;
  start(shouldSendInvitations: boolean): Promise<boolean>;
}

export function useRosterImport(pendingRows: readonly PreviewRow[]): RosterImport {
  const session = useSession();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  const { run, isPending } = useAction(async (shouldSendInvitations: boolean) => {
    setResult(await importRoster(session, pendingRows, { shouldSendInvitations, onProgress: setProgress }));
  });

  return {
    progress: isPending ? progress : null,
    result,
    isInterrupted: progress !== null && !isPending && result === null,
    start: run,
  };
}
