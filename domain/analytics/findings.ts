import { countCalendarDays } from '@/domain/dates/calendar-date';

import {
  EVENT_KINDS,
  sumWeeks,
  type Analytics,
  type CycleCompletion,
  type DepartmentFigures,
  type EventKind,
} from './analytics';
import { calculatePercentage } from './calculate-percentage';
import { rankDepartments } from './rank-departments';

const DUE_SOON_DAY_COUNT = 7;
/** In a smaller group, one member changes a percentage too much for it to be significant. */
const MIN_MEMBER_COUNT = 5;
const MIN_PREVIOUS_EVENT_COUNT = 10;
const MIN_DECLINE_PERCENTAGE = 30;
const EXPECTED_PERCENTAGES = { meetings: 60, activity: 70, recognition: 30 };
const SHARE_MEASURES = ['meetings', 'activity', 'recognition'] as const;

export type ShareMeasure = (typeof SHARE_MEASURES)[number];

/** `department` is null for the whole scope. `otherCount` further departments are also low. */
export type Finding =
  | { kind: 'reviews_due'; id: string; cycle: CycleCompletion }
  | { kind: 'decline'; id: EventKind; percentage: number }
  | {
      kind: 'low_share';
      id: ShareMeasure;
      percentage: number;
      department: string | null;
      otherCount: number;
    };

function listDueCycles({ cycles, window }: Analytics): Finding[] {
  return cycles
    .filter(({ status, submittedCount, totalCount }) => status === 'open' && submittedCount < totalCount)
    .filter(({ dueDate }) => countCalendarDays(window.endDate, dueDate) <= DUE_SOON_DAY_COUNT)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
    .map((cycle) => ({ kind: 'reviews_due', id: cycle.id, cycle }));
}

function findLowActivity({
  activity: { recentlyActiveCount, activeMemberCount },
}: Analytics): Finding | null {
  const percentage = calculatePercentage(recentlyActiveCount, activeMemberCount) ?? 0;
  if (activeMemberCount < MIN_MEMBER_COUNT || percentage >= EXPECTED_PERCENTAGES.activity) return null;
  return { kind: 'low_share', id: 'activity', percentage, department: null, otherCount: 0 };
}

function findLowDepartment(departments: readonly DepartmentFigures[], measure: ShareMeasure): Finding | null {
  const [lowest, ...others] = rankDepartments(departments, measure).flatMap(
    ({ name, activeMemberCount, percentage }) =>
      name !== null &&
      activeMemberCount >= MIN_MEMBER_COUNT &&
      percentage !== null &&
      percentage < EXPECTED_PERCENTAGES[measure]
        ? [{ department: name, percentage }]
        : [],
  );
  return lowest ? { kind: 'low_share', id: measure, ...lowest, otherCount: others.length } : null;
}

function findDecline({ weeks, previousCounts }: Analytics, kind: EventKind): Finding | null {
  const previousCount = previousCounts[kind].received;
  const declineCount = previousCount - sumWeeks(weeks, kind, 'received');
  const percentage = calculatePercentage(declineCount, previousCount) ?? 0;
  if (previousCount < MIN_PREVIOUS_EVENT_COUNT || percentage < MIN_DECLINE_PERCENTAGE) return null;
  return { kind: 'decline', id: kind, percentage };
}

/** Returns what needs attention: deadlines, then low shares, then declines. A team has no `departments`. */
export function listFindings(analytics: Analytics, departments: readonly DepartmentFigures[]): Finding[] {
  const lowActivity = findLowActivity(analytics);
  return [
    ...listDueCycles(analytics),
    ...SHARE_MEASURES.map((measure) =>
      measure === 'activity' && lowActivity ? lowActivity : findLowDepartment(departments, measure),
    ),
    ...EVENT_KINDS.map((kind) => findDecline(analytics, kind)),
  ].filter((finding) => finding !== null);
}
