import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { isValidTimeZone } from '@/domain/organisations/time-zones';
import { idSchema } from '@/domain/validation/field-schemas';

import {
  agendaItemSchema,
  findExceededLimit,
  MAX_AGENDA_ITEM_COUNT,
  noteContentSchema,
  noteSchema,
  type NoteContent,
} from './note';

// In every time zone, an instant is less than two days from the UTC midnight of its date.
function isValidTime({ meetingDate, time }: NoteContent): boolean {
  if (!time) return true;
  return (
    isValidTimeZone(time.timeZone) &&
    Math.abs(time.startsAt - Date.parse(meetingDate)) < 2 * millisecondsInDay
  );
}

function isValidContent({ agenda, isDeleted }: NoteContent): boolean {
  const hasUniqueIds = new Set(agenda.map(({ id }) => id)).size === agenda.length;
  return hasUniqueIds && findExceededLimit(agenda) === null && !(isDeleted && agenda.length > 0);
}

/** Creates, edits, moves, skips, repeats or deletes a note, as a compare-and-set on its version. */
export const saveNoteContract = defineContract({
  name: 'saveNote',
  input: z.object({
    noteId: z.string().check(z.regex(/^[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}_[\w-]{1,40}$/)),
    /** The version that `content` was derived from; 0 creates the note. */
    baseVersion: z.int().check(z.nonnegative()),
    mutationId: idSchema,
    content: noteContentSchema.check(z.refine(isValidContent), z.refine(isValidTime)),
    /** Each one's unedited copy is removed from the note that it was carried or moved to. */
    withdrawnItems: z._default(z.array(agendaItemSchema).check(z.maxLength(MAX_AGENDA_ITEM_COUNT)), []),
  }),
  output: z.object({
    /** `note` is the requested note for `saved` and `conflict`, and the date's other note for `date_taken`. */
    outcome: z.enum(['saved', 'conflict', 'date_taken']),
    note: noteSchema,
  }),
});

/** Copies the open items of a pair's past meetings to its next one. */
export const carryOverAgendaContract = defineContract({
  name: 'carryOverAgenda',
  input: z.object({ pairId: z.string().check(z.regex(/^[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}$/)) }),
  output: z.null(),
});

export type SaveNoteInput = z.infer<typeof saveNoteContract.input>;
export type SaveNoteResult = z.infer<typeof saveNoteContract.output>;
