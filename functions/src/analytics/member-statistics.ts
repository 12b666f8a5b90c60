import { millisecondsInDay } from 'date-fns/constants';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import {
  createMemberStatistics,
  getShardId,
  listMeetingDates,
  listShardIds,
  memberStatisticsSchema,
  type MemberStatistics,
  type StatisticsEntry,
} from '@/domain/analytics/member-statistics';
import { memberSchema, type Member } from '@/domain/members/member';
import { createPair } from '@/domain/one-on-ones/pair';
import { parseDocument } from '@/domain/validation/parse-document';

import { mergeMemberStatistics } from '../members/merge-member-statistics';
import { firestore } from '../platform/firebase';
import { readMemberEvents } from './member-events';

/** Covers the window in any time zone. */
const LOOKBACK_MS = (WINDOW_DAY_COUNT + 1) * millisecondsInDay;

// A role or status from a later release counts as neither admin nor active.
const sourceSchema = z.extend(z.pick(memberSchema, { department: true, managerId: true }), {
  role: z.string(),
  status: z.string(),
});

export function getShardReference(shardId: string): DocumentReference {
  return firestore.collection('memberStatistics').doc(shardId);
}

/** A deleted member's entry is removed by their erasure, and must not come back. */
export function isRetained(member: DocumentSnapshot): boolean {
  return member.exists && member.get('status') !== 'deleted';
}

/** `members` must not be empty. `eventTime` is that of the recognition that caused the call, if any. */
export async function computeStatistics(
  transaction: Transaction,
  members: readonly DocumentSnapshot[],
  eventTime = Date.now(),
): Promise<StatisticsEntry[]> {
  const memberIds = members.map(({ id }) => id);
  const range = {
    startTime: Math.min(eventTime, Date.now()) - LOOKBACK_MS,
    endTime: Math.max(eventTime, Date.now()) + 1,
  };
  const [activities, eventDocuments] = await Promise.all([
    transaction.getAll(...memberIds.map((id) => firestore.collection('memberActivity').doc(id))),
    readMemberEvents(memberIds, range, transaction),
  ]);

  return members.map((member, index) => [
    member.id,
    createMemberStatistics(
      parseDocument(member, sourceSchema),
      activities[index]?.get('lastActiveAt')?.toMillis() ?? null,
      eventDocuments.filter(({ memberId }) => memberId === member.id),
    ),
  ]);
}

export async function readMeetingDates(
  transaction: Transaction,
  member: DocumentSnapshot,
): Promise<string[]> {
  const managerId: string | null = member.get('managerId');
  if (managerId === null) return [];
  const pair = await transaction.get(
    firestore.collection('oneOnOnes').doc(createPair(managerId, member.id).id),
  );
  return listMeetingDates(pair.get('meetings') ?? []);
}

/** Copies the members' current state, so the order and repetition of calls do not matter. */
export function refreshMemberStatistics(
  orgId: string,
  memberIds: readonly string[],
  eventTime?: number,
): Promise<void> {
  const references = memberIds.map((id) => firestore.collection('members').doc(id));

  return firestore.runTransaction(async (transaction) => {
    const members = (await transaction.getAll(...references)).filter(isRetained);
    if (members.length === 0) return;
    mergeMemberStatistics(transaction, orgId, await computeStatistics(transaction, members, eventTime));
  });
}

/** Follows a change of manager. Until the next one, `writePairAndInvite` keeps the dates current. */
export function refreshMeetingDates(orgId: string, memberId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const member = await transaction.get(firestore.collection('members').doc(memberId));
    if (!isRetained(member)) return;
    const meetingDates = await readMeetingDates(transaction, member);
    mergeMemberStatistics(transaction, orgId, [[memberId, { meetingDates }]]);
  });
}

/** Reads the shard, so that it does not create one in an organisation that is being deleted. */
export function eraseMemberStatistics({ id, orgId }: Pick<Member, 'id' | 'orgId'>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const shard = await transaction.get(getShardReference(getShardId(orgId, id)));
    if (!shard.exists) return;
    transaction.set(shard.ref, { statisticsByMemberId: { [id]: FieldValue.delete() } }, { merge: true });
  });
}

export async function readMemberStatistics(orgId: string): Promise<Map<string, MemberStatistics>> {
  const shards = await firestore.getAll(...listShardIds(orgId).map(getShardReference));
  return new Map(
    shards
      .filter(({ exists }) => exists)
      .flatMap((shard) => Object.entries(parseDocument(shard, memberStatisticsSchema).statisticsByMemberId)),
  );
}
