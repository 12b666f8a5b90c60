import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { saveNoteContract, type SaveNoteInput, type SaveNoteResult } from '@/domain/one-on-ones/contracts';
import { MAX_UPCOMING_MEETING_COUNT } from '@/domain/one-on-ones/meeting';
import { hasAppliedMutation, noteSchema, type Note } from '@/domain/one-on-ones/note';

import { runNotifyingTransaction, type NotificationWriter } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, listDocuments } from '../platform/documents';
import { applyNoteMutation } from './apply-note-mutation';
import { createChangeNotification, getChangeKind } from './meeting-notifications';
import type { PairScope } from './pair-state';
import { applyNoteSave } from './pair-transitions';
import { queryUndeletedNotes, readPairState, requireCurrentPair, requirePairScope } from './read-pair';
import { writePairAndInvite } from './write-pair';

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

  const members = await requireCurrentPair(transaction, scope);
  if (storedNote && storedNote.version !== baseVersion) return { outcome: 'conflict', note: storedNote };

  const isNewDate = !storedNote || storedNote.isDeleted || storedNote.meetingDate !== content.meetingDate;
  const isReservingDate = isNewDate && !content.isDeleted;
  if (isReservingDate) {
    const sameDateQuery = queryUndeletedNotes(scope).where('meetingDate', '==', content.meetingDate);
    const [sameDateNote] = await listDocuments(sameDateQuery, noteSchema, transaction);
    if (sameDateNote) return { outcome: 'date_taken', note: sameDateNote };
  }

  const { series, notes: activeNotes } = await readPairState(transaction, scope);
  const otherNotes = activeNotes.filter(({ id }) => id !== noteId);
  if (isReservingDate && content.meetingDate >= scope.today) requireUpcomingCapacity(otherNotes, scope);

  const stored = { series, notes: storedNote ? [...otherNotes, storedNote] : otherNotes };
  const editedNote = applyNoteMutation(storedNote, input, scope, callerId);
  const state = applyNoteSave(stored, editedNote, scope, input.withdrawnItems);

  const note = writePairAndInvite(transaction, scope, members, stored, state).find(({ id }) => id === noteId);
  if (!note) throw new Error(`writePairAndInvite did not write note ${noteId}`);
  const kind = getChangeKind({ note: storedNote, series }, { note, series: state.series }, scope.today);
  // A meeting that was moved and cancelled in one save is known to the other person by its earlier date.
  const notifiedNote = kind === 'meeting_cancelled' && storedNote ? storedNote : note;
  if (kind) writeNotifications([createChangeNotification(kind, notifiedNote, callerId, mutationId)]);
  return { outcome: 'saved', note };
}

export const saveNote = defineMemberCallable(saveNoteContract, {}, async (input, caller) => {
  const scope = await requirePairScope(input.noteId, caller);
  return runNotifyingTransaction((transaction, writeNotifications) =>
    compareAndSetNote(transaction, input, scope, caller.id, writeNotifications),
  );
});
