import type { DirectoryMember } from '@/domain/directory/directory-member';
import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import type { MemberChanges } from '@/domain/members/plan-member-edits';
import { sortManagersFirst } from '@/domain/members/reporting-lines';

import { listLeavers, type Leaver } from './list-leavers';
import type { Roster } from './parse-roster';
import { planImport } from './plan-import';
import type { RosterRow } from './roster';
import {
  createRefusalProblem,
  getProblemEffect,
  sortProblemsByRow,
  type RosterProblem,
} from './roster-problem';

export interface PreviewRow {
  /** Its `managerEmail` is null when the guards refused that manager. */
  row: RosterRow;
  /** For a new member, a provisional id. */
  memberId: string;
  isNew: boolean;
  changes: MemberChanges;
  newManagerName: string | null;
  /** The acting admin would become the manager, which waits for confirmation. */
  isManagerPending: boolean;
}

export interface ImportPreview {
  added: PreviewRow[];
  changed: PreviewRow[];
  unchanged: PreviewRow[];
  /** Members who have left according to the list, and still have access. */
  leavers: Leaver[];
  /** Other leavers, guests, and deactivated or deleted members. */
  skipped: RosterProblem[];
  problems: RosterProblem[];
  /** `added` and `changed`, managers first: in that order no batch meets a missing manager or a loop. */
  pendingRows: PreviewRow[];
  exceedsMemberLimit: boolean;
}

function isChanged({ isNew, changes }: PreviewRow): boolean {
  const { jobTitle, department, startDate, managerId, pendingManagerId } = changes;
  return !isNew && Boolean(jobTitle ?? department ?? startDate ?? managerId ?? pendingManagerId);
}

/** `members` holds every member who is not deleted. */
export function previewImport(
  roster: Roster,
  members: readonly DirectoryMember[],
  actorId: string,
): ImportPreview {
  const { plannedRows, changesById, getManagerId } = planImport(
    roster.rows,
    members,
    (email) => email,
    actorId,
  );
  const namesByEmail = new Map([...roster.rows, ...members].map(({ email, name }) => [email, name]));

  const previewRows = plannedRows
    .filter(({ refusal }) => refusal !== 'deactivated_member')
    .map(({ row, memberId, isNew, refusal, isManagerPending }): PreviewRow => {
      const changes = changesById.get(memberId) ?? {};
      return {
        row: refusal ? { ...row, managerEmail: null } : row,
        memberId,
        isNew,
        changes,
        newManagerName: changes.managerId ? (namesByEmail.get(row.managerEmail) ?? null) : null,
        isManagerPending,
      };
    });
  const added = previewRows.filter(({ isNew }) => isNew);
  const changed = previewRows.filter(isChanged);
  const pendingRowsById = new Map([...added, ...changed].map((row) => [row.memberId, row]));

  const allProblems = sortProblemsByRow([
    ...roster.problems,
    ...plannedRows.flatMap(({ row, refusal }) => (refusal ? createRefusalProblem(row, refusal) : [])),
  ]);

  const leavers = listLeavers(roster, members, getManagerId).filter(({ member }) => member.id !== actorId);
  const leaverRowNumbers = new Set(leavers.map(({ rowNumber }) => rowNumber));

  return {
    leavers,
    added,
    changed,
    unchanged: previewRows.filter((row) => !pendingRowsById.has(row.memberId)),
    skipped: allProblems.filter(
      (problem) => getProblemEffect(problem) === 'skipped' && !leaverRowNumbers.has(problem.rowNumber),
    ),
    problems: allProblems.filter((problem) => getProblemEffect(problem) !== 'skipped'),
    pendingRows: sortManagersFirst([...pendingRowsById.keys()], getManagerId).flatMap(
      (memberId) => pendingRowsById.get(memberId) ?? [],
    ),
    exceedsMemberLimit: added.length > 0 && members.length + added.length > MAX_MEMBER_COUNT,
  };
}
