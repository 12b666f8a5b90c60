import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { RefusalError } from '@/domain/errors/refusal-error';

import { firestore } from '../platform/firebase';
import { hashAddress } from '../members/address-hash';

const WINDOW_MS = 15 * 60_000;

/** A request counts against one random shard of its network, so an office does not queue on one document. */
export const NETWORK_SHARD_COUNT = 10;

/** Requests per window. */
export const RATE_LIMITS = {
  /** Lower than `address`, so that one stranger cannot use up an address's allowance. */
  addressAndNetwork: 5,
  address: 15,
  /** Admits an office of 2,000 that shares one IP address, with a margin for unevenly filled shards. */
  networkShard: 250,
};

/** Counts one sign-in request against every limit, or refuses it and counts nothing. */
export function consumeRateLimits(email: string, network: string): Promise<void> {
  const addressHash = hashAddress(email);
  const networkHash = hashAddress(network);
  const counters = [
    { scope: 'addressAndNetwork', key: `${addressHash}_${networkHash}`, addressHash },
    { scope: 'address', key: addressHash, addressHash },
    { scope: 'networkShard', key: `${networkHash}_${randomInt(NETWORK_SHARD_COUNT)}`, addressHash: null },
  ] as const;

  return firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const snapshots = await Promise.all(
      counters.map(async (counter) => ({
        counter,
        snapshot: await transaction.get(
          firestore.collection('signInRateLimits').doc(`${counter.scope}_${counter.key}`),
        ),
      })),
    );

    for (const { counter, snapshot } of snapshots) {
      const isWindowOpen = snapshot.exists && snapshot.get('expiresAt').toMillis() > now;
      const requestCount: number = isWindowOpen ? snapshot.get('requestCount') : 0;
      if (requestCount >= RATE_LIMITS[counter.scope]) {
        throw new RefusalError('sign_in_rate_limited', `The ${counter.scope} rate limit is reached`);
      }
      transaction.set(snapshot.ref, {
        addressHash: counter.addressHash,
        requestCount: requestCount + 1,
        expiresAt: isWindowOpen ? snapshot.get('expiresAt') : Timestamp.fromMillis(now + WINDOW_MS),
      });
    }
  });
}
