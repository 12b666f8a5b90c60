import { MAX_AGENDA_ITEM_COUNT } from '@/domain/one-on-ones/note';
import { getSyncItemId } from '@/lib/one-on-ones/one-on-one-operations';
import { getTexts } from '@/tests/support/agenda-item-fixture';
import { launchHeadlessApp } from '@/tests/support/headless-app';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { openNoteAs, reconnectClient, waitUntilSynced } from '@/tests/support/note-client';
import { createNoteFixture, readNote } from '@/tests/support/note-fixture';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function readTexts(noteId: string) {
  return getTexts((await readNote(noteId)).agenda);
}

async function openNoteOnBothClients(texts: string[], options?: { isLive: boolean }) {
  const note = await createNoteFixture(team, { texts });
  const [manager, report] = await Promise.all([
    openNoteAs(team.manager, note.id, options),
    openNoteAs(team.report, note.id),
  ]);
  return { note, manager, report };
}

async function openNoteOnOneClient(texts: string[] = []) {
  const note = await createNoteFixture(team, { texts });
  return { note, manager: await openNoteAs(team.manager, note.id, { isLive: false }) };
}

it.each([
  ['manager', 'report'],
  ['report', 'manager'],
] as const)(
  'merges offline edits to one result when the %s reconnects before the %s',
  async (first, second) => {
    const clients = await openNoteOnBothClients(['Budget', 'Hiring', 'Travel', 'Training']);
    const { manager, report } = clients;
    manager.device.goOffline();
    report.device.goOffline();
    manager.agenda.setText(manager.getRowKey('Budget'), 'Budget for Q1');
    await manager.agenda.updateRow(manager.getRowKey('Hiring'), { done: true });
    manager.agenda.removeRows([manager.getRowKey('Training')]);
    await manager.addItem('Roadmap');
    report.agenda.setText(report.getRowKey('Budget'), 'Budget for Q2');
    report.agenda.setText(report.getRowKey('Training'), 'Training course');
    report.agenda.removeRows([report.getRowKey('Travel')]);
    await report.addItem('Leave');

    await reconnectClient(clients[first]);
    await reconnectClient(clients[second]);

    const expectedItems = [
      'Budget for Q1',
      'Budget for Q2',
      'Hiring',
      'Roadmap',
      'Training course',
      'Leave',
    ].map((text) => ({ text, done: text === 'Hiring' }));
    await waitUntil(() => {
      expect(manager.agenda.store.getState().rows).toMatchObject(expectedItems);
      expect(report.agenda.store.getState().rows).toMatchObject(expectedItems);
    });
  },
);

it('sends twenty offline autosaves of a half-typed item as one item in one request', async () => {
  const { note, manager } = await openNoteOnOneClient();
  const text = 'Talk about the offer';
  manager.device.goOffline();
  const rowKey = manager.agenda.addRow() ?? '';
  for (let length = 1; length <= 20; length++) {
    manager.agenda.setText(rowKey, text.slice(0, length));
    await manager.agenda.save();
  }

  await reconnectClient(manager);

  expect(await readNote(note.id)).toMatchObject({ version: note.version + 1, agenda: [{ text }] });
});

it('does not conflict with its own save after a lost response and the other person’s edit', async () => {
  const { note, manager, report } = await openNoteOnBothClients([], { isLive: false });
  const responseDropped = manager.device.dropNextResponse('saveNote');
  await manager.addItem('Bud');
  await responseDropped;
  manager.device.goOffline();
  manager.agenda.setText(manager.getRowKey('Bud'), 'Budget');
  await manager.agenda.save();
  await waitUntil(() => report.getTexts().includes('Bud'));
  await report.addItem('Leave');
  await waitUntilSynced(report);

  await manager.device.restart();
  await reconnectClient(await launchHeadlessApp(manager.device));

  expect(await readTexts(note.id)).toEqual(['Budget', 'Leave']);
});

it('keeps the focused row and its unsaved text when the other person edits the same item', async () => {
  const { manager, report } = await openNoteOnBothClients(['Budget']);
  const rowKey = manager.getRowKey('Budget');
  await manager.agenda.focusRow(rowKey);
  manager.agenda.setText(rowKey, 'Budget for Q');

  report.agenda.setText(report.getRowKey('Budget'), 'Budget cuts');
  await report.agenda.save();
  await waitUntil(() => manager.getTexts().includes('Budget cuts'));

  expect(manager.getRowKey('Budget for Q')).toBe(rowKey);
});

it('defers the other person’s edit of the focused row until it loses the focus', async () => {
  const { manager, report } = await openNoteOnBothClients(['Budget']);
  await manager.agenda.focusRow(manager.getRowKey('Budget'));
  report.agenda.setText(report.getRowKey('Budget'), 'Budget cuts');
  await report.addItem('Leave');
  await waitUntil(() => expect(manager.getTexts()).toEqual(['Budget', 'Leave']));

  await manager.agenda.focusRow(null);

  expect(manager.getTexts()).toEqual(['Budget cuts', 'Leave']);
});

it('sends a draft whose outbox item was not stored before the app was killed', async () => {
  const { note, manager } = await openNoteOnOneClient();
  manager.device.goOffline();
  await manager.addItem('Budget');
  await manager.session.outbox.discard(getSyncItemId(note.oneOnOneId));

  await manager.device.restart();
  await reconnectClient(await launchHeadlessApp(manager.device));

  expect(await readTexts(note.id)).toEqual(['Budget']);
});

it('sends text that was unsaved when the session expired after the next sign-in', async () => {
  const { note, manager } = await openNoteOnOneClient(['Budget']);
  manager.agenda.setText(manager.getRowKey('Budget'), 'Budget for Q1');
  await manager.session.auth.signOut();
  await waitUntil(() => manager.controller.store.getState().endReason === 'expired');
  await manager.agenda.save();

  await manager.device.restart();
  await signInAsMember(manager.device, team.manager);
  await waitUntilSynced(await launchHeadlessApp(manager.device));

  expect(await readTexts(note.id)).toEqual(['Budget for Q1']);
});

it('reports a failed storage write and saves the text at the next autosave', async () => {
  const { note, manager } = await openNoteOnOneClient();
  const reportError = jest.spyOn(manager.session.crashReporter, 'reportError').mockImplementation();
  const restoreStorage = manager.device.failStorageWrites();
  await manager.addItem('Budget');
  expect(manager.agenda.store.getState().saveState).toBe('failed');
  expect(reportError).toHaveBeenCalled();

  restoreStorage();
  await manager.agenda.save();
  await waitUntilSynced(manager);

  expect(await readTexts(note.id)).toEqual(['Budget']);
});

it('keeps unsent text, with the reason, when the pair has ended', async () => {
  const { manager } = await openNoteOnOneClient();
  await updateMemberFixture(team.report, { managerId: null });

  await manager.addItem('Budget');
  await waitUntil(() => manager.agenda.store.getState().draft?.refusal === 'pair_ended');

  expect(manager.getTexts()).toEqual(['Budget']);
});

it('holds a merge that passes the item limit until an item is removed', async () => {
  const texts = Array.from({ length: MAX_AGENDA_ITEM_COUNT - 1 }, (_, index) => `Item ${index}`);
  const { note, manager, report } = await openNoteOnBothClients(texts, { isLive: false });
  await report.addItem('Leave');
  await waitUntilSynced(report);
  await manager.addItem('Budget');
  await waitUntil(() => manager.agenda.store.getState().draft?.refusal === 'agenda_too_long');

  manager.agenda.removeRows([manager.getRowKey('Item 0')]);
  await waitUntilSynced(manager);

  expect(await readTexts(note.id)).toEqual([...texts.slice(1), 'Budget', 'Leave']);
});

it('keeps a cleared item until its row loses the focus', async () => {
  const { note, manager } = await openNoteOnOneClient(['Budget']);
  const rowKey = manager.getRowKey('Budget');
  await manager.agenda.focusRow(rowKey);

  manager.agenda.setText(rowKey, '');
  await manager.agenda.save();
  await waitUntilSynced(manager);

  expect(await readTexts(note.id)).toEqual(['Budget']);
});

it('restores a deleted item at its index on undo', async () => {
  const { note, manager } = await openNoteOnOneClient(['Budget', 'Hiring']);
  const undoRemoval = manager.agenda.removeRows([manager.getRowKey('Budget')]);
  await waitUntilSynced(manager);

  await undoRemoval();
  await waitUntilSynced(manager);

  expect(await readNote(note.id)).toMatchObject({ version: 3, agenda: note.agenda });
});
