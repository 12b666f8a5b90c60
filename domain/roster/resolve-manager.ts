import { normaliseText } from '@/domain/text/normalise-text';

import type { RosterEntry } from './read-roster-entry';
import type { ProblemCause } from './roster-problem';

export interface ExistingPerson {
  email: string | null;
  name: string;
}

type ManagerResolution = { managerEmail: string } | { problem: ProblemCause };

/** Treats "Lee, Sam" as "Sam Lee", and a typographic apostrophe as a plain one. */
function getNameKey(name: string): string {
  return `name:${normaliseText(name.replace(/^([^,]+),([^,]+)$/, '$2 $1').replaceAll('’', "'"))}`;
}

/** Spreadsheets drop the leading zeros of a numeric id, or append ".0". */
function getEmployeeIdKey(employeeId: string): string {
  return `id:${employeeId.toLowerCase().replace(/^0*(\d+)(?:[.,]0{1,2})?$/, '$1')}`;
}

function getAddressKey(email: string): string {
  return `address:${email.toLowerCase()}`;
}

// Excluded rows are indexed too, so that a reference to one never resolves to a namesake.
function indexAddresses(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
): Map<string, Set<string>> {
  const addressesByKey = new Map<string, Set<string>>();
  function addAddress(key: string, email: string): void {
    addressesByKey.set(key, (addressesByKey.get(key) ?? new Set<string>()).add(email));
  }

  for (const { email, name } of [...entries.map(({ row }) => row), ...members]) {
    if (email === null) continue;
    addAddress(getAddressKey(email), email);
    addAddress(getNameKey(name), email);
  }
  for (const { row, employeeId } of entries) {
    if (employeeId) addAddress(getEmployeeIdKey(employeeId), row.email);
  }
  return addressesByKey;
}

/** Returns a function that resolves an address, an employee id or a name among the rows and the members. */
export function createManagerResolver(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
): (reference: string) => ManagerResolution {
  const addressesByKey = indexAddresses(entries, members);
  const usableAddresses = new Set([
    ...entries.filter(({ exclusion }) => !exclusion).map(({ row }) => row.email),
    ...members.map(({ email }) => email),
  ]);

  return (reference) => {
    const addresses =
      addressesByKey.get(getAddressKey(reference)) ??
      addressesByKey.get(getEmployeeIdKey(reference)) ??
      addressesByKey.get(getNameKey(reference));
    const [managerEmail] = addresses ?? [];

    if (addresses === undefined || managerEmail === undefined) {
      const message = `We can’t find their manager, “${reference}”, in your list or your organisation.`;
      return { problem: { code: 'unknown_manager', message } };
    }
    if (addresses.size > 1) {
      const message = `Their manager, “${reference}”, could be ${addresses.size} different people. Use an e-mail address instead.`;
      return { problem: { code: 'ambiguous_manager', message } };
    }
    if (!usableAddresses.has(managerEmail)) {
      const message = `Their manager, “${reference}”, isn’t being imported.`;
      return { problem: { code: 'unavailable_manager', message } };
    }
    return { managerEmail };
  };
}
