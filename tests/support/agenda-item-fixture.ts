import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import { createNewItem, type AgendaItem, type Note } from '@/domain/one-on-ones/note';
import { createSchedule } from '@/domain/one-on-ones/schedule';

/** The item's id derives from `text` unless `overrides` sets it. */
export function createAgendaItem(text: string, overrides: Partial<AgendaItem> = {}): AgendaItem {
  const id = text.replace(/\W/g, '-').slice(0, 40);
  return { ...createNewItem(id, text, 'manager'), ...overrides };
}

/** Creates a note without storing it. */
export function createNote(id: string, meetingDate: string, overrides: Partial<Note> = {}): Note {
  return { ...createEmptyNote(id, 'organisation', createSchedule(meetingDate)), version: 1, ...overrides };
}

export function getTexts(items: readonly { text: string }[]): string[] {
  return items.map(({ text }) => text);
}
