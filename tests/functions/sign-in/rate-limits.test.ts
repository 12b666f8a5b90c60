import { Timestamp } from 'firebase-admin/firestore';

import { requestSignInContract } from '@/domain/sign-in/sign-in';
import { hashAddress } from '@/functions/src/members/address-hash';
import { consumeRateLimits, NETWORK_SHARD_COUNT, RATE_LIMITS } from '@/functions/src/sign-in/rate-limits';
import { adminFirestore, listDocuments } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { listMail } from '@/tests/support/mail';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';

const RATE_LIMITED = { reasonCode: 'sign_in_rate_limited' };

async function repeat(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await action();
}

async function exhaustAddressOnNetwork() {
  const email = createUniqueAddress();
  const network = createUniqueId();
  await repeat(RATE_LIMITS.addressAndNetwork, () => consumeRateLimits(email, network));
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
  await repeat(RATE_LIMITS.addressAndNetwork, () => callFunction(null, requestSignInContract, { email }));

  await expectRefusal(callFunction(null, requestSignInContract, { email }), 'sign_in_rate_limited');
  expect(await listMail(email)).toHaveLength(RATE_LIMITS.addressAndNetwork);
});

it('admits an address from another network when one network has used its share', async () => {
  const { email } = await exhaustAddressOnNetwork();

  await expect(consumeRateLimits(email, createUniqueId())).resolves.toBeUndefined();
});

it('limits an address across networks', async () => {
  const email = createUniqueAddress();
  await repeat(RATE_LIMITS.address, () => consumeRateLimits(email, createUniqueId()));

  await expect(consumeRateLimits(email, createUniqueId())).rejects.toMatchObject(RATE_LIMITED);
});

it('admits the last request of a network’s shard', async () => {
  const network = await createNetworkWithShardsAt(RATE_LIMITS.networkShard - 1);

  await expect(consumeRateLimits(createUniqueAddress(), network)).resolves.toBeUndefined();
});

it('limits a network across addresses', async () => {
  const network = await createNetworkWithShardsAt(RATE_LIMITS.networkShard);

  await expect(consumeRateLimits(createUniqueAddress(), network)).rejects.toMatchObject(RATE_LIMITED);
});

it('spreads a network’s requests over several documents', async () => {
  const network = createUniqueId();

  await repeat(10, () => consumeRateLimits(createUniqueAddress(), network));

  const shards = await adminFirestore.getAll(...listShardReferences(network));
  expect(shards.filter(({ exists }) => exists).length).toBeGreaterThan(1);
});

it('admits requests again when the window has ended', async () => {
  const { email, network } = await exhaustAddressOnNetwork();
  for (const { id } of await listDocuments('signInRateLimits', { addressHash: hashAddress(email) })) {
    await adminFirestore.doc(`signInRateLimits/${id}`).update({ expiresAt: Timestamp.now() });
  }

  await expect(consumeRateLimits(email, network)).resolves.toBeUndefined();
});
