import * as z from 'zod/mini';

import { reasonCodeSchema } from '@/domain/errors/reason-messages';

import { mergeAgendaItems, mergeValues } from './merge-agenda-items';
import {
  agendaItemSchema,
  hasAppliedMutation,
  isSameContent,
  isSameItem,
  noteContentSchema,
  noteSchema,
  toNoteContent,
  type AgendaItem,
  type Note,
  type NoteContent,
} from './note';
import { getSlotKey, toMeetingSlot } from './schedule';

/** A device's unsent changes to one note. This is a stored format. */
export const noteDraftSchema = z.object({
  noteId: z.string(),
  /** The server version that `content` derives from. Null for a note that this device has created. */
  base: z.nullable(noteSchema),
  content: noteContentSchema,
  /** A save whose outcome is unknown. It is resent unchanged, so that a late arrival cannot differ from it. */
  inFlight: z.nullable(z.object({ mutationId: z.string(), content: noteContentSchema })),
  /** The items that this device changed or deleted before it learnt that they had left the note, as they left it. */
  withdrawnItems: z._default(z.array(agendaItemSchema), []),
  /** Why the last attempt to send `content` was refused. */
  refusal: z.nullable(reasonCodeSchema),
});

export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function createNoteDraft(noteId: string, base: Note | null, content: NoteContent): NoteDraft {
  return { noteId, base, content: toNoteContent(content), inFlight: null, withdrawnItems: [], refusal: null };
}

/** Without a common `base`, the schedule of `remote` and both agendas are kept. */
export function mergeNoteContent(
  base: NoteContent | null,
  local: NoteContent,
  remote: NoteContent,
): NoteContent {
  const ancestor = base ?? { ...local, isDeleted: false, agenda: [] };
  const agenda = mergeAgendaItems(ancestor.agenda, local.agenda, remote.agenda);
  // The date and the time merge as one value, because each depends on the other.
  const slotKey = mergeValues(getSlotKey(ancestor), getSlotKey(local), getSlotKey(remote));
  return {
    ...toMeetingSlot(slotKey === getSlotKey(remote) ? remote : local),
    repeat: mergeValues(ancestor.repeat, local.repeat, remote.repeat),
    seriesId: mergeValues(ancestor.seriesId, local.seriesId, remote.seriesId),
    isSkipped: mergeValues(ancestor.isSkipped, local.isSkipped, remote.isSkipped),
    isDeleted: agenda.length === 0 && mergeValues(ancestor.isDeleted, local.isDeleted, remote.isDeleted),
    agenda,
  };
}

/** Leaves out a late edit of an item that `note` still holds, because the server applies that to the copy itself. */
function listWithdrawnItems(
  { base, content }: NoteDraft,
  ancestor: NoteContent | null,
  note: Note,
): AgendaItem[] {
  return (ancestor?.agenda ?? []).filter((item) => {
    const localItem = content.agenda.find(({ id }) => id === item.id);
    if (localItem && isSameItem(localItem, item)) return false;

    const hasMoved = !note.agenda.some(({ id }) => id === item.id);
    const isNewlyCarried = note.carriedOutIds.includes(item.id) && !base?.carriedOutIds.includes(item.id);
    return hasMoved || (isNewlyCarried && !localItem);
  });
}

/** Makes `note` the draft's base. An in-flight save is either part of `note`, or can no longer apply. */
export function rebaseNoteDraft(draft: NoteDraft, note: Note): NoteDraft {
  const { base, content, inFlight } = draft;
  const isApplied = inFlight !== null && hasAppliedMutation(note, inFlight.mutationId);
  const ancestor = isApplied ? inFlight.content : base;
  return {
    ...draft,
    base: note,
    content: mergeNoteContent(ancestor, content, note),
    inFlight: null,
    withdrawnItems: [
      ...(isApplied ? [] : draft.withdrawnItems),
      ...listWithdrawnItems(draft, ancestor, note),
    ],
  };
}

export function hasServerVersion({ base }: NoteDraft): boolean {
  return base !== null && base.version > 0;
}

export function hasUnsentChanges({ base, content, inFlight, withdrawnItems }: NoteDraft): boolean {
  return base === null || inFlight !== null || withdrawnItems.length > 0 || !isSameContent(base, content);
}
