import type { Transaction } from 'firebase-admin/firestore';

import { findDeletedAddressesContract } from '@/domain/roster/roster';

import { hashAddress } from '../members/address-hash';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';

/** Returns the addresses that belonged to a member whom `orgId` deleted. Other organisations' deletions stay private. */
export async function filterDeletedAddresses(
  orgId: string,
  addresses: readonly string[],
  transaction?: Transaction,
): Promise<string[]> {
  if (addresses.length === 0) return [];

  const query = firestore.collection('deletedAddresses').where('orgIds', 'array-contains', orgId).select();
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  const addressHashes = new Set(snapshot.docs.map(({ id }) => id));
  return snapshot.empty ? [] : addresses.filter((email) => addressHashes.has(hashAddress(email)));
}

export const findDeletedAddresses = defineMemberCallable(
  findDeletedAddressesContract,
  { roles: ['admin'], secrets: [addressHashKey] },
  ({ addresses }, caller) => filterDeletedAddresses(caller.orgId, addresses),
);
