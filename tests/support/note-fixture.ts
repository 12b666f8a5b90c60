import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { summariseNotes } from '@/domain/one-on-ones/meeting';
import { getOpenItems, listFinishedActionOwnerIds, noteSchema, type Note } from '@/domain/one-on-ones/note';
import { createNoteId, createPair } from '@/domain/one-on-ones/pair';
import { getPrivateNoteId, type PrivateNote } from '@/domain/one-on-ones/private-note';
import { parseDocument } from '@/domain/validation/parse-document';

import { adminFirestore } from './admin';
import { createAgendaItem, createNote } from './agenda-item-fixture';
import { storeFixture } from './store-fixture';
import type { TeamFixture } from './team-fixture';
import { createUniqueId } from './unique-values';

type PairTeam = Pick<TeamFixture, 'organisation' | 'manager' | 'report'>;

export function getTeamDate({ organisation }: PairTeam, dayOffset: number): string {
  return addCalendarDays(getCalendarDate(Date.now(), organisation.timeZone), dayOffset);
}

export function getTeamPairId({ manager, report }: PairTeam): string {
  return createPair(manager.id, report.id).id;
}

export async function readNote(noteId: string): Promise<Note> {
  return parseDocument(await adminFirestore.doc(`notes/${noteId}`).get(), noteSchema);
}

export async function listTeamNotes(team: PairTeam): Promise<Note[]> {
  const snapshot = await adminFirestore
    .collection('notes')
    .where('oneOnOneId', '==', getTeamPairId(team))
    .get();
  return snapshot.docs.map((document) => parseDocument(document, noteSchema));
}

/** Stores a note of the team's manager and report, with one item of the manager per text, and their summary. */
export async function createNoteFixture(
  team: PairTeam,
  { dayOffset = 3, texts = [], ...overrides }: Partial<Note> & { dayOffset?: number; texts?: string[] } = {},
): Promise<Note> {
  const pair = createPair(team.manager.id, team.report.id);
  const orgId = team.organisation.id;
  const note = createNote(createNoteId(pair.id, createUniqueId()), getTeamDate(team, dayOffset), {
    orgId,
    agenda: texts.map((text) => createAgendaItem(text, { authorId: team.manager.id })),
    ...overrides,
  });
  await storeFixture('notes', {
    ...note,
    hasOpenItems: getOpenItems(note).length > 0,
    finishedActionOwnerIds: listFinishedActionOwnerIds(note),
  });
  const meetings = summariseNotes(await listTeamNotes(team), getTeamDate(team, 0));
  await storeFixture('oneOnOnes', { ...pair, orgId, meetings });
  return note;
}

export function createPrivateNoteFixture(note: Note, authorId: string, body: string): Promise<PrivateNote> {
  const id = getPrivateNoteId(note.id, authorId);
  return storeFixture('privateNotes', {
    id,
    orgId: note.orgId,
    noteId: note.id,
    authorId,
    body,
    version: 1,
    updatedAt: Date.now(),
  });
}
