import { screen } from '@testing-library/react-native';

import { getReasonMessage } from '@/domain/errors/reason-messages';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { launchHeadlessApp } from '@/tests/support/headless-app';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { signInWithEmailedCode } from '@/tests/support/sign-in-with-emailed-code';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

it('shows a deleted member as "Former member" and refuses their sign-in', async () => {
  const { admin, report } = await createTeamFixture();
  const feedback = await createFeedbackFixture(report, admin);

  const memberDevice = await renderAppAsMember(report, '/profile');
  await pressButton('Request data deletion');
  await pressButton('Request deletion');
  await pressButton('Send request');
  expect(await screen.findByText('Your request is pending')).toBeOnTheScreen();
  await memberDevice.restart();
  const { controller } = await launchHeadlessApp(memberDevice);

  const adminDevice = await renderAppAsMember(admin);
  await pressButton(/1 deletion request/);
  await pressButton(`Complete deletion for ${report.name}`);
  await pressButton('Delete permanently');
  await screen.findByText('Their data has been deleted');
  await screen.findByText('No pending requests');
  await pressButton('Back');
  await pressTab(/^Feedback/);
  await screen.findByText(feedback.body);
  expect(screen.getByText('Former member')).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(report.name))).toBeNull();
  await adminDevice.close();

  await waitUntil(() => controller.store.getState().endReason === 'deleted');
  await waitUntil(() => expect(JSON.stringify([...memberDevice.storageEntries])).not.toContain(report.id));
  await memberDevice.restart();
  renderApp(memberDevice);
  await signInWithEmailedCode(report.email);
  expect(await screen.findByText(getReasonMessage('account_deleted'))).toBeOnTheScreen();
  expect(memberDevice.services.auth.currentUser).toBeNull();
});
