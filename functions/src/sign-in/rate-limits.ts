import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { RefusalError } from '@/domain/errors/refusal-error';

import { hashAddress } from '../members/address-hash';
import { firestore } from '../platform/firebase';

/** A request counts against one random shard of its network, to avoid contention on one document. */
export const NETWORK_SHARD_COUNT = 10;

const SHORT_WINDOW = { windowMs: 15 * millisecondsInMinute, reasonCode: 'sign_in_rate_limited' } as const;

/** `limit` is the number of requests per window. */
export const RATE_LIMITS = {
  /** Lower than `address`, so that one attacker cannot exhaust an address's limit. */
  addressAndNetwork: { limit: 5, ...SHORT_WINDOW },
  address: { limit: 15, ...SHORT_WINDOW },
  /** Allows 2,000 members behind one IP address, with a margin for unevenly filled shards. */
  networkShard: { limit: 250, ...SHORT_WINDOW },
  /** Single sign-on has no limit per address, which an attacker could use to lock its owner out. */
  singleSignOnNetworkShard: { limit: 250, ...SHORT_WINDOW },
  /** Prevents requests for a few known addresses from exhausting the quota that is reserved for all members. */
  reservedMail: { limit: 10, windowMs: millisecondsInDay, reasonCode: 'mail_limit_reached' },
} as const;

export interface RateCounter {
  scope: keyof typeof RATE_LIMITS;
  key: string;
  /** Null for a counter that several addresses share. */
  addressHash: string | null;
}

function getCounterReference({ scope, key }: RateCounter): DocumentReference {
  return firestore.collection('signInRateLimits').doc(`${scope}_${key}`);
}

export function getNetworkCounter(
  scope: 'networkShard' | 'singleSignOnNetworkShard',
  network: string,
): RateCounter {
  return { scope, key: `${hashAddress(network)}_${randomInt(NETWORK_SHARD_COUNT)}`, addressHash: null };
}

export function getAddressCounter(scope: 'address' | 'reservedMail', email: string): RateCounter {
  const addressHash = hashAddress(email);
  return { scope, key: addressHash, addressHash };
}

export function listCodeCounters(email: string, network: string): RateCounter[] {
  const addressHash = hashAddress(email);
  return [
    { scope: 'addressAndNetwork', key: `${addressHash}_${hashAddress(network)}`, addressHash },
    getAddressCounter('address', email),
    getNetworkCounter('networkShard', network),
  ];
}

/** Counts one sign-in request against every counter, or refuses it and counts nothing. */
export function consumeRateLimits(counters: readonly RateCounter[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const snapshots = await Promise.all(
      counters.map(async (counter) => ({
        counter,
        snapshot: await transaction.get(getCounterReference(counter)),
      })),
    );

    for (const { counter, snapshot } of snapshots) {
      const { limit, windowMs, reasonCode } = RATE_LIMITS[counter.scope];
      const isWindowOpen = snapshot.exists && snapshot.get('expiresAt').toMillis() > now;
      const requestCount: number = isWindowOpen ? snapshot.get('requestCount') : 0;
      if (requestCount >= limit)
        throw new RefusalError(reasonCode, `The ${counter.scope} rate limit is reached`);

      transaction.set(snapshot.ref, {
        addressHash: counter.addressHash,
        requestCount: requestCount + 1,
        expiresAt: isWindowOpen ? snapshot.get('expiresAt') : Timestamp.fromMillis(now + windowMs),
      });
    }
  });
}

/** Undoes `consumeRateLimits` for a request that sent nothing. */
export async function releaseRateLimits(counters: readonly RateCounter[]): Promise<void> {
  const batch = firestore.batch();
  for (const counter of counters)
    batch.update(getCounterReference(counter), { requestCount: FieldValue.increment(-1) });
  await batch.commit();
}
