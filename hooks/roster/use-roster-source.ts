import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { readRosterTable, type RosterTable } from '@/domain/roster/read-roster-table';
import { RosterFileError } from '@/domain/roster/roster-file';
import { useAction } from '@/hooks/actions/use-action';

export interface RosterSource {
  name: string;
  table: RosterTable;
}

type SourceKind = 'file' | 'paste';

interface RosterSourceControls {
  error: { kind: SourceKind; message: string } | null;
  clearError(): void;
  readFile(): Promise<unknown>;
  readPastedText(text: string): Promise<unknown>;
}

export function useRosterSource(onRead: (source: RosterSource) => Promise<void>): RosterSourceControls {
  const { pickRosterFile } = useServices();
  const [error, setError] = useState<RosterSourceControls['error']>(null);

  async function readSource(pastedText: string | null): Promise<void> {
    setError(null);
    const source = pastedText === null ? await pickRosterFile() : { name: 'Pasted list', text: pastedText };
    if (source) await onRead({ name: source.name, table: readRosterTable(source.text) });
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
