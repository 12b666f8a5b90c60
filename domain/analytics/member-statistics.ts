import * as z from 'zod/mini';

import type { Member } from '@/domain/members/member';
import type { Meeting } from '@/domain/one-on-ones/meeting';
import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { listEntries, type MemberEvents } from './member-events';

/** At 10,000 members a shard holds about 400 KB, and takes an eighth of the activity writes. */
const SHARD_COUNT = 8;

/** What the comparison of departments needs of one member. The defaults describe a new invitation. */
const statisticsSchema = z.object({
  department: z._default(z.nullable(z.string()), null),
  managerId: z._default(z.nullable(z.string()), null),
  isActive: z._default(z.boolean(), false),
  isAdmin: z._default(z.boolean(), false),
  lastActiveAt: z._default(z.nullable(timestampSchema), null),
  lastRecognisedAt: z._default(z.nullable(timestampSchema), null),
  /** Of the latest and the upcoming 1:1s with the current manager. */
  meetingDates: z._default(z.array(calendarDateSchema), () => []),
});

/** One of an organisation's shards. A deleted member has no entry. */
export const memberStatisticsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  statisticsByMemberId: z.record(z.string(), statisticsSchema),
});

export type MemberStatistics = z.infer<typeof statisticsSchema>;
export type StatisticsEntry = [memberId: string, statistics: Partial<MemberStatistics>];

interface StatisticsShard {
  id: string;
  orgId: string;
  statisticsByMemberId: Record<string, Partial<MemberStatistics>>;
}

export function listShardIds(orgId: string): string[] {
  return Array.from({ length: SHARD_COUNT }, (_, index) => `${orgId}_${index}`);
}

/** Member ids are random, so the sum of their character codes spreads them evenly. */
export function getShardId(orgId: string, memberId: string): string {
  const checksum = [...memberId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `${orgId}_${checksum % SHARD_COUNT}`;
}

export function groupStatisticsByShard(
  orgId: string,
  entries: readonly StatisticsEntry[],
): StatisticsShard[] {
  const shardsById = new Map<string, StatisticsShard>();
  for (const [memberId, statistics] of entries) {
    const id = getShardId(orgId, memberId);
    const shard = shardsById.get(id) ?? { id, orgId, statisticsByMemberId: {} };
    shard.statisticsByMemberId[memberId] = statistics;
    shardsById.set(id, shard);
  }
  return [...shardsById.values()];
}

/** `eventDocuments` are the member's own. Only an active member has times. */
export function createMemberStatistics(
  {
    department,
    managerId,
    role,
    status,
  }: Pick<Member, 'department' | 'managerId'> & { role: string; status: string },
  lastActiveAt: number | null,
  eventDocuments: readonly MemberEvents[],
): Omit<MemberStatistics, 'meetingDates'> {
  const isActive = status === 'active';
  const recognitionTimes = eventDocuments.flatMap((document) =>
    listEntries(document, 'recognitionReceived').map(({ time }) => time),
  );
  return {
    department,
    managerId,
    isActive,
    isAdmin: role === 'admin',
    lastActiveAt: isActive ? lastActiveAt : null,
    lastRecognisedAt: isActive && recognitionTimes.length > 0 ? Math.max(...recognitionTimes) : null,
  };
}

export function listMeetingDates(meetings: readonly Pick<Meeting, 'meetingDate' | 'isSkipped'>[]): string[] {
  return meetings.filter(({ isSkipped }) => !isSkipped).map(({ meetingDate }) => meetingDate);
}
