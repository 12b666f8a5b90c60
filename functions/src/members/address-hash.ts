import { createHmac } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { readSetting } from '../platform/configuration';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';

const hashKeySchema = z.string().check(z.minLength(16, 'must have at least 16 characters'));

/**
 * Returns a keyed hash of `email`, which `emailSchema` has normalised.
 * The calling function must list `addressHashKey` in its `secrets`.
 */
export function hashAddress(email: string): string {
  return createHmac('sha256', readSetting(addressHashKey, hashKeySchema)).update(email).digest('hex');
}

export function getDeletedAddressReference(addressHash: string): DocumentReference {
  return firestore.collection('deletedAddresses').doc(addressHash);
}

/** Whether a member with this address has been deleted. A newer membership takes precedence over this. */
export async function isDeletedAddress(email: string): Promise<boolean> {
  return (await getDeletedAddressReference(hashAddress(email)).get()).exists;
}
