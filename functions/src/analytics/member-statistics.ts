import { millisecondsInDay } from 'date-fns/constants';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { listEntries } from '@/domain/analytics/member-events';
import { memberStatisticsSchema, type MemberStatistics } from '@/domain/analytics/member-statistics';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Member } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import { readMemberEvents } from './member-events';
import type { TimeRange } from './time-range';

/** At 10,000 members a shard holds at most 400 KB, and takes an eighth of the activity writes. */
const SHARD_COUNT = 8;
const MEMBERS_PER_READ = 500;
/** Covers the window in any time zone. */
const LOOKBACK_MS = (WINDOW_DAY_COUNT + 1) * millisecondsInDay;

type StatisticsEntry = [memberId: string, statistics: MemberStatistics];

function getShardIndex(memberId: string): number {
  return createHash('sha1').update(memberId).digest().readUInt8() % SHARD_COUNT;
}

function getShardReference(orgId: string, shardIndex: number): DocumentReference {
  return firestore.collection('memberStatistics').doc(`${orgId}_${shardIndex}`);
}

function listShardEntries(shard: DocumentSnapshot): StatisticsEntry[] {
  return shard.exists
    ? Object.entries(parseDocument(shard, memberStatisticsSchema).statisticsByMemberId)
    : [];
}

/** A deleted member's entry is removed by their erasure, and must not come back. */
function isRetained(member: DocumentSnapshot): boolean {
  return member.exists && member.get('status') !== 'deleted';
}

/** `members` must not be empty. */
async function computeStatistics(
  members: readonly DocumentSnapshot[],
  range: TimeRange,
  transaction?: Transaction,
): Promise<StatisticsEntry[]> {
  const memberIds = members.map(({ id }) => id);
  const [activities, eventDocuments] = await Promise.all([
    (transaction ?? firestore).getAll(
      ...memberIds.map((id) => firestore.collection('memberActivity').doc(id)),
    ),
    readMemberEvents(memberIds, range, transaction),
  ]);

  return members.map((member, index) => {
    const isActive = member.get('status') === 'active';
    const recognitionTimes = eventDocuments
      .filter(({ memberId }) => memberId === member.id)
      .flatMap((document) => listEntries(document, 'recognitionReceived').map(({ time }) => time));
    const statistics = {
      department: member.get('department') ?? null,
      isActive,
      lastActiveAt: (isActive && activities[index]?.get('lastActiveAt')?.toMillis()) || null,
      lastRecognisedAt: isActive && recognitionTimes.length > 0 ? Math.max(...recognitionTimes) : null,
    };
    return [member.id, statistics];
  });
}

/** Reads the shard, so that it does not create one in an organisation that is being deleted. */
export async function removeMemberStatistics(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  transaction: Transaction,
): Promise<void> {
  const shard = await transaction.get(getShardReference(orgId, getShardIndex(id)));
  if (!shard.exists) return;
  transaction.set(shard.ref, { statisticsByMemberId: { [id]: FieldValue.delete() } }, { merge: true });
}

export function eraseMemberStatistics(member: Pick<Member, 'id' | 'orgId'>): Promise<void> {
  return firestore.runTransaction((transaction) => removeMemberStatistics(member, transaction));
}

/**
 * Copies the members' current state, so the order and repetition of calls do not matter. `eventTime` is that
 * of the recognition that caused the call, if any.
 */
export function refreshMemberStatistics(
  orgId: string,
  memberIds: readonly string[],
  eventTime = Date.now(),
): Promise<void> {
  const references = memberIds.map((id) => firestore.collection('members').doc(id));
  const range = {
    startTime: Math.min(eventTime, Date.now()) - LOOKBACK_MS,
    endTime: Math.max(eventTime, Date.now()) + 1,
  };

  return firestore.runTransaction(async (transaction) => {
    const members = (await transaction.getAll(...references)).filter(isRetained);
    if (members.length === 0) return;
    for (const [id, statistics] of await computeStatistics(members, range, transaction)) {
      const fields = { orgId, statisticsByMemberId: { [id]: statistics } };
      transaction.set(getShardReference(orgId, getShardIndex(id)), fields, { merge: true });
    }
  });
}

export async function readMemberStatistics(orgId: string): Promise<Map<string, MemberStatistics>> {
  const references = Array.from({ length: SHARD_COUNT }, (_, index) => getShardReference(orgId, index));
  return new Map((await firestore.getAll(...references)).flatMap(listShardEntries));
}

/** Adds the members for whom no trigger has run yet. An entry that a trigger writes meanwhile is kept. */
export async function addMissingStatistics(
  orgId: string,
  members: readonly DocumentSnapshot[],
  now: number,
): Promise<void> {
  const storedStatistics = await readMemberStatistics(orgId);
  const missingMembers = members.filter((member) => isRetained(member) && !storedStatistics.has(member.id));
  const entries: StatisticsEntry[] = [];
  for (const batch of splitIntoBatches(missingMembers, MEMBERS_PER_READ)) {
    entries.push(...(await computeStatistics(batch, { startTime: now - LOOKBACK_MS, endTime: now + 1 })));
  }

  for (const shardIndex of new Set(entries.map(([id]) => getShardIndex(id)))) {
    const newEntries = entries.filter(([id]) => getShardIndex(id) === shardIndex);
    await firestore.runTransaction(async (transaction) => {
      const shard = await transaction.get(getShardReference(orgId, shardIndex));
      const statisticsByMemberId = Object.fromEntries([...newEntries, ...listShardEntries(shard)]);
      transaction.set(shard.ref, { orgId, statisticsByMemberId });
    });
  }
}
