import type { Transaction } from 'firebase-admin/firestore';

import { updateCarriedCopies } from '@/domain/one-on-ones/carry-over';
import { saveNoteContract, type SaveNoteInput, type SaveNoteResult } from '@/domain/one-on-ones/contracts';
import { hasAppliedMutation, noteSchema, type Note, type NoteContent } from '@/domain/one-on-ones/note';
import { getPartnerId } from '@/domain/one-on-ones/pair';

import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, listDocuments } from '../platform/documents';
import { applyNoteMutation } from './apply-note-mutation';
import {
  listActiveNotes,
  queryUndeletedNotes,
  requireCurrentPair,
  requirePairScope,
  writePairNotes,
  type PairScope,
} from './pair-notes';

type ScheduleChange = 'meeting_scheduled' | 'meeting_moved';

function getScheduleChange(storedNote: Note | null, content: NoteContent): ScheduleChange | null {
  if (content.isDeleted) return null;
  if (!storedNote || storedNote.isDeleted) return 'meeting_scheduled';
  return storedNote.meetingDate === content.meetingDate ? null : 'meeting_moved';
}

async function compareAndSetNote(
  transaction: Transaction,
  input: SaveNoteInput,
  scope: PairScope,
  callerId: string,
): Promise<SaveNoteResult & { scheduleChange?: ScheduleChange | null }> {
  const { noteId, baseVersion, mutationId, content } = input;
  const address = { collection: 'notes', id: noteId, orgId: scope.orgId };
  const storedNote = await findDocument(address, noteSchema, transaction);
  if (storedNote && hasAppliedMutation(storedNote, mutationId)) return { outcome: 'saved', note: storedNote };

  await requireCurrentPair(transaction, scope);
  if (storedNote && storedNote.version !== baseVersion) return { outcome: 'conflict', note: storedNote };

  const scheduleChange = getScheduleChange(storedNote, content);
  if (scheduleChange) {
    const sameDateQuery = queryUndeletedNotes(scope).where('meetingDate', '==', content.meetingDate);
    const [sameDateNote] = await listDocuments(sameDateQuery, noteSchema, transaction);
    if (sameDateNote) return { outcome: 'date_taken', note: sameDateNote };
  }

  const editedNote = applyNoteMutation(storedNote, input, scope, callerId);
  const otherNotes = (await listActiveNotes(transaction, scope)).filter(({ id }) => id !== noteId);
  const notes = updateCarriedCopies([...otherNotes, editedNote], storedNote ?? editedNote, editedNote);
  const note = writePairNotes(transaction, scope, otherNotes, notes).find(({ id }) => id === noteId);
  if (!note) throw new Error(`writePairNotes did not write note ${noteId}`);
  return { outcome: 'saved', note, scheduleChange };
}

export const saveNote = defineMemberCallable(saveNoteContract, {}, async (input, caller) => {
  const scope = await requirePairScope(input.noteId, caller);
  return runNotifyingTransaction(async (transaction, writeNotifications) => {
    const { outcome, note, scheduleChange } = await compareAndSetNote(transaction, input, scope, caller.id);
    if (scheduleChange && note.meetingDate >= scope.today) {
      writeNotifications([
        {
          orgId: scope.orgId,
          recipientId: getPartnerId(scope.pair, caller.id),
          kind: scheduleChange,
          actorId: caller.id,
          targetId: note.id,
          eventKey: input.mutationId,
        },
      ]);
    }
    return { outcome, note };
  });
});
