import { getExcerpt } from '@/domain/text/get-excerpt';

import type { ImportRefusal, RosterRow } from './roster';

/** What each kind of problem does to its row. */
const PROBLEM_EFFECTS = {
  invalid_value: 'rejected',
  duplicate_address: 'rejected',
  shared_address: 'rejected',
  extra_cells: 'rejected',
  uneven_cells: 'rejected',
  different_name: 'rejected',
  uncertain_status: 'rejected',
  inactive_account: 'skipped',
  guest_account: 'skipped',
  deactivated_member: 'skipped',
  deleted_member: 'skipped',
  unknown_manager: 'manager_ignored',
  ambiguous_manager: 'manager_ignored',
  unavailable_manager: 'manager_ignored',
  reporting_loop: 'manager_ignored',
  unreadable_start_date: 'start_date_ignored',
  deactivation_refused: 'access_kept',
} as const;

/** The problems that the admin can overrule in the preview. */
export const ACCEPTABLE_CODES = ['different_name', 'uneven_cells'] as const;

type ProblemCode = keyof typeof PROBLEM_EFFECTS;

export type AcceptableCode = (typeof ACCEPTABLE_CODES)[number];

export interface RosterProblem {
  rowNumber: number;
  /** The row's name or address; blank when it has neither. */
  name: string;
  code: ProblemCode;
  /** Shown to the admin. */
  message: string;
}

export type ProblemCause = Pick<RosterProblem, 'code' | 'message'>;

export const REFUSAL_MESSAGES: Record<ImportRefusal, string> = {
  deactivated_member: 'Deactivated in Peerlight. An import never reactivates anyone.',
  deleted_member: 'Their data was deleted from Peerlight. To bring them back, invite them on their own.',
  unavailable_manager: 'Their manager is no longer active in Peerlight.',
  reporting_loop: 'Their manager already reports to them, which would make a loop.',
};

export function quoteValue(value: string): string {
  return `“${getExcerpt(value)}”`;
}

export function getProblemEffect({
  code,
}: Pick<RosterProblem, 'code'>): (typeof PROBLEM_EFFECTS)[ProblemCode] {
  return PROBLEM_EFFECTS[code];
}

export function createProblem(
  { rowNumber, name }: Pick<RosterRow, 'rowNumber' | 'name'>,
  cause: ProblemCause,
): RosterProblem {
  return { rowNumber, name: getExcerpt(name), ...cause };
}

export function createRefusalProblem(row: RosterRow, refusal: ImportRefusal): RosterProblem {
  return createProblem(row, { code: refusal, message: REFUSAL_MESSAGES[refusal] });
}

export function sortProblemsByRow(problems: readonly RosterProblem[]): RosterProblem[] {
  return [...problems].sort((first, second) => first.rowNumber - second.rowNumber);
}
