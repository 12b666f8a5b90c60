import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { ExportFileKind } from '@/domain/cycles/cycle-export';
import { formatCycleCsv, getExportFileName } from '@/domain/cycles/format-cycle-csv';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMembersById } from '@/hooks/directory/use-directory';
import { fetchExportRecords } from '@/lib/cycles/fetch-export-records';

export function useExportCycle(cycle: Cycle): Action<ExportFileKind> {
  const session = useSession();
  const { timeZone } = useOrganisation();
  const membersById = useMembersById();
  const today = useToday();

  return useAction(async (kind: ExportFileKind) => {
    const records = await fetchExportRecords(session, cycle.id, kind);
    const pools =
      kind === 'results' && cycle.status === 'closed'
        ? await fetchExportRecords(session, cycle.id, 'pools')
        : [];
    await session.shareFile({
      fileName: getExportFileName(cycle.name, kind),
      mimeType: 'text/csv',
      contents: formatCycleCsv({
        kind,
        cycle,
        records: [...records, ...pools],
        membersById,
        timeZone,
        today,
      }),
    });
  });
}
