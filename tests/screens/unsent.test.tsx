import { act, fireEvent, screen } from '@testing-library/react-native';

import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { listDocuments } from '@/tests/support/admin';
import { composeFeedback, pressButton, pressTab } from '@/tests/support/compose-feedback';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});
afterEach(() => jest.restoreAllMocks());

describe('while createRecognition fails', () => {
  let send;
  beforeEach(async () => {
    send = jest.spyOn(sendRecognitionOperation, 'send').mockRejectedValue({ code: 'functions/internal' });
    await renderAppAsMember(team.colleague, `/recognition/give?recipientId=${team.report.id}`);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Great launch');
    await pressButton('Share recognition');
  });

  it('says that the recognition is still sending, and not that it was sent', async () => {
    expect(await screen.findByText('Recognition is still sending. We’ll keep trying.')).toBeOnTheScreen();
    expect(screen.queryByText('Recognition sent')).toBeNull();
  });

  it('delivers feedback that was sent after it', async () => {
    await screen.findByText('Your recognition is still sending');
    await composeFeedback(team.report.name, 'Not held up');
    await pressButton('Send feedback');

    await screen.findByText('Feedback sent');

    expect(await listDocuments('feedback', { fromId: team.colleague.id })).toHaveLength(1);
  });

  it('leads from a task on Home to a retry', async () => {
    await pressButton(/Your recognition is still sending/);
    await screen.findByText('Outbox');
    const retryButton = screen.getByRole('button', { name: 'Try again' });
    send.mockRestore();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Nothing needs your attention')).toBeOnTheScreen();
  });
});

describe('Discard', () => {
  let device;
  beforeEach(async () => {
    device = await renderAppAsMember(team.colleague);
    await composeFeedback(team.report.name, 'Second thoughts');
  });

  async function openDiscardSheet() {
    await pressTab(/^Feedback/);
    await pressTab('Given');
    await pressButton('Discard');
  }

  it('says that an item which was never attempted has not been sent', async () => {
    act(() => device.goOffline());
    await pressButton('Send feedback');

    await openDiscardSheet();

    expect(await screen.findByText(/It hasn’t been sent/)).toBeOnTheScreen();
  });

  it('says that an item whose response was lost may have arrived', async () => {
    device.holdResponses();
    await pressButton('Send feedback');
    await waitUntil(
      async () => (await listDocuments('feedback', { fromId: team.colleague.id })).length === 1,
    );
    act(() => device.goOffline());

    await openDiscardSheet();

    expect(await screen.findByText(/It may already have arrived/)).toBeOnTheScreen();
  });
});

it('shows the text of an item that fails today’s schema', async () => {
  const device = await createTestDevice();
  await signInAsMember(device, team.colleague);
  const payload = { toId: team.report.id, body: 'Worth keeping', tone: 'celebratory' };
  device.storageEntries.set(
    `peerlight/v1/members/${team.colleague.id}/outbox/old`,
    JSON.stringify({ id: 'old', kind: 'send_feedback', payload, createdAt: 1, sequence: 1, refusal: null }),
  );
  renderApp(device);

  await pressButton(/Something you wrote wasn’t sent/);

  expect(await screen.findByText('Worth keeping')).toBeOnTheScreen();
});
