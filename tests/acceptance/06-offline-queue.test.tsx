import { act, screen, waitFor } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { composeFeedback, pressButton, pressTab } from '@/tests/support/compose-feedback';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';

const BODY = 'Written on the train.';

async function sendFeedbackOffline() {
  const { colleague, report } = await createTeamFixture();
  const device = await renderAppAsMember(colleague);
  await screen.findByText('No recognition yet');

  act(() => device.goOffline());
  await screen.findByText('Offline');
  await composeFeedback(report.name, BODY);
  await pressButton('Send feedback');
  await pressTab(/^Feedback/);
  await pressTab('Given');
  await screen.findByText('Waiting to send');
  return { device, listSentFeedback: () => listDocuments('feedback', { fromId: colleague.id }) };
}

async function waitForDelivery() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen());
}

it('delivers offline feedback once on reconnect and clears the banner', async () => {
  const { device, listSentFeedback } = await sendFeedbackOffline();
  expect(await listSentFeedback()).toEqual([]);

  act(() => device.goOnline());
  await waitForDelivery();

  expect(await listSentFeedback()).toMatchObject([{ body: BODY }]);
  expect(screen.queryByText('Offline')).toBeNull();
});

it('delivers offline feedback once after an app restart', async () => {
  const { device, listSentFeedback } = await sendFeedbackOffline();

  await device.restart();
  renderApp(device, { initialUrl: '/feedback?tab=given' });
  await screen.findByText('Waiting to send');
  act(() => device.goOnline());
  await waitForDelivery();

  expect(await listSentFeedback()).toMatchObject([{ body: BODY }]);
});

it('delivers offline feedback once when the response is lost', async () => {
  const { device, listSentFeedback } = await sendFeedbackOffline();

  const droppedResponse = device.dropNextResponse(({ body }) => body.includes(BODY));
  act(() => device.goOnline());
  await droppedResponse;
  await waitForDelivery();

  expect(await listSentFeedback()).toMatchObject([{ body: BODY }]);
  expect(screen.getAllByText(BODY)).toHaveLength(1);
});
