import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAgendaPrompts } from '@/domain/one-on-ones/agenda-prompts';
import { STALE_CARRY_COUNT } from '@/domain/one-on-ones/note';
import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';
import { pressButton } from '@/tests/support/compose-feedback';
import { listTeamMeetings, scheduleNote } from '@/tests/support/meeting-calls';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createNoteFixture,
  createPrivateNoteFixture,
  getTeamPairId,
  readNote,
} from '@/tests/support/note-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

async function replaceItemText(text: string, newText: string) {
  await pressText(text);
  fireEvent.changeText(screen.getByLabelText('Agenda item'), newText);
  fireEvent(screen.getByLabelText('Agenda item'), 'blur');
}

function waitForTexts(noteId: string, expectedTexts: string[]) {
  return waitFor(async () => expect(getTexts((await readNote(noteId)).agenda)).toEqual(expectedTexts));
}

it('names the person who rewrote the other’s item', async () => {
  const note = await createNoteFixture(team, { texts: ['Budget'] });
  await renderAppAsMember(team.report, `/notes/${note.id}`);

  await replaceItemText('Budget', 'Budget cuts');

  expect(await screen.findByText('You edited Maya’s item')).toBeOnTheScreen();
});

it('offers Undo for an item whose text was cleared', async () => {
  const note = await createNoteFixture(team, { texts: ['Budget', 'Hiring'] });
  await renderAppAsMember(team.report, `/notes/${note.id}`);
  await replaceItemText('Budget', '');
  expect(screen.queryByText('Budget')).toBeNull();

  await pressText('Undo');
  await screen.findByText('Budget');
  await screen.findByText('Saved');

  expect(getTexts((await readNote(note.id)).agenda)).toEqual(['Budget', 'Hiring']);
});

it('drops the stale items in one step', async () => {
  const agenda = [STALE_CARRY_COUNT + 1, STALE_CARRY_COUNT, STALE_CARRY_COUNT - 1].map((carryCount, index) =>
    createAgendaItem(`Item ${index}`, { authorId: team.manager.id, carryCount }),
  );
  const note = await createNoteFixture(team, { agenda });
  await renderAppAsMember(team.report, `/notes/${note.id}`);

  await pressButton('Drop them');

  await waitForTexts(note.id, ['Item 2']);
});

it('says that a private note is not on the phone, until it has loaded', async () => {
  const note = await createNoteFixture(team, { dayOffset: -3, texts: ['Budget'] });
  await createPrivateNoteFixture(note, team.manager.id, 'Ask about workload');
  const device = await renderAppAsMember(team.manager, `/one-on-ones/${getTeamPairId(team)}`);
  await screen.findByText('Budget');
  device.goOffline();

  await pressText('Budget');
  await pressText('Private note');

  expect(screen.getAllByText('Not on this phone yet')).toHaveLength(2);
  expect(screen.queryByText('Saved')).toBeNull();
  device.goOnline();
  expect(await screen.findByDisplayValue('Ask about workload')).toBeOnTheScreen();
});

it('reaches the private note of an ended pair’s only, deleted meeting from the archive', async () => {
  const note = await createNoteFixture(team, { isDeleted: true });
  await createPrivateNoteFixture(note, team.manager.id, 'Ask about workload');
  await updateMemberFixture(team.report, { managerId: team.admin.id });
  await renderAppAsMember(team.manager, '/one-on-ones');

  await pressText('Show');
  await pressText('Ravi Patel');
  await pressText('Deleted. Your private note is still here.');

  expect(await screen.findByText('Ask about workload')).toBeOnTheScreen();
});

it('warns that a meeting’s date has passed', async () => {
  const note = await createNoteFixture(team, { dayOffset: -1 });
  await renderAppAsMember(team.manager, `/notes/${note.id}`);

  await pressButton('1:1 options');
  await pressText('Change date or time');

  expect(await screen.findByText('That date has passed')).toBeOnTheScreen();
});

it('starts an empty agenda from a prompt', async () => {
  const note = await createNoteFixture(team);
  const [prompt = ''] = listAgendaPrompts(note.meetingDate, false);
  await renderAppAsMember(team.report, `/notes/${note.id}`);

  await pressButton(`Add: ${prompt}`);

  await waitForTexts(note.id, [prompt]);
});

it('ends a repeat offline, and removes its dates on reconnection', async () => {
  await scheduleNote(team, team.manager, 2, { repeat: 'weekly' });
  const device = await renderAppAsMember(team.report, `/one-on-ones/${getTeamPairId(team)}`);
  await screen.findAllByText('Nothing on the agenda yet');
  device.goOffline();
  fireEvent.press(await screen.findByText(/^Every /));
  await pressText('End the repeat');

  await pressButton('End repeat');
  await waitFor(() => expect(screen.queryByText(/^Every /)).toBeNull());
  device.goOnline();

  await waitFor(async () => expect(await listTeamMeetings(team)).toEqual([]));
});
