import { setImmediate } from 'node:timers/promises';

import { createSchedule } from '@/domain/one-on-ones/schedule';
import type { AgendaRow } from '@/stores/one-on-ones/agenda-rows';
import { appendAgendaItem, scheduleMeeting } from '@/stores/one-on-ones/note-edits';

import { getTeamDate, getTeamPairId } from '../note-fixture';
import type { OpenNote } from './simulated-client';
import { isConfirmed, logWrite, type SimulationContext } from './simulation-context';
import { CONTESTED_ITEM_PREFIX } from './simulation-fixture';
import type { LoggedWrite } from './write-log';

// Later than every note of the fixture. The dates are few, so that clients create the same one.
const FIRST_NEW_MEETING_DAY_OFFSET = 200;
const NEW_MEETING_DATES_PER_NOTE = 2;
// Consecutive claims share a text, so that both members add it at about the same time.
const CLAIMS_PER_TEXT = 4;

type Editor = OpenNote['agenda'] | OpenNote['privateNote'];

function logAgendaWrite(context: SimulationContext, overrides: Partial<LoggedWrite> = {}): LoggedWrite {
  const { manager, report } = context.fixture.team;
  return logWrite(context, 'agenda', { readerIds: [manager.id, report.id], ...overrides });
}

function isStored({ client }: SimulationContext, editor: Editor): boolean {
  return client.isRunning && editor.store.getState().saveState === 'stored';
}

function drawLoadedNote({ client, random }: SimulationContext): OpenNote | undefined {
  const notes = client.openNotes.filter(({ agenda }) => agenda.store.getState().draft);
  return notes.length > 0 ? random.drawItem(notes) : undefined;
}

function drawRow(context: SimulationContext, isCandidate: (row: AgendaRow) => boolean) {
  const candidates = context.client.openNotes.flatMap(({ agenda }) =>
    agenda.store
      .getState()
      .rows.filter(isCandidate)
      .map((row) => ({ agenda, row })),
  );
  return candidates.length > 0 ? context.random.drawItem(candidates) : undefined;
}

function drawOwnRow(context: SimulationContext) {
  const { client, ownItemTexts } = context;
  return drawRow(context, ({ text, authorId }) => authorId === client.member.id && ownItemTexts.has(text));
}

export async function addAgendaItem(context: SimulationContext): Promise<boolean> {
  const agenda = drawLoadedNote(context)?.agenda;
  const rowKey = agenda?.addRow();
  if (!agenda || !rowKey) return false;

  const write = logAgendaWrite(context, { allowedStates: [{ ownerId: null, isOpen: true }] });
  context.ownItemTexts.add(write.marker);
  agenda.setText(rowKey, write.marker);
  await agenda.focusRow(null);
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

/** Nobody else edits the item, so a fork of it is a duplicate. */
export async function editOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = drawOwnRow(context);
  if (!target) return false;

  const { agenda, row } = target;
  const write = logAgendaWrite(context);
  context.ownItemTexts.delete(row.text);
  context.ownItemTexts.add(row.text + write.marker);
  agenda.setText(row.rowKey, row.text + write.marker);
  await agenda.save();
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

/** Ticks, unticks, assigns or unassigns an item that nobody else edits. */
export async function updateOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = drawOwnRow(context);
  if (!target) return false;

  const { agenda, row } = target;
  const { fixture, random, writes } = context;
  const ownerId = random.drawItem([null, fixture.team.manager.id, fixture.team.report.id]);
  const state = { ownerId, isOpen: random.drawInteger(2) === 0 };
  const write = writes.find(({ marker }) => row.text.startsWith(marker));
  if (!write) throw new Error(`No write has the first marker of "${row.text}"`);

  write.allowedStates?.push(state);
  await agenda.updateRow(row.rowKey, { ownerId, done: !state.isOpen });
  if (isStored(context, agenda)) write.allowedStates = [state];
  return true;
}

/** Adds, as the member's own action, a text that the other clients add as theirs. */
export async function claimSharedAction(context: SimulationContext): Promise<boolean> {
  const { client, claims } = context;
  const note = drawLoadedNote(context);
  const rowKey = note?.agenda.addRow();
  if (!note || !rowKey) return false;

  const { noteId, agenda } = note;
  const text = `Shared action ${Math.floor(claims.length / CLAIMS_PER_TEXT)}`;
  const ownerId = client.member.id;
  agenda.setText(rowKey, text);
  await agenda.updateRow(rowKey, { ownerId });
  if (isStored(context, agenda)) claims.push({ noteId, text, ownerId, clientName: client.name });
  await agenda.focusRow(null);
  return true;
}

/** Concurrent edits fork the item, and each fork repeats the earlier text. */
export async function editContestedAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = drawRow(context, ({ text }) => text.startsWith(CONTESTED_ITEM_PREFIX));
  if (!target) return false;

  const { agenda, row } = target;
  const write = logAgendaWrite(context, { authorId: null, maximumCount: Infinity });
  agenda.setText(row.rowKey, row.text + write.marker);
  await agenda.save();
  if (isStored(context, agenda)) write.minimumCount = 1;
  return true;
}

export async function removeOwnAgendaItem(context: SimulationContext): Promise<boolean> {
  const target = drawOwnRow(context);
  if (!target) return false;

  const { agenda, row } = target;
  context.ownItemTexts.delete(row.text);
  const removedWrites = context.writes.filter(({ marker }) => row.text.includes(marker));
  for (const write of removedWrites) write.minimumCount = 0;
  agenda.removeRows([row.rowKey]);
  // removeRows does not return its save, which the device's storage settles within this turn of the event loop.
  await setImmediate();
  if (isStored(context, agenda)) for (const write of removedWrites) write.maximumCount = 0;
  return true;
}

export async function editPrivateNote(context: SimulationContext): Promise<boolean> {
  const privateNote = drawLoadedNote(context)?.privateNote;
  if (!privateNote) return false;

  const write = logWrite(context, 'privateNote', { readerIds: [context.client.member.id] });
  privateNote.setBody(`${privateNote.store.getState().body}\n${write.marker}`);
  await privateNote.save();
  if (isStored(context, privateNote)) write.minimumCount = 1;
  return true;
}

export async function scheduleMeetingWithItem(context: SimulationContext): Promise<boolean> {
  const { client, fixture, random } = context;
  if (client.openNotes.length === 0) return false;

  const { session } = client.app;
  const dateIndex = random.drawInteger(fixture.noteIds.length * NEW_MEETING_DATES_PER_NOTE);
  const meetingDate = getTeamDate(fixture.team, FIRST_NEW_MEETING_DAY_OFFSET + dateIndex);
  const schedule = createSchedule(meetingDate);
  const write = logAgendaWrite(context);
  const save = scheduleMeeting(session, getTeamPairId(fixture.team), schedule).then((meeting) =>
    appendAgendaItem(session, meeting, write.marker),
  );
  if (await isConfirmed(context, save)) write.minimumCount = 1;
  return true;
}
