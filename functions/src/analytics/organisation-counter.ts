import type { DateRange, DepartmentComparison, EventCounts } from '@/domain/analytics/analytics';
import { compareDepartments } from '@/domain/analytics/compare-departments';
import { sumSeries } from '@/domain/analytics/organisation-events';
import type { OrganisationSummary } from '@/domain/analytics/organisation-summary';

import { countCycleCompletion, countResults } from '../cycles/cycle-completion';
import { queryOrganisation } from '../platform/documents';
import type { LaunchedCycle } from './launched-cycles';
import { readMemberStatistics } from './member-statistics';
import { readOrganisationEvents } from './organisation-events';
import { readReviewTally } from './review-tallies';
import type { ScopeCounter } from './scope-counter';
import { findSummary, requestSummary } from './summary-job';
import { toEnclosingTimeRange, toTimeRange, type TimeRange } from './time-range';

interface OrganisationScope {
  orgId: string;
  timeZone: string;
  today: string;
  cycles: readonly LaunchedCycle[];
  /** The months of the trend. Together they contain every range that is later passed to the counter. */
  months: readonly DateRange[];
}

async function readComparison(
  summary: OrganisationSummary,
  { startTime }: TimeRange,
): Promise<DepartmentComparison> {
  const { orgId, cycle, coverageDate } = summary;
  const [statisticsByMemberId, submittedCountBySubjectId] = await Promise.all([
    readMemberStatistics(orgId),
    cycle ? readReviewTally({ id: cycle.id, orgId }) : {},
  ]);
  return {
    departments: compareDepartments({ statisticsByMemberId, summary, submittedCountBySubjectId, startTime }),
    cycleName: cycle?.name ?? null,
    coverageDate,
  };
}

/** Reads only documents that triggers and the summary job maintain: no member and no event. */
export async function createOrganisationCounter({
  orgId,
  timeZone,
  today,
  cycles,
  months,
}: OrganisationScope): Promise<ScopeCounter> {
  const [documents, summary] = await Promise.all([
    readOrganisationEvents(orgId, toEnclosingTimeRange(months, timeZone)),
    findSummary(orgId),
  ]);
  await requestSummary({ orgId, today, cycles, summary });

  function countEvents(range: TimeRange): EventCounts {
    const feedbackCount = sumSeries(documents, 'feedback', range);
    return {
      feedback: { given: feedbackCount, received: feedbackCount },
      recognition: {
        given: sumSeries(documents, 'recognitionGiven', range),
        received: sumSeries(documents, 'recognitionReceived', range),
      },
    };
  }

  return {
    countEvents,
    countTaggedRecognition: (valueTag, range) => sumSeries(documents, `valueTag:${valueTag}`, range),

    async countActiveMembers({ startTime }) {
      const [recordCount, activeMemberCount] = await Promise.all([
        countResults(
          queryOrganisation('memberActivity', orgId).where('lastActiveAt', '>=', new Date(startTime)),
        ),
        countResults(queryOrganisation('members', orgId).where('status', '==', 'active')),
      ]);
      // A deletion changes the member's status shortly before it removes their activity record.
      return { recentlyActiveCount: Math.min(recordCount, activeMemberCount), activeMemberCount };
    },

    countCompletion: async (cycle) =>
      summary?.closedCompletionByCycleId[cycle.id] ?? countCycleCompletion(cycle),

    async summariseScope(range) {
      const organisation = {
        months: months.map((month) => ({ ...month, counts: countEvents(toTimeRange(month, timeZone)) })),
        comparison: summary && (await readComparison(summary, range)),
      };
      return { team: null, organisation };
    },
  };
}
