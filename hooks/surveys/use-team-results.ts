import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { createTrendPoint, type GroupResult, type TrendPoint } from '@/domain/surveys/survey-results';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createTeamResultsQuery } from '@/lib/surveys/survey-queries';

/** Returns the latest results of the member's own team, newest first. */
export function useTeamResults(): readonly GroupResult[] {
  const session = useSession();
  const { role } = useCurrentMember();
  return useLiveQuery(role === 'employee' ? null : createTeamResultsQuery(session)).items;
}

/** Returns the team's rounds of the same series up to and including `result`, oldest first. */
export function useTeamTrend(result: GroupResult): TrendPoint[] {
  const earlierResults = useTeamResults().filter(
    ({ name, createdAt }) => name === result.name && createdAt < result.createdAt,
  );
  return [result, ...earlierResults].map(createTrendPoint).reverse();
}
