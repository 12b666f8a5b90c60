import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { createSchedule } from '@/domain/one-on-ones/schedule';
import { getNoteDraftKey, resolveNoteId } from '@/lib/one-on-ones/note-drafts';
import type { AgendaRow } from '@/stores/one-on-ones/agenda-rows';
import { appendAgendaItem, scheduleMeeting } from '@/stores/one-on-ones/note-edits';

import { getTeamDate, getTeamPairId } from '../note-fixture';
import type { OpenNote } from './simulated-client';
import { isConfirmed, logWrite, type SimulationContext } from './simulation-context';
import { CONTESTED_ITEM_PREFIX } from './simulation-fixture';
import type { LoggedWrite } from './write-log';

// Later than the next weekly meeting. The dates are few, so that clients create the same one.
const NEW_MEETING_DAY_OFFSETS = [8, 9];
// Consecutive claims share a text, so that both members add it at about the same time.
const CLAIMS_PER_TEXT = 4;
// Below MAX_AGENDA_ITEM_COUNT by more than the other clients can add at the same time.
const MAX_ROW_COUNT = 60;

type Editor = OpenNote['agenda'] | OpenNote['privateNote'];

function logAgendaWrite(context: SimulationContext, overrides: Partial<LoggedWrite> = {}): LoggedWrite {
  const { manager, report } = context.fixture.team;
  return logWrite(context, 'agenda', { readerIds: [manager.id, report.id], ...overrides });
}

function logNewItem(context: SimulationContext): LoggedWrite {
  return logAgendaWrite(context, { allowedStates: [{ ownerId: null, isOpen: true }] });
}

function isStored({ client }: SimulationContext, editor: Editor): boolean {
  return client.isRunning && editor.store.getState().saveState === 'stored';
}

function canAddRows({ client }: SimulationContext): boolean {
  return client.openNotes.every(({ agenda }) => agenda.store.getState().rows.length < MAX_ROW_COUNT);
}

function pickLoadedNote({ client, random }: SimulationContext): OpenNote | undefined {
  const notes = client.openNotes.filter(({ agenda }) => agenda.store.getState().draft);
  return notes.length > 0 ? random.pickItem(notes) : undefined;
}

/** Leaves out the rows that the client knows to be carried over. Its copy may be stale. */
function pickRow(context: SimulationContext, isCandidate: (row: AgendaRow, noteId: string) => boolean) {
  const candidates = context.client.openNotes.flatMap(({ noteId, agenda }) => {
    const { rows, draft } = agenda.store.getState();
    return rows
      .filter((row) => !draft?.base?.carriedOutIds.includes(row.id) && isCandidate(row, noteId))
      .map((row) => ({ noteId, agenda, row }));
  });
  return candidates.length > 0 ? context.random.pickItem(candidates) : undefined;
}

/**
 * Picks a row that shows an own item as its user last left it, and that has no unsent edit on another note.
 * No edit of it can conflict, so only one outcome is right.
 */
function pickOwnRow(context: SimulationContext) {
  const { client, ownItemsByText } = context;
  const { storage } = client.app.session;
  const target = pickRow(context, ({ text, ownerId, done }, noteId) => {
    const item = ownItemsByText.get(text);
    return (
      item?.write.authorId === client.member.id &&
      isDeepStrictEqual(item.write.allowedStates, [{ ownerId, isOpen: !done }]) &&
      (item.noteId === noteId || !storage.read(getNoteDraftKey(resolveNoteId(storage, item.noteId))))
    );
  });
  const item = target && ownItemsByText.get(target.row.text);
  if (!target || !item) return undefined;

  item.noteId = target.noteId;
  return { ...target, item };
}

export async function addAgendaItem(context: SimulationContext): Promise<boolean> {
  const note = pickLoadedNote(context);
  const rowKey = canAddRows(context) && note?.agenda.addRow();
  if (!note || !rowKey) return false;

  const { noteId, agenda } = note;
  const write = logNewItem(context);
  context.ownItemsByText.set(write.marker, { write, noteId });
  agenda.setText(rowKey, write.marker);
  await agenda.focusRow(null);
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

export async function editOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = pickOwnRow(context);
  if (!target) return false;

  const { agenda, row, item } = target;
  const write = logAgendaWrite(context);
  context.ownItemsByText.delete(row.text);
  context.ownItemsByText.set(row.text + write.marker, item);
  agenda.setText(row.rowKey, row.text + write.marker);
  await agenda.save();
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

/** Ticks, unticks, assigns or unassigns the item. */
export async function updateOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = pickOwnRow(context);
  if (!target) return false;

  const { agenda, row, item } = target;
  const { fixture, random } = context;
  const ownerId = random.pickItem([null, fixture.team.manager.id, fixture.team.report.id]);
  const state = { ownerId, isOpen: random.pickInteger(2) === 0 };
  item.write.allowedStates?.push(state);
  await agenda.updateRow(row.rowKey, { ownerId, done: !state.isOpen });
  if (isStored(context, agenda)) item.write.allowedStates = [state];
  return true;
}

export async function removeOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = pickOwnRow(context);
  if (!target) return false;

  const { agenda, row } = target;
  context.ownItemsByText.delete(row.text);
  const removedWrites = context.writes.filter(({ marker }) => row.text.includes(marker));
  for (const write of removedWrites) write.minimumCount = 0;
  agenda.removeRows([row.rowKey]);
  // removeRows does not return its save, which the device's storage settles within this turn of the event loop.
  await setImmediate();
  if (isStored(context, agenda)) for (const write of removedWrites) write.maximumCount = 0;
  return true;
}

/** Adds, as the member's own action, a text that the other clients add as theirs. */
export async function claimSharedAction(context: SimulationContext): Promise<boolean> {
  const { client, claims } = context;
  const agenda = pickLoadedNote(context)?.agenda;
  const rowKey = canAddRows(context) && agenda?.addRow();
  if (!agenda || !rowKey) return false;

  const text = `Shared action ${Math.floor(claims.length / CLAIMS_PER_TEXT)}`;
  const ownerId = client.member.id;
  agenda.setText(rowKey, text);
  await agenda.updateRow(rowKey, { ownerId });
  if (isStored(context, agenda)) claims.push({ text, ownerId, clientName: client.name });
  await agenda.focusRow(null);
  return true;
}

/** Concurrent edits fork the item, and each fork repeats the earlier text. */
export async function editContestedAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = pickRow(context, ({ text }) => text.startsWith(CONTESTED_ITEM_PREFIX));
  if (!target || !canAddRows(context)) return false;

  const { agenda, row } = target;
  const write = logAgendaWrite(context, { authorId: null, maximumCount: Infinity });
  agenda.setText(row.rowKey, row.text + write.marker);
  await agenda.save();
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

export async function editPrivateNote(context: SimulationContext): Promise<boolean> {
  const privateNote = pickLoadedNote(context)?.privateNote;
  if (!privateNote) return false;

  const write = logWrite(context, 'privateNote', { readerIds: [context.client.member.id] });
  privateNote.setBody(`${privateNote.store.getState().body}\n${write.marker}`);
  await privateNote.save();
  if (isStored(context, privateNote)) write.minimumCount = 1;
  return true;
}

export async function scheduleMeetingWithItem(context: SimulationContext): Promise<boolean> {
  const { client, fixture, random } = context;
  if (!pickLoadedNote(context) || !canAddRows(context)) return false;

  const { session } = client.app;
  const schedule = createSchedule(getTeamDate(fixture.team, random.pickItem(NEW_MEETING_DAY_OFFSETS)));
  const write = logNewItem(context);
  const save = scheduleMeeting(session, getTeamPairId(fixture.team), schedule).then((meeting) => {
    context.ownItemsByText.set(write.marker, { write, noteId: meeting.noteId });
    return appendAgendaItem(session, meeting, write.marker);
  });
  if (await isConfirmed(context, save)) write.minimumCount = 1;
  return true;
}
