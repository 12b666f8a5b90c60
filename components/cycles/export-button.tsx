import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { Cycle } from '@/domain/cycles/cycle';
import type { ExportFileKind } from '@/domain/cycles/cycle-export';
import { useExportCycle } from '@/hooks/results/use-export-cycle';

export function ExportButton({ cycle, kind }: { cycle: Cycle; kind: ExportFileKind }): ReactElement {
  const { run, isPending } = useExportCycle(cycle);
  return (
    <Button
      label={`Export ${kind} as CSV`}
      icon="ios-share"
      variant="secondary"
      loading={isPending}
      onPress={() => run(kind)}
    />
  );
}
