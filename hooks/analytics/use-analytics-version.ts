import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { AnalyticsScope } from '@/domain/analytics/analytics';
import { useOpenCycles } from '@/hooks/cycles/use-member-cycles';
import { useToday } from '@/hooks/dates/use-now';
import { useReports } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createLatestCycleChangeQuery, createRevisionQuery } from '@/lib/analytics/analytics-queries';

/** Returns a string that changes whenever the scope's figures may have changed, or null until it is known. */
export function useAnalyticsVersion(scope: AnalyticsScope): string | null {
  const session = useSession();
  const { timeZone, valueTags } = useOrganisation();
  const today = useToday();
  const revision = useLiveDocument(createRevisionQuery(session, scope));
  const cycleChange = useLiveDocument(
    scope === 'organisation' ? createLatestCycleChangeQuery(session) : null,
  );
  const openCycles = useOpenCycles();
  // Inviting a report creates a member, which has no trigger.
  const reportCount = useReports(session.memberId).length;

  if (revision.status === 'loading' || cycleChange.status === 'loading' || openCycles.status === 'loading')
    return null;
  const cycleChanges = [
    cycleChange.document,
    ...openCycles.items.map(({ id, updatedAt }) => [id, updatedAt]),
  ];
  return JSON.stringify([revision.document, cycleChanges, reportCount, today, timeZone, valueTags]);
}
