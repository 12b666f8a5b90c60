import type { DateRange, EventCounts } from '@/domain/analytics/analytics';
import { compareDepartments } from '@/domain/analytics/compare-departments';
import { sumSeries } from '@/domain/analytics/organisation-events';
import { countReviews } from '@/domain/cycles/review-tally';

import { countCycleCompletion, countResults, readRemovedIds } from '../cycles/cycle-completion';
import { readReviewCounts } from '../cycles/review-tallies';
import { queryOrganisation } from '../platform/documents';
import type { LaunchedCycle } from './launched-cycles';
import { readMemberStatistics } from './member-statistics';
import { readOrganisationEvents } from './organisation-events';
import { refreshSummary } from './organisation-summary';
import type { ScopeCounter } from './scope-counter';
import { toEnclosingTimeRange, toTimeRange, type TimeRange } from './time-range';

interface OrganisationScope {
  orgId: string;
  timeZone: string;
  today: string;
  cycles: readonly LaunchedCycle[];
  /** The months of the trend. Together they contain every range that is later passed to the counter. */
  months: readonly DateRange[];
}

/** Returns the open cycle that is due first, or else the closed cycle that was due last. */
function findComparedCycle(cycles: readonly LaunchedCycle[]): LaunchedCycle | undefined {
  return cycles.filter(({ status }) => status === 'open').at(-1) ?? cycles[0];
}

/** Reads only derived documents and aggregations: no member, assignment, 1:1 or event. */
export async function createOrganisationCounter({
  orgId,
  timeZone,
  today,
  cycles,
  months,
}: OrganisationScope): Promise<ScopeCounter> {
  const comparedCycle = findComparedCycle(cycles);
  const [documents, statisticsByMemberId, reviewCounts, removedIds] = await Promise.all([
    readOrganisationEvents(orgId, toEnclosingTimeRange(months, timeZone)),
    readMemberStatistics(orgId),
    comparedCycle ? readReviewCounts({ id: comparedCycle.id, orgId }) : countReviews([]),
    comparedCycle ? readRemovedIds({ id: comparedCycle.id, orgId }) : [],
  ]);
  const summary = await refreshSummary({ orgId, today, cycles, statisticsByMemberId });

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
      summary.closedCompletionByCycleId[cycle.id] ?? countCycleCompletion(cycle),

    async summariseScope({ startTime }) {
      const { coverage, coverageDate } = summary;
      const organisation = {
        months: months.map((month) => ({ ...month, counts: countEvents(toTimeRange(month, timeZone)) })),
        comparison: {
          departments: compareDepartments({
            statisticsByMemberId,
            coverage,
            reviewCounts,
            removedIds,
            startTime,
          }),
          cycleName: comparedCycle?.name ?? null,
          coverageDate,
        },
      };
      return { team: null, organisation };
    },
  };
}
