import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { listMeetingDates } from '@/domain/analytics/member-statistics';
import { summariseNotes } from '@/domain/one-on-ones/meeting';
import type { Note } from '@/domain/one-on-ones/note';

import { queueMail } from '../mail/mail-queue';
import { mergeMemberStatistics } from '../members/merge-member-statistics';
import { firestore } from '../platform/firebase';
import { createCalendarMails } from './calendar-mail';
import { planCalendarUpdates } from './calendar-updates';
import { toNoteDocument, toPairDocument } from './pair-documents';
import type { PairScope, PairState } from './pair-state';
import type { PairMembers } from './read-pair';

function toTimestamp(epochMs: number | null): Timestamp | null {
  return epochMs === null ? null : Timestamp.fromMillis(epochMs);
}

/** Writes the pair and, as its next version, each note that is not one of `stored`. Returns those notes. */
export function writePair(
  transaction: Transaction,
  scope: PairScope,
  stored: PairState,
  state: PairState,
): Note[] {
  const changedNotes = state.notes
    .filter((note) => !stored.notes.includes(note))
    .map((note) => ({ ...note, version: note.version + 1, updatedAt: scope.now }));
  if (changedNotes.length === 0 && stored.series === null) return [];

  for (const note of changedNotes) {
    const { id, remindAt, updatedAt, ...fields } = toNoteDocument(note, scope.now);
    transaction.set(firestore.collection('notes').doc(id), {
      ...fields,
      remindAt: toTimestamp(remindAt),
      updatedAt: toTimestamp(updatedAt),
    });
  }
  const { id, refreshAt, ...fields } = toPairDocument(state, scope);
  transaction.set(firestore.collection('oneOnOnes').doc(id), {
    ...fields,
    refreshAt: toTimestamp(refreshAt),
  });
  return changedNotes;
}

/** Most saves change only an agenda, and so do not write the shard that the report shares with other members. */
function recordMeetingDates(
  transaction: Transaction,
  { orgId, pair, today }: PairScope,
  stored: PairState,
  state: PairState,
): void {
  const meetingDates = listMeetingDates(summariseNotes(state.notes, today));
  if (isDeepStrictEqual(meetingDates, listMeetingDates(summariseNotes(stored.notes, today)))) return;
  mergeMemberStatistics(transaction, orgId, [[pair.reportId, { meetingDates }]]);
}

/** Like `writePair`, and keeps both members' calendars and the report's 1:1 coverage equal to `state`. */
export function writePairAndInvite(
  transaction: Transaction,
  scope: PairScope,
  [manager, report]: PairMembers,
  stored: PairState,
  state: PairState,
): Note[] {
  const { value: invitedState, updates } = planCalendarUpdates(stored, state, scope);
  const mails = updates.flatMap((update) => [
    ...createCalendarMails(update, manager, report, scope.now),
    ...createCalendarMails(update, report, manager, scope.now),
  ]);
  queueMail(transaction, ...mails);
  if (report.managerId === manager.id) recordMeetingDates(transaction, scope, stored, state);
  return writePair(transaction, scope, stored, invitedState);
}
