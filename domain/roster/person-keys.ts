import { cleanAddress, cleanName, splitTrailingNote } from '@/domain/members/clean-values';
import { normaliseText } from '@/domain/text/normalise-text';

import { isAddressLike } from './read-cell';

// The common name of an LDAP distinguished name, in which a backslash escapes a comma.
const COMMON_NAME_PATTERN = /^cn=((?:\\.|[^,\\])+)/i;
const LEADING_ID_PATTERN = /^([a-z]{0,3}\d+) ?[-–:] (.+)$/i;

export function getAddressKey(address: string): string {
  return `address:${cleanAddress(address)}`;
}

/** Spreadsheets drop the leading zeros of a numeric id, group its digits, or append ".0". */
export function getEmployeeIdKey(employeeId: string): string {
  const id = employeeId.toLowerCase().replace(/^'/, '');
  if (!/^\d[\d.,' ]*$/.test(id)) return `id:${id}`;
  return `id:${id
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[.,' ](?=\d{3}\b)/g, '')
    .replace(/^0+/, '')}`;
}

export function getNameKey(name: string): string {
  return `name:${normaliseText(cleanName(name))}`;
}

/** Returns the keys of whoever `reference` may mean: an address, an id, a name, or a name with either. */
export function listReferenceKeys(reference: string): string[] {
  if (isAddressLike(reference)) return [getAddressKey(reference)];

  const commonName = COMMON_NAME_PATTERN.exec(reference)?.[1];
  if (commonName) return [getNameKey(commonName.replace(/\\(.)/g, '$1'))];

  const [, leadingId, name] = LEADING_ID_PATTERN.exec(reference) ?? [];
  if (leadingId && name) return [getEmployeeIdKey(leadingId), getNameKey(name)];

  const { value, note } = splitTrailingNote(reference);
  const keys = [getEmployeeIdKey(value), getNameKey(value)];
  if (!note) return keys;
  return [isAddressLike(note) ? getAddressKey(note) : getEmployeeIdKey(note), ...keys];
}

/** Whether all the words of one name occur in the other, so that a middle name makes no difference. */
export function isSameName(firstName: string, secondName: string): boolean {
  if (firstName === secondName) return true;

  const [firstWords = [], secondWords = []] = [firstName, secondName].map((name) =>
    normaliseText(cleanName(name))
      .split(/[ .-]+/)
      .filter(Boolean),
  );
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}
