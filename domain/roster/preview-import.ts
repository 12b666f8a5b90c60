import type { DirectoryMember } from '@/domain/directory/directory-member';
import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import type { MemberChanges } from '@/domain/members/plan-member-edits';
import { sortManagersFirst } from '@/domain/members/reporting-lines';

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
}

export interface ImportPreview {
  added: PreviewRow[];
  changed: PreviewRow[];
  unchanged: PreviewRow[];
  /** Inactive, guest and deactivated accounts. */
  skipped: RosterProblem[];
  problems: RosterProblem[];
  /** `added` and `changed`, managers first: in that order no batch meets a missing manager or a loop. */
  pendingRows: PreviewRow[];
  exceedsMemberLimit: boolean;
}

function isChanged({ isNew, changes: { jobTitle, department, managerId } }: PreviewRow): boolean {
  return !isNew && Boolean(jobTitle ?? department ?? managerId);
}

/** `members` holds every member who is not deleted. */
export function previewImport(roster: Roster, members: readonly DirectoryMember[]): ImportPreview {
  const { plannedRows, changesById, getManagerId } = planImport(roster.rows, members, (email) => email);
  const namesByEmail = new Map([...roster.rows, ...members].map(({ email, name }) => [email, name]));

  const previewRows = plannedRows
    .filter(({ refusal }) => refusal !== 'deactivated_member')
    .map(({ row, memberId, isNew, refusal }): PreviewRow => {
      const changes = changesById.get(memberId) ?? {};
      return {
        row: refusal ? { ...row, managerEmail: null } : row,
        memberId,
        isNew,
        changes,
        newManagerName: changes.managerId ? (namesByEmail.get(row.managerEmail) ?? null) : null,
      };
    });
  const added = previewRows.filter(({ isNew }) => isNew);
  const changed = previewRows.filter(isChanged);
  const pendingRowsById = new Map([...added, ...changed].map((row) => [row.memberId, row]));

  const allProblems = sortProblemsByRow([
    ...roster.problems,
    ...plannedRows.flatMap(({ row, refusal }) => (refusal ? createRefusalProblem(row, refusal) : [])),
  ]);

  return {
    added,
    changed,
    unchanged: previewRows.filter((row) => !pendingRowsById.has(row.memberId)),
    skipped: allProblems.filter((problem) => getProblemEffect(problem) === 'skipped'),
    problems: allProblems.filter((problem) => getProblemEffect(problem) !== 'skipped'),
    pendingRows: sortManagersFirst([...pendingRowsById.keys()], getManagerId).flatMap(
      (memberId) => pendingRowsById.get(memberId) ?? [],
    ),
    exceedsMemberLimit: added.length > 0 && members.length + added.length > MAX_MEMBER_COUNT,
  };
}
