import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { WINDOW_DAY_COUNT } from './analytics-window';

/** The minimum time between two writes of a member's `lastActiveAt`. firestore.rules repeats it. */
export const ACTIVITY_INTERVAL_MS = millisecondsInHour;

// The window spans 29 whole days before today; one more day allows for a daylight-saving change.
const MIN_WINDOW_DURATION_MS = (WINDOW_DAY_COUNT - 2) * millisecondsInDay;

/** False when the member already counted as recently active. An undefined time is a missing record. */
export function canChangeActiveCount(previousTime: number | undefined, time: number | undefined): boolean {
  if (previousTime === undefined || time === undefined) return true;
  return time - previousTime >= MIN_WINDOW_DURATION_MS;
}
