import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

import { WINDOW_DAY_COUNT } from './analytics-window';

export const memberActivitySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  lastActiveAt: z.optional(timestampSchema),
  /** Replaces `lastActiveAt` while the member is deactivated. */
  suspendedLastActiveAt: z.optional(timestampSchema),
});

/** The minimum time between two writes of a member's `lastActiveAt`. firestore.rules repeats it. */
export const ACTIVITY_INTERVAL_MS = millisecondsInHour;

// The window spans 29 whole days before today; one more day allows for a daylight-saving change.
const MIN_WINDOW_DURATION_MS = (WINDOW_DAY_COUNT - 2) * millisecondsInDay;

/** False when the member already counted as recently active. An undefined time is a missing record. */
export function canChangeActiveCount(previousTime: number | undefined, time: number | undefined): boolean {
  if (previousTime === undefined || time === undefined) return true;
  return time - previousTime >= MIN_WINDOW_DURATION_MS;
}
