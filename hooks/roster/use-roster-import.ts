import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useAction } from '@/hooks/actions/use-action';
import {
  importRoster,
  type ImportProgress,
  type ImportRequest,
  type ImportResult,
} from '@/lib/roster/import-roster';

interface RosterImport {
  /** Null unless the import is running. */
  progress: ImportProgress | null;
  result: ImportResult | null;
  /** True after a failure, when earlier batches may have been saved. */
  isInterrupted: boolean;
  start(request: ImportRequest): Promise<boolean>;
  /** Call it when the request changes, so that Retry cannot send the earlier one. */
  dismissRetry(): void;
}

export function useRosterImport(): RosterImport {
  const session = useSession();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  const { run, isPending, dismissRetry } = useAction(async (request: ImportRequest) => {
    setResult(await importRoster(session, request, setProgress));
  });

  return {
    progress: isPending ? progress : null,
    result,
    isInterrupted: progress !== null && !isPending && result === null,
    start: run,
    dismissRetry,
  };
}
