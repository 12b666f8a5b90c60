import type { Query, Transaction } from 'firebase-admin/firestore';

import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema, type Member } from '@/domain/members/member';
import { findLastMeeting } from '@/domain/one-on-ones/meeting';
import { noteSchema } from '@/domain/one-on-ones/note';
import { isCurrentPair, isInPair, oneOnOneSchema, parsePair } from '@/domain/one-on-ones/pair';

import { getOrganisation } from '../organisations/get-organisation';
import { findDocument, listDocuments, queryOrganisation } from '../platform/documents';
import type { PairScope, PairState } from './pair-state';

export type PairMembers = readonly [manager: Member, report: Member];

/** `id` is a pair id or a note id. */
export async function getPairScope(id: string, orgId: string, now: number): Promise<PairScope> {
  const { timeZone } = await getOrganisation(orgId);
  return { pair: parsePair(id), orgId, timeZone, now, today: getCalendarDate(now, timeZone) };
}

export async function requirePairScope(id: string, caller: Member): Promise<PairScope> {
  if (!isInPair(parsePair(id), caller.id)) {
    throw new RefusalError('not_permitted', `Member ${caller.id} is not in the pair of ${id}`);
  }
  return getPairScope(id, caller.orgId, Date.now());
}

/** Returns null when either member is not in the organisation. */
export async function findPairMembers(
  { pair, orgId }: Pick<PairScope, 'pair' | 'orgId'>,
  transaction?: Transaction,
): Promise<PairMembers | null> {
  const [manager, report] = await Promise.all(
    [pair.managerId, pair.reportId].map((id) =>
      findDocument({ collection: 'members', id, orgId }, memberSchema, transaction),
    ),
  );
  return manager && report ? [manager, report] : null;
}

export async function requireCurrentPair(transaction: Transaction, scope: PairScope): Promise<PairMembers> {
  const members = await findPairMembers(scope, transaction);
  if (!members || !isCurrentPair(...members)) {
    throw new RefusalError('pair_ended', `${scope.pair.reportId} does not report to ${scope.pair.managerId}`);
  }
  return members;
}

export function queryUndeletedNotes({ pair, orgId }: PairScope): Query {
  return queryOrganisation('notes', orgId).where('oneOnOneId', '==', pair.id).where('isDeleted', '==', false);
}

/** Returns the series, and the notes that a carry-over, the series or the pair's summary can involve. */
export async function readPairState(transaction: Transaction, scope: PairScope): Promise<PairState> {
  const { pair, orgId, today } = scope;
  const notesQuery = queryUndeletedNotes(scope);
  const latestFirstQuery = notesQuery.orderBy('meetingDate', 'desc');
  const queries = [
    latestFirstQuery.where('meetingDate', '>=', today),
    // Two, because this transaction may move or delete the latest one.
    latestFirstQuery.where('meetingDate', '<', today).limit(2),
    notesQuery.where('hasOpenItems', '==', true),
  ];
  const [oneOnOne, results] = await Promise.all([
    findDocument({ collection: 'oneOnOnes', id: pair.id, orgId }, oneOnOneSchema, transaction),
    Promise.all(queries.map((query) => listDocuments(query, noteSchema, transaction))),
  ]);
  const notesById = new Map(results.flat().map((note) => [note.id, note]));

  // The last meeting that was held precedes any number of skipped ones.
  const lastNoteId = findLastMeeting(oneOnOne?.meetings ?? [], today)?.noteId;
  if (lastNoteId && !notesById.has(lastNoteId)) {
    const lastNote = await findDocument(
      { collection: 'notes', id: lastNoteId, orgId },
      noteSchema,
      transaction,
    );
    if (lastNote) notesById.set(lastNoteId, lastNote);
  }
  return { series: oneOnOne?.series ?? null, notes: [...notesById.values()] };
}
