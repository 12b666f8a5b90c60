import { createNewItem, createNoteContent, type AgendaItem, type Note } from '@/domain/one-on-ones/note';
import { parsePair } from '@/domain/one-on-ones/pair';

/** The item's id derives from `text` unless `overrides` sets it. */
export function createAgendaItem(text: string, overrides: Partial<AgendaItem> = {}): AgendaItem {
  const id = text.replace(/\W/g, '-').slice(0, 40);
  return { ...createNewItem(id, text, 'manager'), ...overrides };
}

/** Creates a note without storing it. */
export function createNote(id: string, meetingDate: string, overrides: Partial<Note> = {}): Note {
  const { id: oneOnOneId, managerId, reportId } = parsePair(id);
  return {
    ...createNoteContent(meetingDate, 'none'),
    id,
    orgId: 'organisation',
    oneOnOneId,
    managerId,
    reportId,
    carriedInIds: [],
    carriedOutIds: [],
    mutationIds: {},
    version: 1,
    updatedAt: 0,
    ...overrides,
  };
}

export function getTexts(items: readonly { text: string }[]): string[] {
  return items.map(({ text }) => text);
}
