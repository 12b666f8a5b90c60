import { randomBytes } from 'node:crypto';

/** Returns an alphanumeric id of the same length as the app's client ids. */
export function createUniqueId(): string {
  return randomBytes(11).toString('hex').slice(0, 21);
}

export function createUniqueAddress(): string {
  return `person-${createUniqueId()}@example.test`;
}
