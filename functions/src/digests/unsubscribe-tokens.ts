import { timingSafeEqual } from 'node:crypto';

import { hashAddress } from '../members/address-hash';
import { getFunctionUrl } from '../platform/parameters';

// The prefix has no "@", so no token equals the stored hash of an address.
function createToken(memberId: string): string {
  return hashAddress(`unsubscribe/${memberId}`);
}

/** The URL never expires, and allows nothing but unsubscribing. Needs the `addressHashKey` secret. */
export function getUnsubscribeUrl(memberId: string): string {
  return `${getFunctionUrl('unsubscribe')}?member=${memberId}&token=${createToken(memberId)}`;
}

export function isValidUnsubscribeToken(memberId: string, token: string): boolean {
  const [expectedBytes, actualBytes] = [Buffer.from(createToken(memberId)), Buffer.from(token)];
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}
