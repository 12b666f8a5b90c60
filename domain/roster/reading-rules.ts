import type { Steps } from '@/domain/scheduling/steps';

import type { EmploymentStatus } from './classify-status';
import type { ColumnMapping } from './column-mapping';
import { countStatuses, type StatusValue } from './count-statuses';
import { findDateOrder, type DateOrderFinding } from './find-date-order';
import type { DateOrder } from './parse-date';
import type { RosterRecord } from './roster-file';

/** The distinct statuses and the date order of the mapped columns. */
export interface ValueProfile {
  statusValues: StatusValue[];
  dates: DateOrderFinding;
}

export interface RosterAnswers {
  /** By `StatusValue.key`. An answer also overrides a certain status. */
  statuses: Record<string, EmploymentStatus>;
  dateOrder: DateOrder | null;
}

export interface ReadingRules extends RosterAnswers {
  /** A leaving date before this `YYYY-MM-DD` date is in the past. */
  today: string;
}

export const NO_ANSWERS: RosterAnswers = { statuses: {}, dateOrder: null };

export function* profileValues(
  records: readonly RosterRecord[],
  mapping: ColumnMapping,
): Steps<ValueProfile> {
  return {
    statusValues: yield* countStatuses(records, mapping),
    dates: yield* findDateOrder(records, mapping),
  };
}

export function createReadingRules(
  { statusValues, dates }: ValueProfile,
  answers: RosterAnswers,
  today: string,
): ReadingRules {
  const certainStatuses = statusValues.flatMap(({ key, status }) => (status ? [[key, status] as const] : []));
  return {
    statuses: { ...Object.fromEntries(certainStatuses), ...answers.statuses },
    dateOrder: dates.question ? answers.dateOrder : dates.order,
    today,
  };
}

export function countOpenQuestions({ statusValues, dates }: ValueProfile, answers: RosterAnswers): number {
  const statusCount = statusValues.filter(({ key, status }) => !status && !answers.statuses[key]).length;
  const isDateOrderOpen = dates.question?.options.every(({ order }) => order !== answers.dateOrder);
  return statusCount + (isDateOrderOpen ? 1 : 0);
}
