import type { ReasonCode } from '@/domain/errors/reason-messages';

import { sortByMeetingDate, toMeeting, type Meeting } from './meeting';
import type { AgendaItem, Note } from './note';
import type { NoteDraft } from './note-draft';
import { toDraftMeeting } from './pair-overview';

export interface NoteListEntry extends Meeting {
  id: string;
  isDeleted: boolean;
  /** Null when the device has only the pair's summary of the note. */
  agenda: readonly AgendaItem[] | null;
  isUnsent: boolean;
  refusal: ReasonCode | null;
}

const SERVER_ENTRY_FIELDS = { isDeleted: false, agenda: null, isUnsent: false, refusal: null };

/** Lists one pair's notes by date. A draft overrides its note, and a note overrides its summary. */
export function createNoteList(
  meetings: readonly Meeting[],
  notes: readonly Note[],
  drafts: readonly NoteDraft[],
): NoteListEntry[] {
  const entries = [
    ...meetings.map((meeting) => ({ ...meeting, ...SERVER_ENTRY_FIELDS })),
    ...notes.map((note) => ({
      ...toMeeting(note),
      ...SERVER_ENTRY_FIELDS,
      isDeleted: note.isDeleted,
      agenda: note.agenda,
    })),
    ...drafts.map((draft) => ({
      ...toDraftMeeting(draft),
      isDeleted: draft.content.isDeleted,
      agenda: draft.content.agenda,
      isUnsent: true,
      refusal: draft.refusal,
    })),
  ];
  const entriesById = new Map(entries.map((entry) => [entry.noteId, { ...entry, id: entry.noteId }]));
  return sortByMeetingDate([...entriesById.values()]);
}
