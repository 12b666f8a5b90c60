import * as z from 'zod/mini';

import { createTextSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { getSlotKey, isSameRepeat, scheduleSchema, toSchedule, type Schedule } from './schedule';

export const MAX_AGENDA_ITEM_COUNT = 100;
export const MAX_AGENDA_ITEM_LENGTH = 2000;
export const STALE_CARRY_COUNT = 3;

export const agendaItemTextSchema = createTextSchema({
  label: 'An agenda item',
  maxLength: MAX_AGENDA_ITEM_LENGTH,
  requiredMessage: 'Write your item first.',
});

export const agendaItemSchema = z.object({
  id: z.string().check(z.regex(/^[\w.-]{1,80}$/)),
  text: z.string(),
  done: z.boolean(),
  authorId: z.string(),
  /** The member who last changed `text`. Null stands for the author. */
  editorId: z._default(z.nullable(z.string()), null),
  /** Set on an action item. */
  ownerId: z.nullable(z.string()),
  /** The number of meetings that have passed with this item open. */
  carryCount: z._default(z.int().check(z.nonnegative()), 0),
});

/** The fields that the pair edits. Limits are not checked here, because a draft may exceed them. */
export const noteContentSchema = z.extend(scheduleSchema, {
  /** A skipped meeting keeps its date and its agenda, whose open items carry over. */
  isSkipped: z._default(z.boolean(), false),
  /** A deleted note remains as an empty tombstone, so that a concurrent edit can restore it. */
  isDeleted: z.boolean(),
  agenda: z.array(agendaItemSchema),
});

export const noteSchema = z.extend(noteContentSchema, {
  id: z.string(),
  orgId: z.string(),
  oneOnOneId: z.string(),
  managerId: z.string(),
  reportId: z.string(),
  /** The note's index in the series `seriesId`. */
  occurrenceIndex: z._default(z.nullable(z.number()), null),
  /** The SEQUENCE of the latest calendar invitation to this meeting alone. Null until one is sent. */
  calendarSequence: z._default(z.nullable(z.number()), null),
  /** The ids of the items that were carried over from another note. */
  carriedInIds: z.array(z.string()),
  /** The ids of the items that were copied to another note. */
  carriedOutIds: z.array(z.string()),
  /** The latest applied `mutationId`s of each member, by member id. */
  mutationIds: z.record(z.string(), z.array(z.string())),
  version: z.number(),
  updatedAt: timestampSchema,
});

export type AgendaItem = z.infer<typeof agendaItemSchema>;
export type NoteContent = z.infer<typeof noteContentSchema>;
export type Note = z.infer<typeof noteSchema>;

export function createNoteContent(schedule: Schedule): NoteContent {
  return { ...toSchedule(schedule), isSkipped: false, isDeleted: false, agenda: [] };
}

export function toNoteContent(content: NoteContent): NoteContent {
  const { isSkipped, isDeleted, agenda } = content;
  return { ...toSchedule(content), isSkipped, isDeleted, agenda };
}

export function isCancelled({ isSkipped, isDeleted }: NoteContent): boolean {
  return isSkipped || isDeleted;
}

export function createNewItem(id: string, text: string, authorId: string): AgendaItem {
  return { id, text, done: false, authorId, editorId: null, ownerId: null, carryCount: 0 };
}

export function toAgendaItem(item: AgendaItem): AgendaItem {
  const { id, text, done, authorId, editorId, ownerId, carryCount } = item;
  return { id, text, done, authorId, editorId, ownerId, carryCount };
}

export function isStaleItem({ done, carryCount }: AgendaItem): boolean {
  return !done && carryCount >= STALE_CARRY_COUNT;
}

/** Returns whether one item can replace the other without loss. A ticked action cannot replace an open one. */
export function isDuplicateItem(first: AgendaItem, second: AgendaItem): boolean {
  return (
    first.text.trim() === second.text.trim() &&
    first.ownerId === second.ownerId &&
    (first.ownerId === null || first.done === second.done)
  );
}

export function isBlankItem(item: AgendaItem): boolean {
  return item.text.trim() === '';
}

export function isSameItem(first: AgendaItem, second: AgendaItem): boolean {
  return (
    first.id === second.id &&
    first.text === second.text &&
    first.done === second.done &&
    first.ownerId === second.ownerId
  );
}

export function isSameContent(first: NoteContent, second: NoteContent): boolean {
  return (
    getSlotKey(first) === getSlotKey(second) &&
    isSameRepeat(first, second) &&
    first.isSkipped === second.isSkipped &&
    first.isDeleted === second.isDeleted &&
    first.agenda.length === second.agenda.length &&
    first.agenda.every((item, index) => {
      const otherItem = second.agenda[index];
      return otherItem !== undefined && isSameItem(item, otherItem);
    })
  );
}

/** Returns the unticked items that were not carried over to a later note. */
export function getOpenItems(note: Pick<Note, 'agenda' | 'carriedOutIds'>): AgendaItem[] {
  return note.agenda.filter((item) => !item.done && !note.carriedOutIds.includes(item.id));
}

export function getFinishedActions({ agenda }: Pick<Note, 'agenda'>): AgendaItem[] {
  return agenda.filter(({ done, ownerId }) => done && ownerId !== null);
}

export function listFinishedActionOwnerIds(note: Pick<Note, 'agenda'>): string[] {
  return [...new Set(getFinishedActions(note).flatMap(({ ownerId }) => ownerId ?? []))];
}

export function hasAppliedMutation(note: Note, mutationId: string): boolean {
  return Object.values(note.mutationIds).some((mutationIds) => mutationIds.includes(mutationId));
}

/** Returns the reason code of the first limit that `agenda` exceeds, or null. */
export function findExceededLimit(
  agenda: readonly AgendaItem[],
): 'agenda_too_long' | 'agenda_item_too_long' | null {
  if (agenda.length > MAX_AGENDA_ITEM_COUNT) return 'agenda_too_long';
  return agenda.some(({ text }) => text.length > MAX_AGENDA_ITEM_LENGTH) ? 'agenda_item_too_long' : null;
}
