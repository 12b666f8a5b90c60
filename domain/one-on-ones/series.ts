import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

import { meetingSlotSchema, type Schedule } from './schedule';

/** A series keeps a note for this many of its upcoming dates. */
export const UPCOMING_OCCURRENCE_COUNT = 4;
export const LAST_WEEK_OF_MONTH = -1;

/** A pair's repeat. Its slot is that of occurrence 0, from which all the others are calculated. */
export const seriesSchema = z.extend(meetingSlotSchema, {
  id: z.string(),
  repeat: z.enum(['weekly', 'fortnightly', 'monthly']),
  /** The index of the first occurrence that has not been created or skipped. */
  nextIndex: z.number(),
  /** The latest occurrences that were moved to `slot`, or cancelled. */
  exceptions: z.array(z.object({ index: z.number(), slot: z.nullable(meetingSlotSchema) })),
  /** The SEQUENCE of the latest calendar invitation. Null until one is sent. */
  calendarSequence: z.nullable(z.number()),
});

export type Series = z.infer<typeof seriesSchema>;
export type SeriesRule = Pick<Series, 'id' | 'repeat' | 'meetingDate' | 'time'>;

export function isInSeries({ seriesId }: Pick<Schedule, 'seriesId'>, series: SeriesRule | null): boolean {
  return series !== null && seriesId === series.id;
}

/** Returns 1 to 4 for the first to the fourth such weekday of the month, and LAST_WEEK_OF_MONTH for a fifth. */
export function getWeekOfMonth(calendarDate: string): number {
  const week = Math.ceil(getDate(parseISO(calendarDate)) / 7);
  return week === 5 ? LAST_WEEK_OF_MONTH : week;
}
