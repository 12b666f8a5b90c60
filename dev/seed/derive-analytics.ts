import { groupEventsByMember, type MemberEvents, type SourceEvents } from '@/domain/analytics/member-events';
import {
  createMemberStatistics,
  groupStatisticsByShard,
  listMeetingDates,
  type StatisticsEntry,
} from '@/domain/analytics/member-statistics';
import { countEventsByPeriod } from '@/domain/analytics/organisation-events';
import { countReviews } from '@/domain/cycles/review-tally';
import type { Member } from '@/domain/members/member';
import { createPair, type OneOnOne } from '@/domain/one-on-ones/pair';
import type { Assignment } from '@/domain/reviews/assignment';

interface AnalyticsSources extends Pick<SourceEvents, 'feedback' | 'recognition'> {
  members: readonly Member[];
  memberActivity: readonly { id: string; lastActiveAt?: number }[];
  oneOnOnes: readonly Pick<OneOnOne, 'id' | 'meetings'>[];
  assignments: readonly Assignment[];
}

function listStatistics(sources: AnalyticsSources, memberEvents: readonly MemberEvents[]): StatisticsEntry[] {
  const activityTimesById = new Map(sources.memberActivity.map(({ id, lastActiveAt }) => [id, lastActiveAt]));
  const meetingsByPairId = new Map(sources.oneOnOnes.map(({ id, meetings }) => [id, meetings]));

  return sources.members
    .filter(({ status }) => status !== 'deleted')
    .map((member) => {
      const { id, managerId } = member;
      const ownEvents = memberEvents.filter(({ memberId }) => memberId === id);
      const meetings = managerId === null ? [] : (meetingsByPairId.get(createPair(managerId, id).id) ?? []);
      const statistics = createMemberStatistics(member, activityTimesById.get(id) ?? null, ownEvents);
      return [id, { ...statistics, meetingDates: listMeetingDates(meetings) }];
    });
}

/** Returns, by collection, the documents that the server would have maintained for one organisation's `sources`. */
export function deriveAnalytics(orgId: string, sources: AnalyticsSources): Record<string, { id: string }[]> {
  const { assignments } = sources;
  const memberEvents = groupEventsByMember(sources);
  return {
    memberEvents,
    organisationEvents: countEventsByPeriod(sources),
    memberStatistics: groupStatisticsByShard(orgId, listStatistics(sources, memberEvents)),
    reviewTallies: [...new Set(assignments.map(({ cycleId }) => cycleId))].map((id) => ({
      id,
      orgId,
      ...countReviews(assignments.filter(({ cycleId }) => cycleId === id)),
    })),
  };
}
