import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_AGENDA_ITEM_COUNT, MAX_AGENDA_ITEM_LENGTH } from '@/domain/one-on-ones/note';
import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture, getTeamDate, listTeamNotes, readNote } from '@/tests/support/note-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

const mockRenderedRowKeys = new Set<string>();

// The row is called as a function, so that its hooks belong to the wrapper and each render is recorded.
jest.mock('@/components/one-on-ones/agenda-item-row', () => {
  const { AgendaItemRow: renderRow } = jest.requireActual('@/components/one-on-ones/agenda-item-row');
  return {
    AgendaItemRow: (props: { rowKey: string }) => {
      mockRenderedRowKeys.add(props.rowKey);
      return renderRow(props);
    },
  };
});

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

function typeItem(text: string) {
  fireEvent.changeText(screen.getByLabelText('Agenda item'), text);
}

async function openNote(texts: string[]) {
  const note = await createNoteFixture(team, { texts });
  return { note, device: await renderAppAsMember(team.manager, `/notes/${note.id}`) };
}

function createFullAgendaTexts() {
  return Array.from({ length: MAX_AGENDA_ITEM_COUNT }, (_, index) => `Item ${index}`);
}

it('marks a report with no 1:1 in 30 days', async () => {
  await createNoteFixture(team, { dayOffset: -31, texts: ['Budget'] });

  await renderAppAsMember(team.manager, '/one-on-ones');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Ravi Patel/ })).toHaveTextContent(
      /Last: .*1 open item.*No 1:1 in 30 days/,
    ),
  );
});

it('opens the next agenda from its preview on the 1:1s tab', async () => {
  await createNoteFixture(team, { dayOffset: 1, texts: ['Budget'] });
  await renderAppAsMember(team.report, '/one-on-ones');

  await pressText('Budget');

  expect(await screen.findByRole('checkbox', { name: 'Budget' })).toBeOnTheScreen();
});

describe('Home, after a 1:1 with an open action for each member', () => {
  beforeEach(async () => {
    const agenda = [team.report, team.manager].map(({ id, name }) =>
      createAgendaItem(`Action of ${name}`, { authorId: id, ownerId: id }),
    );
    await createNoteFixture(team, { dayOffset: -1, agenda });
    await createNoteFixture(team, { dayOffset: 1 });
    await renderAppAsMember(team.report);
  });

  it('counts the carried items in the next 1:1', async () => {
    expect(await screen.findByText('Tomorrow · 2 open items')).toBeOnTheScreen();
  });

  it('lists only the member’s own action', async () => {
    const actions = await screen.findAllByText(/^Action of/);

    expect(actions.map(({ props }) => props.children)).toEqual(['Action of Ravi Patel']);
  });
});

it('keeps a half-typed item through an offline autosave and a restart', async () => {
  const { note, device } = await openNote([]);
  await pressButton('Add an item');
  device.goOffline();
  typeItem('Half-typed ite');
  await screen.findByText('Saved on this phone');

  await device.restart();
  renderApp(device, { initialUrl: `/notes/${note.id}` });

  expect(await screen.findByText('Half-typed ite')).toBeOnTheScreen();
});

it('saves at once on leaving the screen', async () => {
  const { note, device } = await openNote(['Budget']);
  await pressText('Budget');
  device.goOffline();
  typeItem('Budget for Q1');

  await pressButton('Back');

  expect(
    device.storageEntries.get(`peerlight/v1/members/${team.manager.id}/draft/note/${note.id}`),
  ).toContain('Budget for Q1');
});

it('deletes an item and restores it on undo', async () => {
  const { note } = await openNote(['Budget']);
  await pressButton('Options for Budget');
  await pressText('Delete item');
  await screen.findByText('What’s on your mind?');

  await pressText('Undo');
  await screen.findByText('Saved');

  expect(getTexts((await readNote(note.id)).agenda)).toEqual(['Budget']);
});

it('renders only the edited row on a keystroke in a full agenda', async () => {
  await openNote(createFullAgendaTexts());
  await pressText('Item 50');
  mockRenderedRowKeys.clear();

  typeItem('Item 50, edited');

  expect([...mockRenderedRowKeys]).toEqual(['row-50']);
});

it('names the item limit when the agenda is full', async () => {
  await openNote(createFullAgendaTexts());

  await pressText('Add an item');

  expect(await screen.findByText('An agenda can hold up to 100 items.')).toBeOnTheScreen();
});

it('names the length limit and keeps the text', async () => {
  const text = 'x'.repeat(MAX_AGENDA_ITEM_LENGTH + 1);
  await openNote(['Budget']);
  await pressText('Budget');

  typeItem(text);

  expect(screen.getByText('An agenda item can be up to 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Agenda item')).toHaveDisplayValue(text);
});

it('opens an ended pair’s notes read-only from the archive', async () => {
  await createNoteFixture(team, { dayOffset: -3, texts: ['Budget'] });
  await updateMemberFixture(team.report, { managerId: team.admin.id });
  await renderAppAsMember(team.manager, '/one-on-ones');

  await pressText('Show');
  await pressText('Ravi Patel');
  await pressText('Budget');

  expect(await screen.findByRole('checkbox', { name: 'Budget' })).toBeDisabled();
  expect(screen.queryByText('Add an item')).toBeNull();
});

it('adds an item from a person’s page, scheduling a 1:1 when there is none', async () => {
  await renderAppAsMember(team.manager, `/people/${team.report.id}`);
  await pressText('Add to next 1:1');
  typeItem('Budget');

  await pressButton('Add to agenda');

  await waitFor(async () =>
    expect(await listTeamNotes(team)).toMatchObject([
      { meetingDate: getTeamDate(team, 7), agenda: [{ text: 'Budget' }] },
    ]),
  );
});

it('warns before recipient-only feedback goes on the manager’s agenda', async () => {
  const feedback = await createFeedbackFixture(team.colleague, team.report, { visibility: 'recipient' });
  await renderAppAsMember(team.report, `/feedback/${feedback.id}`);

  await pressButton('Add to next 1:1');

  expect(await screen.findByText('This feedback is private to you')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share with Maya and add' })).toBeOnTheScreen();
});
