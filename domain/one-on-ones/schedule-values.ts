import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getCalendarDate } from '@/domain/dates/calendar-date';

import { getLocalDate } from './format-schedule';
import type { MeetingSlot, MeetingTime, Repeat } from './schedule';

const DEFAULT_DURATION_MINUTES = 30;

/** A schedule as its form holds it, in the device's time zone. */
export interface ScheduleValues extends Pick<MeetingTime, 'durationMinutes' | 'reminderMinutes'> {
  date: string;
  /** `HH:mm`. */
  startTime: string | null;
  repeat: Repeat;
}

export function toScheduleValues(slot: MeetingSlot, repeat: Repeat): ScheduleValues {
  return {
    date: getLocalDate(slot),
    startTime: slot.time && format(slot.time.startsAt, 'HH:mm'),
    durationMinutes: slot.time?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    reminderMinutes: slot.time?.reminderMinutes ?? null,
    repeat,
  };
}

export function parseScheduleValues(
  { date, startTime, durationMinutes, reminderMinutes }: ScheduleValues,
  timeZones: { device: string; organisation: string },
): MeetingSlot {
  if (startTime === null) return { meetingDate: date, time: null };

  const startsAt = parseISO(`${date}T${startTime}`).getTime();
  return {
    meetingDate: getCalendarDate(startsAt, timeZones.organisation),
    time: { startsAt, timeZone: timeZones.device, durationMinutes, reminderMinutes },
  };
}
