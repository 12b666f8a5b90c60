import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import type { MeetingSlot } from '@/domain/one-on-ones/schedule';
import { getWeekOfMonth, LAST_WEEK_OF_MONTH, type SeriesRule } from '@/domain/one-on-ones/series';

/** Returns the date of `slot` in the time zone that its time was set in. */
export function getZonedDate({ meetingDate, time }: MeetingSlot): string {
  return time ? getCalendarDate(time.startsAt, time.timeZone) : meetingDate;
}

/**
 * Resolves a wall-clock time as RFC 5545 does: a repeated or missing one takes the offset before the change.
 * TZDate's choice for a repeated one depends on the time zone of the process.
 */
export function resolveWallClockTime(calendarDate: string, wallClockTime: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${calendarDate}T${wallClockTime}Z`);
  const getOffsetMs = (timestamp: number): number =>
    tzOffset(timeZone, new Date(timestamp)) * millisecondsInMinute;
  const isOffsetInForce = (offsetMs: number): boolean => getOffsetMs(wallClockMs - offsetMs) === offsetMs;

  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay);
  const laterOffsetMs = getOffsetMs(wallClockMs + millisecondsInDay);
  return wallClockMs - ([earlierOffsetMs, laterOffsetMs].find(isOffsetInForce) ?? earlierOffsetMs);
}

function findWeekdayFrom(date: Date, weekday: number): string {
  return addCalendarDays(format(date, 'yyyy-MM-dd'), (weekday - getDay(date) + 7) % 7);
}

/** Returns the date of occurrence `index` in the series' own time zone. */
function getOccurrenceDate(series: SeriesRule, index: number): string {
  const firstDate = getZonedDate(series);
  if (series.repeat !== 'monthly')
    return addCalendarDays(firstDate, index * (series.repeat === 'weekly' ? 7 : 14));

  const weekday = getDay(parseISO(firstDate));
  const week = getWeekOfMonth(firstDate);
  const monthStart = addMonths(startOfMonth(parseISO(firstDate)), index);
  return week === LAST_WEEK_OF_MONTH
    ? addCalendarDays(findWeekdayFrom(addMonths(monthStart, 1), weekday), -7)
    : addCalendarDays(findWeekdayFrom(monthStart, weekday), 7 * (week - 1));
}

/** Returns the slot that the rule gives occurrence `index`, whether or not it was moved. */
export function getOccurrenceSlot(
  series: SeriesRule,
  index: number,
  organisationTimeZone: string,
): MeetingSlot {
  const { time } = series;
  const date = getOccurrenceDate(series, index);
  if (!time) return { meetingDate: date, time };

  const wallClockTime = format(new TZDate(time.startsAt, time.timeZone), 'HH:mm');
  const startsAt = index === 0 ? time.startsAt : resolveWallClockTime(date, wallClockTime, time.timeZone);
  return { meetingDate: getCalendarDate(startsAt, organisationTimeZone), time: { ...time, startsAt } };
}
