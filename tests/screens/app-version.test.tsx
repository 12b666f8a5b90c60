import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice } from '@/tests/support/test-device';

const DRAFT_TEXT = 'Typed before the update';

it('asks an old app to update, and has its draft after the update', async () => {
  const { report } = await createTeamFixture();
  let appVersion = '0.2.0';
  const device = await createTestDevice(() => ({ appVersion }));
  await signInAsMember(device, report);
  async function launchVersion(version: string) {
    appVersion = version;
    await device.restart();
    renderApp(device, { initialUrl: '/feedback/give' });
  }
  await launchVersion('0.2.0');
  fireEvent.changeText(await screen.findByLabelText('Your feedback'), DRAFT_TEXT);

  await launchVersion('0.1.0');
  await screen.findByRole('heading', { name: 'Update Peerlight' });
  await launchVersion('0.3.0');

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});
