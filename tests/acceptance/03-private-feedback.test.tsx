import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { composeFeedback, pressButton, pressTab, selectOption } from '@/tests/support/compose-feedback';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const BODY = 'Leave more room for questions next time.';

it('shows recipient-only feedback to the recipient and not to their manager', async () => {
  const { admin, colleague, report, manager } = await createTeamFixture();
  const sharedFeedback = await createFeedbackFixture(admin, report, { visibility: 'recipient_manager' });

  const senderDevice = await renderAppAsMember(colleague);
  await composeFeedback(report.name, BODY);
  await selectOption('Tone', 'constructive');
  expect(screen.getByText('Only you and Ravi can read this.')).toBeOnTheScreen();
  await pressButton('Send feedback');
  expect(await screen.findByText('Feedback sent')).toBeOnTheScreen();
  await waitUntil(async () => (await listDocuments('feedback', { fromId: colleague.id })).length === 1);
  await senderDevice.close();

  const recipientDevice = await renderAppAsMember(report, '/feedback');
  expect(await screen.findByText(BODY)).toBeOnTheScreen();
  expect(screen.getByText('Constructive')).toBeOnTheScreen();
  await recipientDevice.close();

  await renderAppAsMember(manager, '/feedback');
  await pressTab('My team');
  await screen.findByText(sharedFeedback.body);
  expect(screen.queryByText(BODY)).toBeNull();
});
