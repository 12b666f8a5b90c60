import type { ImportRefusal, RosterRow } from './roster';

/** What each kind of problem does to its row. */
const PROBLEM_EFFECTS = {
  invalid_value: 'rejected',
  duplicate_address: 'rejected',
  extra_cells: 'rejected',
  inactive_account: 'skipped',
  guest_account: 'skipped',
  deactivated_member: 'skipped',
  unknown_manager: 'manager_ignored',
  ambiguous_manager: 'manager_ignored',
  unavailable_manager: 'manager_ignored',
  reporting_loop: 'manager_ignored',
} as const;

type ProblemCode = keyof typeof PROBLEM_EFFECTS;

export interface RosterProblem {
  rowNumber: number;
  /** The row's name or address; blank when it has neither. */
  name: string;
  code: ProblemCode;
  /** Shown to the admin. */
  message: string;
}

export type ProblemCause = Pick<RosterProblem, 'code' | 'message'>;

const REFUSAL_MESSAGES: Record<ImportRefusal, string> = {
  deactivated_member: 'Deactivated in Peerlight. An import never reactivates anyone.',
  unavailable_manager: 'Their manager is no longer active in Peerlight.',
  reporting_loop: 'Their manager already reports to them, which would make a loop.',
};

export function getProblemEffect({ code }: ProblemCause): (typeof PROBLEM_EFFECTS)[ProblemCode] {
  return PROBLEM_EFFECTS[code];
}

export function createRefusalProblem({ rowNumber, name }: RosterRow, refusal: ImportRefusal): RosterProblem {
  return { rowNumber, name, code: refusal, message: REFUSAL_MESSAGES[refusal] };
}

export function sortProblemsByRow(problems: readonly RosterProblem[]): RosterProblem[] {
  return [...problems].sort((first, second) => first.rowNumber - second.rowNumber);
}
