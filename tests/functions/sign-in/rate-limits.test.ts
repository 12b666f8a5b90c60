import { Timestamp } from 'firebase-admin/firestore';

import { GREYLISTING_MAIL_DOMAIN, UNDELIVERABLE_MAIL_DOMAIN } from '@/dev/backend/received-mail';
import { requestSignInContract } from '@/domain/sign-in/sign-in';
import { hashAddress } from '@/functions/src/members/address-hash';
import {
  consumeRateLimits,
  listCodeCounters,
  NETWORK_SHARD_COUNT,
  RATE_LIMITS,
} from '@/functions/src/sign-in/rate-limits';
import { adminFirestore, listDocuments } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createSingleSignOnAddress, startSignOn } from '@/tests/support/identity-provider';
import { listMail } from '@/tests/support/mail';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';

const RATE_LIMIT_REFUSAL = { reasonCode: 'sign_in_rate_limited' };

function consumeCodeLimits(email: string, network: string) {
  return consumeRateLimits(listCodeCounters(email, network));
}

async function repeatAction(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await action();
}

async function exhaustAddressRateLimit() {
  const email = createUniqueAddress();
  const network = createUniqueId();
  await repeatAction(RATE_LIMITS.addressAndNetwork.limit, () => consumeCodeLimits(email, network));
  return { email, network };
}

function listShardReferences(network: string) {
  return Array.from({ length: NETWORK_SHARD_COUNT }, (_, index) =>
    adminFirestore.doc(`signInRateLimits/networkShard_${hashAddress(network)}_${index}`),
  );
}

async function createNetworkWithShardsAt(requestCount: number) {
  const network = createUniqueId();
  const shard = { addressHash: null, requestCount, expiresAt: new Date(Date.now() + 60_000) };
  await Promise.all(listShardReferences(network).map((reference) => reference.set(shard)));
  return network;
}

it('sends no e-mail past the limit of one address on one network', async () => {
  const email = createUniqueAddress();
  await repeatAction(RATE_LIMITS.addressAndNetwork.limit, () =>
    callFunction(null, requestSignInContract, { email }),
  );

  await expectRefusal(callFunction(null, requestSignInContract, { email }), 'sign_in_rate_limited');
  expect(await listMail(email)).toHaveLength(RATE_LIMITS.addressAndNetwork.limit);
});

it('admits an address from another network when one network has used its share', async () => {
  const { email } = await exhaustAddressRateLimit();

  await expect(consumeCodeLimits(email, createUniqueId())).resolves.toBeUndefined();
});

it('limits an address across networks', async () => {
  const email = createUniqueAddress();
  await repeatAction(RATE_LIMITS.address.limit, () => consumeCodeLimits(email, createUniqueId()));

  await expect(consumeCodeLimits(email, createUniqueId())).rejects.toMatchObject(RATE_LIMIT_REFUSAL);
});

it('admits the last request of a network’s shard', async () => {
  const network = await createNetworkWithShardsAt(RATE_LIMITS.networkShard.limit - 1);

  await expect(consumeCodeLimits(createUniqueAddress(), network)).resolves.toBeUndefined();
});

it('limits a network across addresses', async () => {
  const network = await createNetworkWithShardsAt(RATE_LIMITS.networkShard.limit);

  await expect(consumeCodeLimits(createUniqueAddress(), network)).rejects.toMatchObject(RATE_LIMIT_REFUSAL);
});

it('spreads a network’s requests over several documents', async () => {
  const network = createUniqueId();

  await repeatAction(10, () => consumeCodeLimits(createUniqueAddress(), network));

  const shards = await adminFirestore.getAll(...listShardReferences(network));
  expect(shards.filter(({ exists }) => exists).length).toBeGreaterThan(1);
});

it('admits requests again when the window has ended', async () => {
  const { email, network } = await exhaustAddressRateLimit();
  for (const { id } of await listDocuments('signInRateLimits', { addressHash: hashAddress(email) })) {
    await adminFirestore.doc(`signInRateLimits/${id}`).update({ expiresAt: Timestamp.now() });
  }

  await expect(consumeCodeLimits(email, network)).resolves.toBeUndefined();
});

it.each([GREYLISTING_MAIL_DOMAIN, UNDELIVERABLE_MAIL_DOMAIN])(
  'does not count a failed send to %s against the address',
  async (domain) => {
    const email = `${createUniqueId()}@${domain}`.toLowerCase();

    await expect(callFunction(null, requestSignInContract, { email })).rejects.toThrow();

    const counters = await listDocuments('signInRateLimits', { addressHash: hashAddress(email) });
    expect(counters).toMatchObject([{ requestCount: 0 }, { requestCount: 0 }]);
  },
);

it('starts single sign-on for an address that has used up its code limit', async () => {
  const email = createSingleSignOnAddress();
  await repeatAction(RATE_LIMITS.address.limit, () => consumeCodeLimits(email, createUniqueId()));

  expect(await startSignOn(email)).toMatchObject({ method: 'single_sign_on' });
});
