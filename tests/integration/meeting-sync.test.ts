import { getOpenItems } from '@/domain/one-on-ones/note';
import { getPrivateNoteId } from '@/domain/one-on-ones/private-note';
import { createSchedule } from '@/domain/one-on-ones/schedule';
import { appendAgendaItem, scheduleMeeting, updateMeeting } from '@/stores/one-on-ones/note-edits';
import { readDocument } from '@/tests/support/admin';
import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';
import { launchHeadlessAppAsMember } from '@/tests/support/headless-app';
import { createTimedSlot, listTeamMeetings, saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { openEditors, openNoteAs, reconnectClient, waitUntilSynced } from '@/tests/support/note-client';
import {
  createNoteFixture,
  getTeamDate,
  getTeamPairId,
  listTeamNotes,
  readNote,
} from '@/tests/support/note-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function readPrivateBody(noteId: string, authorId = team.manager.id) {
  return (await readDocument(`privateNotes/${getPrivateNoteId(noteId, authorId)}`))?.body;
}

describe('scheduling', () => {
  async function scheduleMeetingOffline(role: 'manager' | 'report') {
    const client = await launchHeadlessAppAsMember(team[role]);
    client.device.goOffline();
    const schedule = createSchedule(getTeamDate(team, 2));
    const { noteId } = await scheduleMeeting(client.session, getTeamPairId(team), schedule);
    return { ...client, ...openEditors(client, noteId), noteId };
  }

  it('gives one note when both phones create one date offline', async () => {
    const [manager, report] = await Promise.all([
      scheduleMeetingOffline('manager'),
      scheduleMeetingOffline('report'),
    ]);
    await manager.addItem('Budget');
    await report.addItem('Leave');

    await reconnectClient(report);
    await reconnectClient(manager);

    expect((await listTeamNotes(team)).map(({ agenda }) => getTexts(agenda))).toEqual([['Budget', 'Leave']]);
  });

  it('gives its time to the note that already has the date', async () => {
    const note = await createNoteFixture(team, { dayOffset: 2 });
    const manager = await scheduleMeetingOffline('manager');
    const slot = createTimedSlot(team, 2);
    await manager.agenda.save(slot);

    await reconnectClient(manager);

    expect(await readNote(note.id)).toMatchObject(slot);
  });

  it('passes an offline edit of a meeting that was skipped meanwhile on to the next one', async () => {
    const note = await createNoteFixture(team, { dayOffset: 2 });
    const nextNote = await createNoteFixture(team, { dayOffset: 9 });
    const manager = await openNoteAs(team.manager, note.id);
    manager.device.goOffline();
    await manager.addItem('Budget');
    await saveNote(team.report, note, { isSkipped: true });

    await reconnectClient(manager);

    expect(getTexts((await readNote(nextNote.id)).agenda)).toEqual(['Budget']);
  });

  it('moves the private note and the open editor to the note that already has the date', async () => {
    const note = await createNoteFixture(team, { dayOffset: 2 });
    const manager = await scheduleMeetingOffline('manager');
    await manager.writePrivateNote('Ask about');
    manager.privateNote.setBody('Ask about workload');

    await reconnectClient(manager);
    await manager.privateNote.save();
    await waitUntilSynced(manager);

    expect(await readPrivateBody(note.id)).toBe('Ask about workload');
  });

  it('applies an offline edit and private note to a meeting that was moved meanwhile', async () => {
    const note = await createNoteFixture(team);
    const [manager, report] = await Promise.all([
      openNoteAs(team.manager, note.id),
      openNoteAs(team.report, note.id),
    ]);
    manager.device.goOffline();
    await manager.addItem('Budget');
    await manager.writePrivateNote('Ask about workload');
    await report.agenda.save({ meetingDate: getTeamDate(team, 9) });
    await waitUntilSynced(report);

    await reconnectClient(manager);

    expect(await listTeamNotes(team)).toMatchObject([
      { meetingDate: getTeamDate(team, 9), agenda: [{ text: 'Budget' }] },
    ]);
    expect(await readPrivateBody(note.id)).toBe('Ask about workload');
  });

  async function editDeletedMeeting() {
    const note = await createNoteFixture(team, { dayOffset: 2 });
    const [manager, report] = await Promise.all([
      openNoteAs(team.manager, note.id),
      openNoteAs(team.report, note.id),
    ]);
    manager.device.goOffline();
    await manager.addItem('Budget');
    await report.agenda.save({ isDeleted: true });
    await waitUntilSynced(report);
    return { note, manager };
  }

  it('restores a deleted meeting that receives an offline edit', async () => {
    const { note, manager } = await editDeletedMeeting();

    await reconnectClient(manager);

    expect(await readNote(note.id)).toMatchObject({ isDeleted: false, agenda: [{ text: 'Budget' }] });
  });

  it('moves an offline edit of a deleted meeting to the meeting that replaced it', async () => {
    const { manager } = await editDeletedMeeting();
    const replacement = await createNoteFixture(team, { dayOffset: 2 });

    await reconnectClient(manager);

    expect(getTexts((await readNote(replacement.id)).agenda)).toEqual(['Budget']);
  });

  it('refuses a move to the date of another meeting', async () => {
    const note = await createNoteFixture(team, { dayOffset: 2 });
    const { meetingDate } = await createNoteFixture(team, { dayOffset: 9 });
    const manager = await openNoteAs(team.manager, note.id);

    await manager.agenda.save({ meetingDate });

    await waitUntil(() => expect(manager.agenda.store.getState().draft?.refusal).toBe('meeting_date_taken'));
  });

  it('appends to a note that the phone has never loaded', async () => {
    const note = await createNoteFixture(team, { texts: ['Budget'] });
    const report = await launchHeadlessAppAsMember(team.report);

    await appendAgendaItem(report.session, { ...note, noteId: note.id }, 'Leave');
    await waitUntilSynced(report);

    expect(getTexts((await readNote(note.id)).agenda)).toEqual(['Budget', 'Leave']);
  });

  it('skips a meeting that the phone has never loaded, and keeps its agenda', async () => {
    const note = await createNoteFixture(team, { texts: ['Budget'] });
    const report = await launchHeadlessAppAsMember(team.report);

    await updateMeeting(report.session, { ...note, noteId: note.id }, () => ({ isSkipped: true }));
    await waitUntilSynced(report);

    expect(await readNote(note.id)).toMatchObject({ isSkipped: true, agenda: note.agenda });
  });

  it('appends an item once when its id is sent again', async () => {
    const note = await createNoteFixture(team, { texts: [] });
    const report = await launchHeadlessAppAsMember(team.report);
    await appendAgendaItem(report.session, { ...note, noteId: note.id }, 'Leave', 'item1');

    await appendAgendaItem(report.session, { ...note, noteId: note.id }, 'Leave again', 'item1');
    await waitUntilSynced(report);

    expect(getTexts((await readNote(note.id)).agenda)).toEqual(['Leave']);
  });
});

describe('an item that leaves its meeting', () => {
  /** Returns each meeting's open texts, by date. */
  async function listOpenTexts() {
    return (await listTeamMeetings(team)).map((note) => getTexts(getOpenItems(note)));
  }

  /** Returns an offline phone that does not know that "Budget" was carried over. */
  async function carryOverWhileOffline() {
    const note = await createNoteFixture(team, { dayOffset: -1, texts: ['Budget'] });
    const manager = await openNoteAs(team.manager, note.id);
    manager.device.goOffline();
    await scheduleNote(team, team.report, 5);
    return manager;
  }

  it('stays deleted when the deletion arrives after its carry-over', async () => {
    const manager = await carryOverWhileOffline();

    manager.agenda.removeRows([manager.getRowKey('Budget')]);
    await reconnectClient(manager);

    expect(await listOpenTexts()).toEqual([[], []]);
  });

  it('stays open on the next meeting when the user deletes what they see is only its record', async () => {
    const manager = await carryOverWhileOffline();
    manager.device.goOnline();
    await waitUntil(() => manager.agenda.store.getState().draft?.base?.carriedOutIds.length === 1);

    manager.agenda.removeRows([manager.getRowKey('Budget')]);
    await waitUntilSynced(manager);

    expect(await listOpenTexts()).toEqual([[], ['Budget']]);
  });

  it.each([
    ['tick', (agenda, rowKey) => agenda.updateRow(rowKey, { done: true }), []],
    ['deletion', (agenda, rowKey) => agenda.removeRows([rowKey]), []],
    ['edit', (agenda, rowKey) => agenda.setText(rowKey, 'Budget for Q2'), ['Budget for Q2']],
  ])(
    'follows an offline %s after it has moved to an earlier meeting',
    async (_, changeItem, expectedTexts) => {
      const item = createAgendaItem('Budget', { authorId: team.manager.id });
      const note = await createNoteFixture(team, { dayOffset: 5, agenda: [item], carriedInIds: [item.id] });
      const manager = await openNoteAs(team.manager, note.id);
      manager.device.goOffline();
      changeItem(manager.agenda, manager.getRowKey('Budget'));
      await manager.agenda.save();
      await scheduleNote(team, team.report, 2);

      await reconnectClient(manager);

      expect(await listOpenTexts()).toEqual([expectedTexts, []]);
    },
  );
});

describe('private notes', () => {
  it('leaves the shared note untouched', async () => {
    const note = await createNoteFixture(team);
    const manager = await openNoteAs(team.manager, note.id);

    await manager.writePrivateNote('Ask about workload');
    await waitUntilSynced(manager);

    expect(await readNote(note.id)).toEqual(note);
  });

  it('keeps the texts of two of the author’s phones', async () => {
    const note = await createNoteFixture(team);
    const [firstClient, secondClient] = await Promise.all([
      openNoteAs(team.manager, note.id),
      openNoteAs(team.manager, note.id),
    ]);
    firstClient.device.goOffline();
    await firstClient.writePrivateNote('From the phone');
    await secondClient.writePrivateNote('From the tablet');
    await waitUntilSynced(secondClient);

    await reconnectClient(firstClient);

    expect(await readPrivateBody(note.id)).toBe('From the phone\n\nFrom the tablet');
  });

  it('does not repeat its own text after a lost response', async () => {
    const note = await createNoteFixture(team);
    const manager = await openNoteAs(team.manager, note.id, { isLive: false });
    const responseDropped = manager.device.dropNextResponse('commit');
    await manager.writePrivateNote('Ask ab');
    await responseDropped;

    await manager.writePrivateNote('Ask about workload');
    await waitUntilSynced(manager);

    expect(await readPrivateBody(note.id)).toBe('Ask about workload');
  });
});
