import { useSession } from '@/context/session-context';
import { listNudges, type Nudge } from '@/domain/analytics/nudges';
import { useToday } from '@/hooks/dates/use-now';
import { useReports } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createOneOnOnesQuery } from '@/lib/one-on-ones/one-on-one-queries';

export interface NudgesResult {
  nudges: Nudge[];
  /** False until the reports and their 1:1s are both known. */
  isComplete: boolean;
}

export function useNudges(unrecognisedReportIds: readonly string[]): NudgesResult {
  const session = useSession();
  const today = useToday();
  const reports = useReports(session.memberId);
  const { status, items } = useLiveQuery(createOneOnOnesQuery(session, 'managerId'));
  const oneOnOnes = status === 'ready' ? items : null;

  return {
    nudges: listNudges({ reports, unrecognisedReportIds, oneOnOnes, today }),
    isComplete: oneOnOnes !== null && reports.length > 0,
  };
}
