import { screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { mockImagePicker } from '@/tests/support/image-picker';
import { createPhotoDevice } from '@/tests/support/photo-device';
import { createPhotoFixture } from '@/tests/support/privacy-fixtures';
import { renderApp } from '@/tests/support/render-app';
import { createTeamFixture } from '@/tests/support/team-fixture';

it('shows the settings message and keeps the photo when camera permission is denied', async () => {
  const { report } = await createTeamFixture();
  const photoPath = await createPhotoFixture(report);
  mockImagePicker('denied');
  renderApp(await createPhotoDevice(report), { initialUrl: '/profile' });

  await pressButton('Change photo');
  await pressButton('Take photo');

  expect(await screen.findByText('To take a photo, allow camera access in Settings.')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await readDocument(`members/${report.id}`)).toMatchObject({ photoPath });
  await pressButton('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
