import { useState } from 'react';

import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Goal } from '@/domain/goals/goal';
import { sortByAttention } from '@/domain/goals/goal-attention';
import { useLiveQueries } from '@/hooks/live-queries/use-live-queries';
import type { LiveListResult } from '@/hooks/live-queries/use-live-query';
import { createOpenGoalsQuery, GOAL_PAGE_SIZE } from '@/lib/goals/goal-queries';

import { useClock } from './use-goals';

/** The reports share this many reads a page. Each report's query returns their most urgent goals first. */
const TEAM_PAGE_SIZE = 56;

/** The rules prove access one report at a time, so each has a query of their own. */
export function useTeamGoals(reports: readonly DirectoryMember[]): LiveListResult<Goal> {
  const session = useSession();
  const clock = useClock();
  const [reportCount, setReportCount] = useState(TEAM_PAGE_SIZE);
  const pageSize = Math.min(GOAL_PAGE_SIZE, Math.max(1, Math.floor(TEAM_PAGE_SIZE / reports.length)));
  const results = useLiveQueries(
    reports
      .slice(0, reportCount)
      .map(({ id }) => createOpenGoalsQuery(session, { access: 'manager', ownerId: id }, pageSize)),
  );
  const hasMoreReports = reportCount < reports.length;

  return {
    status: results.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    items: sortByAttention(
      results.flatMap(({ items }) => items),
      clock,
    ),
    hasMore: hasMoreReports || results.some(({ hasMore }) => hasMore),
    loadMore() {
      if (hasMoreReports) setReportCount(reportCount + TEAM_PAGE_SIZE);
      else for (const result of results) result.loadMore();
    },
    async refresh() {
      await Promise.all(results.map((result) => result.refresh()));
    },
  };
}
