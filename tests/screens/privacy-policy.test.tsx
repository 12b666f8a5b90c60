import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton } from '@/tests/support/compose-feedback';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTestDevice } from '@/tests/support/test-device';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

it('opens from Sign-in', async () => {
  const device = await createTestDevice();
  renderApp(device);

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(device.services.privacyPolicyUrl));
});

it('opens from Profile', async () => {
  const device = await renderAppAsMember(await createMembershipFixture(), '/profile');

  await pressButton(/Privacy policy/);

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(device.services.privacyPolicyUrl));
});
