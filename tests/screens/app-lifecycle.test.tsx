import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { listDocuments } from '@/tests/support/admin';
import { emitAppState } from '@/tests/support/app-state';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { createNoteFixture, readNote } from '@/tests/support/note-fixture';
import { waitForNotification } from '@/tests/support/notification-fixtures';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice } from '@/tests/support/test-device';

let team: TeamFixture;
beforeEach(async () => {
  team = await createTeamFixture();
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('a link that starts the app', () => {
  it('opens its screen above Home', async () => {
    const { id, body } = await createFeedbackFixture(team.colleague, team.report);
    await renderAppAsMember(team.report, `/feedback/${id}`);
    await screen.findByText(body);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('opens Sign-in when nobody is signed in', async () => {
    renderApp(await createTestDevice(), { initialUrl: '/feedback/give' });

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });

  it('opens Home when it is a sign-in link and the member is signed in', async () => {
    await renderAppAsMember(team.report, '/enter-code?code=AAAABBBB');

    expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
  });

  it('leads to Home when this release has no such screen', async () => {
    await renderAppAsMember(team.report, '/a-later-feature');

    await pressButton('Go to Home');

    expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
  });
});

it('opens a tapped push above a half-written form, and returns to its text', async () => {
  const { body } = await createFeedbackFixture(team.colleague, team.report);
  const { id } = await waitForNotification(team.report, 'feedback_received');
  const pushService = createLocalPushService();
  await renderAppAsMember(team.report, '/feedback/give', { pushService });
  fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Half a thought');

  act(() => pushService.simulateTap({ notificationId: id, recipientId: team.report.id }));
  await screen.findByText(body);
  await pressButton('Back');

  expect(await screen.findByLabelText('Your feedback')).toHaveDisplayValue('Half a thought');
});

describe('a kill in the background', () => {
  it('loses no private note that was typed since the last autosave', async () => {
    const note = await createNoteFixture(team);
    const device = await renderAppAsMember(team.manager, `/notes/${note.id}`);
    fireEvent.press(await screen.findByText('Private note'));
    fireEvent.changeText(await screen.findByLabelText('Your private note'), 'Ask about the move');

    emitAppState('background');
    await device.restart();
    renderApp(device);

    await waitFor(async () =>
      expect(await listDocuments('privateNotes', { noteId: note.id })).toMatchObject([
        { body: 'Ask about the move' },
      ]),
    );
  });

  it('keeps, once, an agenda item that was typed on while its save awaited a response', async () => {
    const note = await createNoteFixture(team, { texts: ['Budget'] });
    const waitForText = (text: string) =>
      waitFor(async () => expect((await readNote(note.id)).agenda).toMatchObject([{ text }]));
    const device = await renderAppAsMember(team.manager, `/notes/${note.id}`);
    fireEvent.press(await screen.findByText('Budget'));
    const releaseResponses = device.holdResponses();
    fireEvent.changeText(screen.getByLabelText('Agenda item'), 'Budget for');
    emitAppState('inactive');
    await waitForText('Budget for');
    fireEvent.changeText(screen.getByLabelText('Agenda item'), 'Budget for Q2');

    emitAppState('background');
    await device.restart();
    releaseResponses();
    renderApp(device);

    await waitForText('Budget for Q2');
  });
});

describe('an app below the minimum version', () => {
  const OUTDATED_VERSION = '0.1.0';

  it('asks for an update', async () => {
    await renderAppAsMember(team.report, '/', { appVersion: OUTDATED_VERSION });

    expect(await screen.findByRole('heading', { name: 'Update Peerlight' })).toBeOnTheScreen();
  });

  it('keeps its draft through the update', async () => {
    let appVersion = '0.2.0';
    const device = await createTestDevice(() => ({ appVersion }));
    await signInAsMember(device, team.report);
    async function launchVersion(version: string) {
      appVersion = version;
      await device.restart();
      renderApp(device, { initialUrl: '/feedback/give' });
    }
    await launchVersion('0.2.0');
    fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Typed before the update');
    await launchVersion(OUTDATED_VERSION);
    await screen.findByRole('heading', { name: 'Update Peerlight' });

    await launchVersion('0.3.0');

    expect(await screen.findByDisplayValue('Typed before the update')).toBeOnTheScreen();
  });
});
