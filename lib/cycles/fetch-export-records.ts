import { exportCycleContract } from '@/domain/results/results-contracts';
import type { ExportKind, ExportRecord } from '@/domain/cycles/cycle-export';
import { callFunction } from '@/lib/callables/call-function';
import type { MemberContext } from '@/lib/session/member-context';

/** Follows the cursor through every page of an export, starting after `cursor`. */
export async function fetchExportRecords(
  context: MemberContext,
  cycleId: string,
  kind: ExportKind,
  cursor: string | null = null,
): Promise<ExportRecord[]> {
  const { records, nextCursor } = await callFunction(context, exportCycleContract, { cycleId, kind, cursor });
  return nextCursor === null
    ? records
    : records.concat(await fetchExportRecords(context, cycleId, kind, nextCursor));
}
