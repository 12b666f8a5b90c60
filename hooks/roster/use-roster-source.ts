import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { RosterFileError } from '@/domain/roster/roster-file';
import { useAction } from '@/hooks/actions/use-action';
import { readFileSource, readTextSource, type RosterSource } from '@/lib/roster/read-roster-source';

type SourceKind = 'file' | 'paste';

interface RosterSourceControls {
  error: { kind: SourceKind; message: string } | null;
  clearError(): void;
  readFile(): Promise<unknown>;
  readPastedText(text: string): Promise<unknown>;
}

export function useRosterSource(onRead: (source: RosterSource) => Promise<unknown>): RosterSourceControls {
  const { pickRosterFile } = useServices();
  const [error, setError] = useState<RosterSourceControls['error']>(null);

  async function readSource(pastedText: string | null): Promise<unknown> {
    setError(null);
    if (pastedText !== null) return onRead(await readTextSource('Pasted list', pastedText));

    const file = await pickRosterFile();
    return file && onRead(await readFileSource(file));
  }

  const read = useAction(
    (pastedText: string | null) =>
      readSource(pastedText).catch((cause: unknown) => {
        if (!(cause instanceof RosterFileError)) throw cause;
        setError({ kind: pastedText === null ? 'file' : 'paste', message: cause.message });
      }),
    { failureMessage: 'We couldn’t open that file. Please try again.' },
  );

  return {
    error,
    clearError: () => setError(null),
    readFile: () => read.run(null),
    readPastedText: read.run,
  };
}
