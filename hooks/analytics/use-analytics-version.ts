import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { AnalyticsScope } from '@/domain/analytics/analytics';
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
  const cycleChange = useLiveDocument(createLatestCycleChangeQuery(session));
  // Inviting a report creates a member, which has no trigger.
  const reportCount = useReports(session.memberId).length;

  if (revision.status === 'loading' || cycleChange.status === 'loading') return null;
  return JSON.stringify([revision.document, cycleChange.document, reportCount, today, timeZone, valueTags]);
}
