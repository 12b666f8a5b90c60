import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import ical, { type VEvent } from 'node-ical';

import type { MeetingSlot } from '@/domain/one-on-ones/schedule';

interface StoredEvent {
  sequence: number;
  /** Null once it is cancelled. */
  event: VEvent | null;
  /** The later messages about single occurrences, by the occurrence's original start. */
  overrides: Map<number, VEvent | null>;
}

/** Returns `slot` in the form that `listCalendarEntries` uses. */
export function toCalendarEntry({ meetingDate, time }: MeetingSlot): string {
  return time ? `${new Date(time.startsAt).toISOString()}/${time.durationMinutes}` : meetingDate;
}

function formatEntry({ start, end }: { start: Date; end?: Date }, isFullDay: boolean): string {
  return isFullDay
    ? format(start, 'yyyy-MM-dd')
    : `${start.toISOString()}/${(Number(end) - Number(start)) / 60_000}`;
}

export function parseInvitation(content: string) {
  const components = ical.sync.parseICS(content);
  const event = Object.values(components).find((component) => component?.type === 'VEVENT') as VEvent;
  return { method: components.vcalendar?.method, event };
}

function expandEvent({ event, overrides }: StoredEvent, startTime: number): string[] {
  if (!event) return [];
  const remainingInstances = ical
    .expandRecurringEvent(event, { from: addMonths(startTime, -1), to: addMonths(startTime, 12) })
    .filter(
      (instance) =>
        !overrides.has(Number(instance.isOverride ? instance.event.recurrenceid : instance.start)),
    );
  return [
    ...remainingInstances.map((instance) => formatEntry(instance, instance.isFullDay)),
    ...[...overrides.values()].flatMap((override) =>
      override ? formatEntry(override, override.datetype === 'date') : [],
    ),
  ];
}

/**
 * Applies iTIP messages in order, as a calendar does, and returns its entries around the year from
 * `startTime`. It ignores a message whose SEQUENCE is not above its event's.
 * The parser, node-ical, shares no code with the library that wrote them.
 */
export function listCalendarEntries(contents: readonly string[], startTime = Date.now()): string[] {
  const eventsByUid = new Map<string, StoredEvent>();
  for (const { method, event } of contents.map(parseInvitation)) {
    const storedEvent = eventsByUid.get(event.uid);
    const sequence = Number(event.sequence);
    const keptEvent = method === 'CANCEL' ? null : event;
    if (storedEvent && sequence <= storedEvent.sequence) continue;

    if (!event.recurrenceid) eventsByUid.set(event.uid, { sequence, event: keptEvent, overrides: new Map() });
    else if (storedEvent) storedEvent.overrides.set(Number(event.recurrenceid), keptEvent);
    else throw new Error(`The message about an occurrence of ${event.uid} precedes its series`);
  }
  return [...eventsByUid.values()].flatMap((storedEvent) => expandEvent(storedEvent, startTime)).sort();
}
