import { deriveNameFromAddress } from '@/domain/members/derive-name';

import { isSameName } from './person-keys';
import type { RosterEntry } from './read-roster-entry';
import { quoteValue, REFUSAL_MESSAGES, type AcceptableCode, type ProblemCause } from './roster-problem';

export interface ExistingPerson {
  email: string | null;
  name: string;
  department?: string | null;
}

export interface IdentityOptions {
  /** Rows with these problems are imported nonetheless. */
  acceptedCodes?: readonly AcceptableCode[];
  /** The addresses of people whose data this organisation has deleted. */
  deletedAddresses?: ReadonlySet<string>;
}

function excludeEntry(entry: RosterEntry, exclusion: ProblemCause | null): RosterEntry {
  return exclusion ? { ...entry, exclusion } : entry;
}

/** Keeps the first of duplicate rows. Excludes both rows when two names share an address. */
function excludeRepeatedAddresses(entries: readonly RosterEntry[]): RosterEntry[] {
  const firstEntries = new Map<string, RosterEntry>();
  const conflictingEntries = new Map<string, RosterEntry>();
  for (const entry of entries.filter(({ exclusion }) => !exclusion)) {
    const first = firstEntries.get(entry.row.email);
    if (!first) firstEntries.set(entry.row.email, entry);
    else if (first.hasName && entry.hasName && !isSameName(first.row.name, entry.row.name)) {
      conflictingEntries.set(entry.row.email, entry);
    }
  }

  return entries.map((entry) => {
    const { email } = entry.row;
    const first = firstEntries.get(email);
    const conflictingEntry = conflictingEntries.get(email);
    if (entry.exclusion || !first) return entry;
    if (conflictingEntry) {
      const { name, rowNumber } = (entry === first ? conflictingEntry : first).row;
      const message = `${name}, in row ${rowNumber}, also has the address ${email}. Give each person their own.`;
      return excludeEntry(entry, { code: 'shared_address', message });
    }
    const message = `${email} is already in row ${first.row.rowNumber}.`;
    return entry === first ? entry : excludeEntry(entry, { code: 'duplicate_address', message });
  });
}

function findDifferentName(
  { row, hasName }: RosterEntry,
  member: ExistingPerson | undefined,
): ProblemCause | null {
  if (!member || !hasName || isSameName(row.name, member.name)) return null;
  // A name that was derived from the address does not identify the member.
  if (member.name === deriveNameFromAddress(row.email)) return null;
  return {
    code: 'different_name',
    message: `In Peerlight, ${row.email} belongs to ${quoteValue(member.name)}.`,
  };
}

/** Excludes each entry whose values may belong to someone else, or to a person who was deleted. */
export function checkIdentities(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
  { acceptedCodes = [], deletedAddresses }: IdentityOptions,
): RosterEntry[] {
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const evenEntries = acceptedCodes.includes('uneven_cells')
    ? entries
    : entries.map((entry) =>
        entry.exclusion?.code === 'extra_cells' ? entry : excludeEntry(entry, entry.unevenCells),
      );
  const distinctEntries = excludeRepeatedAddresses(evenEntries);

  return distinctEntries.map((entry) => {
    const member = membersByEmail.get(entry.row.email);
    if (!entry.exclusion && !member && deletedAddresses?.has(entry.row.email)) {
      return excludeEntry(entry, { code: 'deleted_member', message: REFUSAL_MESSAGES.deleted_member });
    }
    // A leaver's row can deactivate the member, so its name must match too.
    const affectsMember = !entry.exclusion || entry.exclusion.code === 'inactive_account';
    const checksName = affectsMember && !acceptedCodes.includes('different_name');
    return checksName ? excludeEntry(entry, findDifferentName(entry, member)) : entry;
  });
}
