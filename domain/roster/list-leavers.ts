import type { DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { sortManagersFirst, type ManagerIdLookup } from '@/domain/members/reporting-lines';

import type { Roster } from './parse-roster';

export interface Leaver {
  member: DirectoryMember;
  rowNumber: number;
  /** What the list says, such as "Left on 31 March 2025." */
  reason: string;
  /** The members who still report to them after the import. */
  reportIds: string[];
  /** Takes over the reports. The suggestion is the nearest manager above who stays. */
  successorId: string | null;
}

/**
 * Returns the invited and active members whom the list marks as having left. Each precedes their managers,
 * so deactivating them in order moves no leaver. A member who is absent from the list is never a leaver.
 */
export function listLeavers(
  { leaverRows, problems }: Roster,
  members: readonly DirectoryMember[],
  getManagerId: ManagerIdLookup,
): Leaver[] {
  const rowNumbersByEmail = new Map<string | null, number>(
    leaverRows.map((row) => [row.email, row.rowNumber]),
  );
  const reasonsByRowNumber = new Map(problems.map(({ rowNumber, message }) => [rowNumber, message]));
  const availableMembers = members.filter(isAvailableMember);
  const availableIds = new Set(availableMembers.map(({ id }) => id));

  const leaversById = new Map<string, Leaver>();
  for (const member of availableMembers) {
    const rowNumber = rowNumbersByEmail.get(member.email);
    if (rowNumber === undefined) continue;
    const reason = reasonsByRowNumber.get(rowNumber) ?? '';
    leaversById.set(member.id, { member, rowNumber, reason, reportIds: [], successorId: null });
  }
  for (const { id } of availableMembers) leaversById.get(getManagerId(id) ?? '')?.reportIds.push(id);

  const leavers = sortManagersFirst([...leaversById.keys()], getManagerId).flatMap(
    (id) => leaversById.get(id) ?? [],
  );
  for (const leaver of leavers) {
    const managerId = getManagerId(leaver.member.id) ?? '';
    const leavingManager = leaversById.get(managerId);
    if (leavingManager) leaver.successorId = leavingManager.successorId;
    else if (availableIds.has(managerId)) leaver.successorId = managerId;
  }
  return leavers.reverse();
}
