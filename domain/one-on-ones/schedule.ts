import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const DURATION_OPTIONS_MINUTES = [15, 30, 45, 60, 90] as const;
export const REMINDER_OPTIONS_MINUTES = [10, 60, 1440] as const;

export const repeatSchema = z.enum(['none', 'weekly', 'fortnightly', 'monthly']);

const meetingTimeSchema = z.object({
  startsAt: timestampSchema,
  /** The zone of the phone that set the time. A repeat keeps its wall-clock time in this zone. */
  timeZone: z.string(),
  durationMinutes: z.literal(DURATION_OPTIONS_MINUTES),
  /** How long before `startsAt` both people are reminded. */
  reminderMinutes: z.nullable(z.literal(REMINDER_OPTIONS_MINUTES)),
});

/** When one meeting takes place. With a `time`, `meetingDate` is the date of `startsAt` in the organisation. */
export const meetingSlotSchema = z.object({
  meetingDate: calendarDateSchema,
  time: z._default(z.nullable(meetingTimeSchema), null),
});

/** A save that changes `repeat` or `seriesId` starts the pair's series from this meeting, or ends it. */
export const scheduleSchema = z.extend(meetingSlotSchema, {
  repeat: repeatSchema,
  seriesId: z._default(z.nullable(z.string().check(z.maxLength(40))), null),
});

export type Repeat = z.infer<typeof repeatSchema>;
export type MeetingTime = z.infer<typeof meetingTimeSchema>;
export type MeetingSlot = z.infer<typeof meetingSlotSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;

export const NO_REPEAT = { repeat: 'none', seriesId: null } as const;

/** Returns the schedule of a single meeting without a time. */
export function createSchedule(meetingDate: string): Schedule {
  return { meetingDate, time: null, ...NO_REPEAT };
}

export function toMeetingSlot({ meetingDate, time }: MeetingSlot): MeetingSlot {
  return { meetingDate, time };
}

export function toSchedule({ meetingDate, time, repeat, seriesId }: Schedule): Schedule {
  return { meetingDate, time, repeat, seriesId };
}

/** Equal for two slots that a calendar shows alike. */
export function getPeriodKey({ meetingDate, time }: MeetingSlot): string {
  return time ? `${time.startsAt}/${time.durationMinutes}` : meetingDate;
}

/** Equal for two slots that are equal in every field. */
export function getSlotKey(slot: MeetingSlot): string {
  return [slot.meetingDate, getPeriodKey(slot), slot.time?.timeZone, slot.time?.reminderMinutes].join('/');
}

export function isSameRepeat(first: Pick<Schedule, 'repeat' | 'seriesId'>, second: Schedule): boolean {
  return first.repeat === second.repeat && first.seriesId === second.seriesId;
}
