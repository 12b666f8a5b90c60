import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { getCalendarDate } from '@/domain/dates/calendar-date';

import { firestore } from '../platform/firebase';
import { dailyMailLimit } from '../platform/parameters';

// Sharded, because a burst of sign-ins would contend on one document.
const SHARD_COUNT = 10;

/** Each class stops when the day's total reaches its share of `DAILY_MAIL_LIMIT`. */
const LIMIT_SHARES = { codeToAnyAddress: 0.5, queuedMail: 0.8, codeToMember: 1 };

type MailClass = keyof typeof LIMIT_SHARES;

function getShardReference(now: number, shardIndex: number): DocumentReference {
  return firestore.collection('mailCounts').doc(`${getCalendarDate(now, 'UTC')}_${shardIndex}`);
}

/** The next midnight in UTC. */
export function getLimitResetTime(now: number): number {
  return (Math.floor(now / millisecondsInDay) + 1) * millisecondsInDay;
}

/**
 * Returns how many more messages of each class may be sent today. Concurrent codes can exceed the limit
 * slightly.
 */
export async function readRemainingMailQuotas(now: number): Promise<Record<MailClass, number>> {
  const references = Array.from({ length: SHARD_COUNT }, (_, index) => getShardReference(now, index));
  const shards = await firestore.getAll(...references);
  const sentCount = shards.reduce((sum, shard) => sum + (shard.get('sentCount') ?? 0), 0);

  function getRemainingQuota(mailClass: MailClass): number {
    return Math.max(0, Math.floor(dailyMailLimit.value() * LIMIT_SHARES[mailClass]) - sentCount);
  }
  return {
    codeToAnyAddress: getRemainingQuota('codeToAnyAddress'),
    queuedMail: getRemainingQuota('queuedMail'),
    codeToMember: getRemainingQuota('codeToMember'),
  };
}

export async function countSentMail(now: number, sentCount = 1): Promise<void> {
  await getShardReference(now, randomInt(SHARD_COUNT)).set(
    { sentCount: FieldValue.increment(sentCount), expiresAt: Timestamp.fromMillis(getLimitResetTime(now)) },
    { merge: true },
  );
}
