import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';

import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema, type Member } from '@/domain/members/member';
import { carryOverItems } from '@/domain/one-on-ones/carry-over';
import { summariseNotes } from '@/domain/one-on-ones/meeting';
import { getOpenItems, noteSchema, type Note } from '@/domain/one-on-ones/note';
import { isCurrentPair, isInPair, parsePair, type Pair } from '@/domain/one-on-ones/pair';

import { getOrganisation } from '../organisations/get-organisation';
import { findDocument, listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

export interface PairScope {
  pair: Pair;
  orgId: string;
  today: string;
}

/** `id` is a pair id or a note id. */
export async function requirePairScope(id: string, caller: Member): Promise<PairScope> {
  const pair = parsePair(id);
  if (!isInPair(pair, caller.id)) {
    throw new RefusalError('not_permitted', `Member ${caller.id} is not in pair ${pair.id}`);
  }
  const { timeZone } = await getOrganisation(caller.orgId);
  return { pair, orgId: caller.orgId, today: getCalendarDate(Date.now(), timeZone) };
}

export async function requireCurrentPair(
  transaction: Transaction,
  { pair, orgId }: PairScope,
): Promise<void> {
  const [manager, report] = await Promise.all(
    [pair.managerId, pair.reportId].map((id) =>
      findDocument({ collection: 'members', id, orgId }, memberSchema, transaction),
    ),
  );
  if (!manager || !report || !isCurrentPair(manager, report)) {
    throw new RefusalError('pair_ended', `${pair.reportId} does not report to ${pair.managerId}`);
  }
}

export function queryUndeletedNotes({ pair, orgId }: PairScope): Query {
  return queryOrganisation('notes', orgId).where('oneOnOneId', '==', pair.id).where('isDeleted', '==', false);
}

/** Returns the notes that a carry-over or the pair's summary can involve. */
export async function listActiveNotes(transaction: Transaction, scope: PairScope): Promise<Note[]> {
  const notesQuery = queryUndeletedNotes(scope);
  const latestFirstQuery = notesQuery.orderBy('meetingDate', 'desc');
  const results = await Promise.all(
    [
      latestFirstQuery.where('meetingDate', '>=', scope.today),
      // Two, because this transaction may move or delete the latest one.
      latestFirstQuery.where('meetingDate', '<', scope.today).limit(2),
      notesQuery.where('hasOpenItems', '==', true),
    ].map((query) => listDocuments(query, noteSchema, transaction)),
  );
  return [...new Map(results.flat().map((note) => [note.id, note])).values()];
}

/**
 * Carries over open items, then writes the pair's summary and, as its next version, each note that is
 * not one of `storedNotes`. Returns the written notes.
 */
export function writePairNotes(
  transaction: Transaction,
  { pair, orgId, today }: PairScope,
  storedNotes: readonly Note[],
  editedNotes: readonly Note[],
): Note[] {
  const notes = carryOverItems(editedNotes, today);
  const changedNotes = notes
    .filter((note) => !storedNotes.includes(note))
    .map((note) => ({ ...note, version: note.version + 1, updatedAt: Date.now() }));
  if (changedNotes.length === 0) return [];

  for (const { id, ...fields } of changedNotes) {
    transaction.set(firestore.collection('notes').doc(id), {
      ...fields,
      hasOpenItems: getOpenItems(fields).length > 0,
      updatedAt: Timestamp.fromMillis(fields.updatedAt),
    });
  }
  transaction.set(firestore.collection('oneOnOnes').doc(pair.id), {
    orgId,
    managerId: pair.managerId,
    reportId: pair.reportId,
    meetings: summariseNotes(notes, today),
  });
  return changedNotes;
}
