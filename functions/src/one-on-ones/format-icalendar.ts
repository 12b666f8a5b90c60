import { TZDate } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ICAL from 'ical.js';
import { createHash } from 'node:crypto';
import { tzlib_get_ical_block as getTimeZoneBlock } from 'timezones-ical-library';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import type { MeetingSlot } from '@/domain/one-on-ones/schedule';
import { getWeekOfMonth, type Series } from '@/domain/one-on-ones/series';

import type { CalendarUpdate } from './calendar-updates';
import { getOccurrenceSlot, getZonedDate } from './occurrences';

export interface CalendarEventDetails {
  summary: string;
  url: string;
  organizerAddress: string;
  attendeeAddress: string;
  now: number;
}

/** jCal (RFC 7265): name, parameters, value type and value. */
type Property = [string, Record<string, string>, string, unknown];
type Component = [string, Property[], Component[]];

/** The event's UID. A note's id names both members, so it is hashed. */
export function getEventUid(update: CalendarUpdate): string {
  const id = update.subject === 'meeting' ? update.noteId : update.series.id;
  return `peerlight-${createHash('sha256').update(id).digest('hex').slice(0, 32)}`;
}

function createUtcProperty(name: string, timestamp: number): Property {
  return [name, {}, 'date-time', format(new TZDate(timestamp, 'UTC'), "yyyy-MM-dd'T'HH:mm:ss'Z'")];
}

/** Returns the VTIMEZONE of `timeZone`. For an alias, its TZID is the name of the zone that it links to. */
function readTimeZone(timeZone: string): { tzid: string; component: Component } {
  const [block, tzidParameter] = getTimeZoneBlock(timeZone);
  if (!block || !tzidParameter) throw new Error(`No VTIMEZONE is available for time zone ${timeZone}`);
  return { tzid: tzidParameter.replace('TZID=', ''), component: ICAL.parse(block) };
}

/** Identifies occurrence `index` by the wall-clock time that the RRULE gives it. */
function createOccurrenceProperty(name: string, series: Series, index: number): Property {
  if (!series.time) return [name, {}, 'date', getOccurrenceSlot(series, index, 'UTC').meetingDate];

  const { startsAt, timeZone } = series.time;
  const date = getZonedDate(getOccurrenceSlot(series, index, timeZone));
  const wallClockTime = format(new TZDate(startsAt, timeZone), 'HH:mm:ss');
  return [name, { tzid: readTimeZone(timeZone).tzid }, 'date-time', `${date}T${wallClockTime}`];
}

function createPeriodProperties({ meetingDate, time }: MeetingSlot): Property[] {
  if (!time) {
    return [
      ['dtstart', {}, 'date', meetingDate],
      ['dtend', {}, 'date', addCalendarDays(meetingDate, 1)],
      // A meeting without a time must not block the whole day.
      ['transp', {}, 'text', 'TRANSPARENT'],
    ];
  }
  return [
    createUtcProperty('dtstart', time.startsAt),
    createUtcProperty('dtend', time.startsAt + time.durationMinutes * millisecondsInMinute),
  ];
}

function createRuleProperty(series: Series, occurrenceCount: number | null): Property {
  const firstDate = getZonedDate(series);
  const weekday = format(parseISO(firstDate), 'EEEEEE').toUpperCase();
  const rule =
    series.repeat === 'monthly'
      ? { freq: 'MONTHLY', byday: `${getWeekOfMonth(firstDate)}${weekday}` }
      : { freq: 'WEEKLY', interval: series.repeat === 'weekly' ? 1 : 2, byday: weekday };
  return ['rrule', {}, 'recur', occurrenceCount === null ? rule : { ...rule, count: occurrenceCount }];
}

function listOccurrenceProperties(series: Series, index: number, slot: MeetingSlot): Property[] {
  return [createOccurrenceProperty('recurrence-id', series, index), ...createPeriodProperties(slot)];
}

/** Returns the properties of the recurring event, followed by those of each moved occurrence. */
function listSeriesEvents(series: Series, occurrenceCount: number | null): Property[][] {
  const exceptions = series.exceptions.filter(({ index }) => index < (occurrenceCount ?? Infinity));
  const period: Property[] = series.time
    ? [
        createOccurrenceProperty('dtstart', series, 0),
        ['duration', {}, 'duration', `PT${series.time.durationMinutes}M`],
      ]
    : createPeriodProperties(series);
  const excludedDates = exceptions.flatMap(({ index, slot }) =>
    slot ? [] : [createOccurrenceProperty('exdate', series, index)],
  );
  return [
    [...period, createRuleProperty(series, occurrenceCount), ...excludedDates],
    ...exceptions.flatMap(({ index, slot }) => (slot ? [listOccurrenceProperties(series, index, slot)] : [])),
  ];
}

function listEvents(update: CalendarUpdate): Property[][] {
  switch (update.subject) {
    case 'meeting':
      return [createPeriodProperties(update.slot)];
    case 'occurrence':
      return [listOccurrenceProperties(update.series, update.index, update.slot)];
    case 'series': {
      const events = listSeriesEvents(update.series, update.occurrenceCount);
      // A CANCEL without a RECURRENCE-ID covers every occurrence.
      return update.method === 'CANCEL' ? events.slice(0, 1) : events;
    }
  }
}

/** Returns `update` as an iCalendar object (RFC 5545). The organiser is the server, which takes no replies. */
export function formatIcalendar(update: CalendarUpdate, details: CalendarEventDetails): string {
  const { summary, url, organizerAddress, attendeeAddress, now } = details;
  const sharedProperties: Property[] = [
    ['uid', {}, 'text', getEventUid(update)],
    ['sequence', {}, 'integer', update.sequence],
    createUtcProperty('dtstamp', now),
    ['status', {}, 'text', update.method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED'],
    ['summary', {}, 'text', summary],
    ['description', {}, 'text', `The agenda is in Peerlight. Move or cancel this 1:1 there.\n${url}`],
    ['organizer', { cn: 'Peerlight' }, 'cal-address', `mailto:${organizerAddress}`],
    ['attendee', { role: 'REQ-PARTICIPANT', rsvp: 'FALSE' }, 'cal-address', `mailto:${attendeeAddress}`],
  ];
  const timeZone = update.subject === 'meeting' ? undefined : update.series.time?.timeZone;
  const calendar: Component = [
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Peerlight//1:1s//EN'],
      ['method', {}, 'text', update.method],
    ],
    [
      ...(timeZone ? [readTimeZone(timeZone).component] : []),
      ...listEvents(update).map((properties): Component => [
        'vevent',
        [...sharedProperties, ...properties],
        [],
      ]),
    ],
  ];
  return ICAL.stringify(calendar);
}
