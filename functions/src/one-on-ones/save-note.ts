import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { updateCarriedCopies } from '@/domain/one-on-ones/carry-over';
import { saveNoteContract, type SaveNoteInput, type SaveNoteResult } from '@/domain/one-on-ones/contracts';
import { MAX_UPCOMING_MEETING_COUNT } from '@/domain/one-on-ones/meeting';
import { hasAppliedMutation, noteSchema, type Note } from '@/domain/one-on-ones/note';

import { runNotifyingTransaction, type NotificationWriter } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, listDocuments } from '../platform/documents';
import { applyNoteMutation } from './apply-note-mutation';
import { listMeetingNotifications } from './meeting-notifications';
import {
  listActiveNotes,
  queryUndeletedNotes,
  requireCurrentPair,
  requirePairScope,
  writePairNotes,
  type PairScope,
} from './pair-notes';

function requireUpcomingCapacity(notes: readonly Note[], { pair, today }: PairScope): void {
  const upcomingCount = notes.filter(({ meetingDate }) => meetingDate >= today).length;
  if (upcomingCount >= MAX_UPCOMING_MEETING_COUNT) {
    throw new RefusalError('too_many_meetings', `Pair ${pair.id} has ${upcomingCount} upcoming meetings`);
  }
}

async function compareAndSetNote(
  transaction: Transaction,
  input: SaveNoteInput,
  scope: PairScope,
  callerId: string,
  writeNotifications: NotificationWriter,
): Promise<SaveNoteResult> {
  const { noteId, baseVersion, mutationId, content } = input;
  const address = { collection: 'notes', id: noteId, orgId: scope.orgId };
  const storedNote = await findDocument(address, noteSchema, transaction);
  if (storedNote && hasAppliedMutation(storedNote, mutationId)) return { outcome: 'saved', note: storedNote };

  await requireCurrentPair(transaction, scope);
  if (storedNote && storedNote.version !== baseVersion) return { outcome: 'conflict', note: storedNote };

  const isNewDate = !storedNote || storedNote.isDeleted || storedNote.meetingDate !== content.meetingDate;
  const isTakingDate = isNewDate && !content.isDeleted;
  if (isTakingDate) {
    const sameDateQuery = queryUndeletedNotes(scope).where('meetingDate', '==', content.meetingDate);
    const [sameDateNote] = await listDocuments(sameDateQuery, noteSchema, transaction);
    if (sameDateNote) return { outcome: 'date_taken', note: sameDateNote };
  }

  const editedNote = applyNoteMutation(storedNote, input, scope, callerId);
  const otherNotes = (await listActiveNotes(transaction, scope)).filter(({ id }) => id !== noteId);
  if (isTakingDate && content.meetingDate >= scope.today) requireUpcomingCapacity(otherNotes, scope);

  const notes = updateCarriedCopies([...otherNotes, editedNote], storedNote ?? editedNote, editedNote);
  const note = writePairNotes(transaction, scope, otherNotes, notes).find(({ id }) => id === noteId);
  if (!note) throw new Error(`writePairNotes did not write note ${noteId}`);
  writeNotifications(
    listMeetingNotifications(storedNote, note, { callerId, mutationId, today: scope.today }),
  );
  return { outcome: 'saved', note };
}

export const saveNote = defineMemberCallable(saveNoteContract, {}, async (input, caller) => {
  const scope = await requirePairScope(input.noteId, caller);
  return runNotifyingTransaction((transaction, writeNotifications) =>
    compareAndSetNote(transaction, input, scope, caller.id, writeNotifications),
  );
});
