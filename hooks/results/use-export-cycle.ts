import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { ExportKind } from '@/domain/cycles/cycle-export';
import { formatCycleCsv, getExportFileName } from '@/domain/cycles/format-cycle-csv';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMembersById } from '@/hooks/directory/use-directory';
import { fetchExportRecords } from '@/lib/cycles/fetch-export-records';

export function useExportCycle(cycle: Cycle): Action<ExportKind> {
  const session = useSession();
  const { timeZone } = useOrganisation();
  const membersById = useMembersById();
  const today = useToday();

  return useAction(async (kind: ExportKind) => {
    const records = await fetchExportRecords(session, cycle.id, kind);
    await session.shareFile({
      fileName: getExportFileName(cycle.name, kind),
      mimeType: 'text/csv',
      contents: formatCycleCsv({ kind, cycle, records, membersById, timeZone, today }),
    });
  });
}
