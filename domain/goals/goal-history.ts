import { countCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';

import type { CheckIn } from './check-in';
import type { Goal, GoalStatus } from './goal';
import { calculateGoalProgress } from './progress';

/** Both coordinates run from 0 to 1. */
interface HistoryPoint {
  id: string;
  x: number;
  y: number;
  status: GoalStatus;
}

export interface GoalHistory {
  startDate: string;
  /** Oldest first. */
  points: HistoryPoint[];
  /** Today, or the day on which the goal ended. */
  currentX: number;
  /** Less than 1 once the due date has passed. */
  dueX: number;
  /** The elapsed percentage of the time until the due date, as an integer. */
  elapsedPercentage: number;
  progress: number | null;
}

/** Where a goal without key results plots each status. */
const STATUS_HEIGHTS: Record<GoalStatus, number> = { off_track: 0, at_risk: 0.5, on_track: 1 };

/** `checkIns` is newest first. */
export function createGoalHistory(
  goal: Goal,
  checkIns: readonly CheckIn[],
  today: string,
  timeZone: string,
): GoalHistory {
  const getDate = (timestamp: number): string => getCalendarDate(timestamp, timeZone);
  // A goal that was created offline has check-ins from before its `createdAt`.
  const startDate = getDate(Math.min(goal.createdAt, checkIns.at(-1)?.checkedInAt ?? Infinity));
  const getDay = (date: string): number => Math.max(0, countCalendarDays(startDate, date));
  const currentDay = getDay(goal.endedAt === null ? today : getDate(goal.endedAt));
  const dueDay = getDay(goal.dueDate);
  const lastDay = Math.max(dueDay, currentDay, 1);
  const progress = calculateGoalProgress(goal.keyResults);

  const points = checkIns.map((checkIn) => ({
    id: checkIn.id,
    x: Math.min(getDay(getDate(checkIn.checkedInAt)), currentDay) / lastDay,
    y: progress === null ? STATUS_HEIGHTS[checkIn.status] : (checkIn.progress ?? 0) / 100,
    status: checkIn.status,
  }));
  return {
    startDate,
    points: points.reverse(),
    currentX: currentDay / lastDay,
    dueX: dueDay / lastDay,
    elapsedPercentage: currentDay >= dueDay ? 100 : Math.floor((currentDay * 100) / dueDay),
    progress,
  };
}
